import { noAccess, Refusal, signedOut, tooManyRequests } from '@coached/domain/contract/problem';
import { HEARTBEAT_MS, type LiveEvent, SOCKET_PATH } from '@coached/domain/sync/live';
import { kindOf, type Scope } from '@coached/domain/sync/scope';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sessionOf } from '../accounts/authenticate.ts';
import type { Session } from '../accounts/sessions.ts';
import type { Services } from '../services.ts';

const MAX_BUFFERED_BYTES = 256 * 1024;
const MAX_SOCKETS_PER_USER = 50;

function serve(socket: WebSocket, session: Session, { db, signals, features }: Services): void {
  function send(event: LiveEvent): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  function sendMoved(scope: Scope, after: number): void {
    const [eventOf] = features.flatMap(({ liveEvents }) => liveEvents?.[kindOf(scope)] ?? []);
    if (eventOf) eventOf(db, scope, after).then(send, () => socket.close());
    else send({ type: 'moved', scope });
  }

  const stopListening = signals.listen(session.userId, (signal) => {
    // A device pulls whenever it connects, so closing is how it is told to catch up.
    if (signal === 'gap') socket.close();
    else if ('event' in signal) send(signal.event);
    else if ('moved' in signal) sendMoved(signal.moved, signal.after);
    else if (signal.endedSessionId === session.id) socket.close();
  });

  let answered = true;
  function beat(): void {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    // Scripts never see a ping, so the device is sent one that it can.
    send({ type: 'heartbeat' });
  }
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearInterval(heartbeat);
    stopListening();
  });
  send({ type: 'connected' });
}

export function mountSocket(http: FastifyInstance, services: Services): void {
  const sessions = new WeakMap<FastifyRequest, Session>();
  http.get<{ Querystring: { account?: string } }>(
    SOCKET_PATH,
    {
      websocket: true,
      async preValidation(request) {
        // A browser sends its cookie on any site's socket.
        const { origin, authorization } = request.headers;
        if (!authorization && origin !== services.settings.publicUrl) throw new Refusal(noAccess);
        const session = await sessionOf(request, services);
        if (!session || session.userId !== request.query.account) throw new Refusal(signedOut);
        if (services.signals.listenerCount(session.userId) >= MAX_SOCKETS_PER_USER)
          throw new Refusal(tooManyRequests);
        sessions.set(request, session);
      },
    },
    (socket, request) => {
      const session = sessions.get(request);
      if (session) serve(socket, session, services);
    },
  );
}
