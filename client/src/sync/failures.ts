import { Refusal } from '@coached/domain/contract/problem';
import type { NoAnswer } from '../api.ts';
import type { Device } from './device.ts';
import type { Delivery } from './outbox.ts';

const MAX_TRIES = 3;

/** Signed out, update required, and too many requests. */
const WAITING_STATUSES = new Set([401, 426, 429]);

export function statusOf(error: Refusal | NoAnswer): number | undefined {
  return error instanceof Refusal ? error.problem.status : error.status;
}

/** Whether a failure is no fault of what was sent, and so does not count as a try. */
export function onlyWaits({ isOnline }: Device, error: Refusal | NoAnswer): boolean {
  const status = statusOf(error);
  return status === undefined ? !isOnline() : WAITING_STATUSES.has(status);
}

export function afterFailure(delivery: Delivery, error: Refusal | NoAnswer): Delivery {
  if (error instanceof Refusal && error.problem.status < 500) {
    return { state: 'refused', problem: error.problem };
  }
  if (delivery.state !== 'pending') return delivery;
  const tries = delivery.tries + 1;
  return tries < MAX_TRIES ? { state: 'pending', tries } : { state: 'failed' };
}
