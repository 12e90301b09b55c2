import type { Scope } from './scope.ts';

export const SOCKET_PATH = '/api/socket';

/** Both ends give a socket up after missing two of these. */
export const HEARTBEAT_MS = 25_000;

/** What the server says on the socket. */
export type LiveEvent =
  /** The first word on every socket. Anything may have happened since the last one closed. */
  { type: 'connected' } | { type: 'heartbeat' } | { type: 'moved'; scope: Scope };
