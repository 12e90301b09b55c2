import { HEARTBEAT_MS, type LiveEvent, SOCKET_PATH } from '@coached/domain/sync/live';
import pRetry from 'p-retry';
import { accountHeaders, type Connection } from '../api.ts';

/** A browser cannot send the headers, and does not need to. */
export type OpenSocket = (url: string, headers: Record<string, string>) => WebSocket;

export interface SocketListener {
  onOpen(): void;
  onClose(): void;
  onEvent(event: LiveEvent): void;
}

const BACKOFF = { retries: Infinity, minTimeout: 500, maxTimeout: 30_000, randomize: true };

/** A socket that lasted this long was healthy, so the next starts its backoff afresh. */
const HEALTHY_MS = 2000;

function listenUntilClosed(
  socket: WebSocket,
  listener: SocketListener,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let openedAt = Infinity;
    let silence = setTimeout(end, 2 * HEARTBEAT_MS);

    function end(): void {
      clearTimeout(silence);
      signal.removeEventListener('abort', end);
      // A dead connection can take minutes to report that it has closed.
      socket.removeEventListener('close', end);
      socket.close();
      listener.onClose();
      if (performance.now() - openedAt > HEALTHY_MS) resolve();
      else reject(new Error('The socket closed'));
    }

    signal.addEventListener('abort', end);
    socket.addEventListener('close', end);
    socket.addEventListener('open', () => {
      openedAt = performance.now();
      listener.onOpen();
    });
    socket.addEventListener('message', ({ data }) => {
      clearTimeout(silence);
      silence = setTimeout(end, 2 * HEARTBEAT_MS);
      listener.onEvent(JSON.parse(String(data)));
    });
  });
}

/** Keeps one socket open until the function that it returns is called. */
export function keepSocketOpen(
  connection: Connection & { openSocket: OpenSocket },
  listener: SocketListener,
): () => void {
  const stop = new AbortController();
  const { signal } = stop;
  const origin = connection.serverUrl.replace(/^http/, 'ws');
  const url = `${origin}${SOCKET_PATH}?account=${connection.account?.userId}`;
  const connect = (): Promise<void> =>
    listenUntilClosed(connection.openSocket(url, accountHeaders(connection)), listener, signal);

  void (async () => {
    // It only rejects once stopped.
    while (!signal.aborted) await pRetry(connect, { ...BACKOFF, signal }).catch(() => {});
  })();
  return () => stop.abort();
}
