import { accountDeleted } from '@coached/domain/accounts/deletion-routes';
import { isRefusal, Refusal } from '@coached/domain/contract/problem';
import type { Scope } from '@coached/domain/sync/scope';
import { isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { NoAnswer } from '../api.ts';
import { StorageFailure } from '../storage/failure.ts';
import type { Device } from './device.ts';
import { statusOf } from './failures.ts';
import type { Following } from './following.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';
import { sharingRounds } from './rounds.ts';

/** How the last round of sync ended. */
export type Contact =
  | 'untried'
  | 'online'
  | 'offline'
  | 'signedOut'
  | 'accountDeleted'
  | 'updateRequired'
  | 'storageFailed';

export interface SyncStatus {
  contact: Contact;
  /** Scopes asked for that the user may not read. */
  lost: readonly Scope[];
}

export interface Engine {
  status(): SyncStatus;
  /** Sends and fetches all that there is. It never rejects for a fault that `status` can show. */
  sync(): Promise<void>;
  /** The same, but it does not wait for old history, which may take minutes. */
  catchUp(): Promise<void>;
  /** Cuts short the rounds under way and waiting, and resolves when they have ended. */
  halt(): Promise<void>;
}

function contactAfter(error: unknown): Contact {
  if (error instanceof StorageFailure) return 'storageFailed';
  if (!(error instanceof Refusal || error instanceof NoAnswer)) throw error;
  if (isRefusal(error, accountDeleted)) return 'accountDeleted';
  const status = statusOf(error);
  if (status === 401) return 'signedOut';
  return status === 426 ? 'updateRequired' : 'offline';
}

export function createEngine(device: Device, following: Following, onStatus: () => void): Engine {
  const inTurn = pLimit(1);
  let status: SyncStatus = { contact: 'untried', lost: [] };
  let isHalting = false;
  const catchingUp: (() => void)[] = [];

  function report(next: SyncStatus): void {
    if (isEqual(next, status)) return;
    status = next;
    onStatus();
  }

  /** One page at a time, so that a new write does not wait behind years of history. */
  async function round(): Promise<void> {
    // What failed gets a head start, or a later workout would take an earlier one's badge. Any
    // fault here is met again below.
    await push(device, 'failed', new Set()).catch(noop);
    const tried = new Set<string>();
    let more = true;
    while (more && !isHalting) {
      const askedBefore = catchingUp.length;
      await push(device, 'pending', tried);
      const pulled = await pull(device, following.scopes());
      report({ contact: 'online', lost: pulled.lost });
      more = pulled.more || (await push(device, 'failed', tried));
      if (pulled.isCurrent) for (const resolve of catchingUp.splice(0, askedBefore)) resolve();
    }
  }

  const sync = sharingRounds(inTurn, () =>
    round().catch((error: unknown) => report({ ...status, contact: contactAfter(error) })),
  );

  return {
    status: () => status,
    sync,
    catchUp: () => Promise.race([new Promise<void>((resolve) => catchingUp.push(resolve)), sync()]),
    halt() {
      isHalting = true;
      return inTurn(() => void (isHalting = false));
    },
  };
}
