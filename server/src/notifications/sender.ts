import type { Notification } from '@coached/domain/notifications/notification';
import type { PushAddress } from '@coached/domain/notifications/routes';

export interface Push extends Notification {
  to: string;
}

export interface Envelope extends Omit<PushAddress, 'to'> {
  /** How long the service may hold it for a device that is offline. */
  ttlSeconds: number;
}

export type Outcome =
  | { state: 'sent' }
  /** The address is dead. */
  | { state: 'rejected' }
  | { state: 'busy' }
  /** The fault is in this server's set-up. `reason` is for the log, and holds no address. */
  | { state: 'refused'; reason: string };

export interface PushSender extends Partial<AsyncDisposable> {
  /** It rejects when the service cannot be reached. */
  send(push: Push, envelope: Envelope): Promise<Outcome>;
}

export const TIMEOUT_MS = 10_000;

/** What an HTTP status means to every service, once a dead address has been ruled out. */
export function outcomeOf(status: number, detail = ''): Outcome {
  if (status < 300) return { state: 'sent' };
  return status === 429 || status >= 500
    ? { state: 'busy' }
    : { state: 'refused', reason: `${status} ${detail}`.trim() };
}
