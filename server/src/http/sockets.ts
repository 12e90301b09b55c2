import { SECOND_MS } from '@coached/domain/time/instant';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

const MAX_FRAMES_PER_SECOND = 20;
const OPTIONS = {
  maxPayload: 4096,
  // A phone that has lost its signal would otherwise hold a shutdown up.
  closeTimeout: 3 * SECOND_MS,
};

function limitFrames(socket: WebSocket): void {
  let since = 0;
  let frames = 0;
  function count(): void {
    const now = performance.now();
    if (now - since > SECOND_MS) [since, frames] = [now, 0];
    frames += 1;
    if (frames > MAX_FRAMES_PER_SECOND) socket.terminate();
  }
  socket.on('message', count).on('ping', count).on('pong', count);
}

export async function acceptSockets(http: FastifyInstance): Promise<void> {
  await http.register(websocket, {
    options: OPTIONS,
    // A bad frame is its sender's fault, and by default is logged as the server's.
    errorHandler(err, socket, request) {
      request.log.warn({ err }, 'A socket failed');
      socket.terminate();
    },
  });
  http.websocketServer.on('connection', limitFrames);
}
