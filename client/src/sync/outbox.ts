import type { Problem } from '@coached/domain/contract/problem';
import type { Cursor } from '@coached/domain/sync/feed';
import type { Receipt, Write } from '@coached/domain/sync/write';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import type { Operation, Reader } from '../storage/storage.ts';
import { defineTable } from '../store/table.ts';

export type Delivery =
  | { state: 'pending'; tries: number }
  /** Three tries came to nothing. It goes again by itself once the server answers. */
  | { state: 'failed' }
  /** The server said no. It goes again only if the user asks. */
  | { state: 'refused'; problem: Problem }
  /** The server has it, but the feed has not yet brought its result. */
  | { state: 'sent'; receipt: Receipt };

export interface Entry {
  write: Write;
  sequence: number;
  /** Writes in one lane are about one row and its children, and go strictly in order. */
  lane: string;
  delivery: Delivery;
}

export const UNTRIED: Delivery = { state: 'pending', tries: 0 };

const KEEP_SETTLED_MS = 30 * DAY_MS;

export const outbox = defineTable<Entry>('outbox', ({ sequence }) =>
  String(sequence).padStart(12, '0'),
);

/** Writes that the feed has passed, kept in case the server is restored from a backup. */
const settled = defineTable<Entry & { settledAt: Instant }>(
  'settled',
  ({ settledAt }) => settledAt,
);

export function withDelivery(entry: Entry, delivery: Delivery): Operation {
  return outbox.put(entry.write.writeId, { ...entry, delivery });
}

/** Takes an entry out of the outbox if the cursor has passed it. */
export function settle(entry: Entry, cursor: Cursor | null | undefined): Operation[] {
  if (entry.delivery.state !== 'sent') return [];
  const { epoch, version, stamp, now } = entry.delivery.receipt;
  if (cursor?.epoch !== epoch || cursor.version < version) return [];
  const write = { ...entry.write, stamp };
  return [
    outbox.delete(write.writeId),
    settled.put(write.writeId, { ...entry, write, settledAt: now }),
  ];
}

/** The server has gone back in time, so everything that it acknowledged goes again. */
export async function resendAcknowledged(
  reader: Reader,
  newId: () => string,
): Promise<Operation[]> {
  const older = (await settled.list(reader)).map((entry) => withDelivery(entry, UNTRIED));
  const latest = (await outbox.list(reader)).flatMap(({ write, delivery, ...entry }) => {
    if (delivery.state !== 'sent') return [];
    // This may have reached the restored server ahead of its row, and must not pass for a repeat.
    // A stamp makes a change safe to repeat, but not an action.
    const writeId = write.intent.kind === 'action' ? write.writeId : newId();
    const again = { ...write, writeId, stamp: delivery.receipt.stamp };
    return [
      outbox.delete(write.writeId),
      outbox.put(writeId, { ...entry, write: again, delivery: UNTRIED }),
    ];
  });
  return [settled.clear(), ...older, ...latest];
}

export async function forgetOldSettled(reader: Reader, now: Instant): Promise<Operation[]> {
  const old = await settled.list(reader, { below: addMs(now, -KEEP_SETTLED_MS) });
  return old.map(({ write }) => settled.delete(write.writeId));
}
