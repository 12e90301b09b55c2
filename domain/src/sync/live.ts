import type { FeedPage } from './feed.ts';
import type { Scope } from './scope.ts';

export const SOCKET_PATH = '/api/socket';

/** Both ends give a socket up after missing two of these. */
export const HEARTBEAT_MS = 25_000;

/** A page of a thread's feed, which saves a device that has come as far as `after` from pulling. */
export interface ThreadEvent extends Pick<FeedPage, 'cursor' | 'entries'> {
  type: 'message.new' | 'message.deleted' | 'read';
  channel: Scope;
  after: number;
}

/** What the server says on the socket. */
export type LiveEvent =
  /** The first word on every socket. Anything may have happened since the last one closed. */
  | { type: 'connected' }
  | { type: 'heartbeat' }
  | { type: 'moved'; scope: Scope }
  | ThreadEvent
  | { type: 'typing'; channel: Scope }
  /** A coach link of the user's has begun or ended, and its thread with it. */
  | { type: 'link' }
  /** One of the coach's pending clients has come, changed or gone. */
  | { type: 'invite' }
  /** Someone has answered the user in a community. */
  | { type: 'reply' }
  /** A post has been reported in a community that the user owns. */
  | { type: 'report' };

export function isThreadEvent(event: LiveEvent): event is ThreadEvent {
  return 'entries' in event;
}

export function changesRows(event: LiveEvent): boolean {
  return event.type === 'moved' || isThreadEvent(event);
}

export function changesRoster(event: LiveEvent): boolean {
  return changesRows(event) || event.type === 'invite';
}
