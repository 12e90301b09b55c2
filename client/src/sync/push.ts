import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { entityOf } from '@coached/domain/sync/entities';
import type { Receipt } from '@coached/domain/sync/write';
import { callFor } from '@coached/domain/sync/write-routes';
import { NoAnswer } from '../api.ts';
import type { Device } from './device.ts';
import { afterFailure, onlyWaits, statusOf } from './failures.ts';
import { type Entry, outbox, settle, withDelivery } from './outbox.ts';
import { heldScopes } from './rows.ts';
import { learnServerTime } from './stamps.ts';

function recordReceipt({ store, clock }: Device, writeId: string, receipt: Receipt): Promise<void> {
  return store.write(async (reader) => {
    const entry = await outbox.get(reader, writeId);
    if (!entry) return [];
    const delivery = { state: 'sent', receipt } as const;
    const held = await heldScopes.get(reader, entry.write.scope);
    return [
      withDelivery(entry, delivery),
      ...settle({ ...entry, delivery }, held?.cursor),
      await learnServerTime(reader, receipt.now, clock()),
    ];
  });
}

function recordFailure(
  { store }: Device,
  writeId: string,
  error: Refusal | NoAnswer,
): Promise<void> {
  return store.write(async (reader) => {
    const entry = await outbox.get(reader, writeId);
    // Another tab may have got it through meanwhile.
    if (!entry || entry.delivery.state === 'sent') return [];
    return [withDelivery(entry, afterFailure(entry.delivery, error))];
  });
}

/** Throws when there is no use in trying anything else either. */
async function send(device: Device, { write }: Entry): Promise<void> {
  const { route, input } = callFor(write);
  try {
    await recordReceipt(device, write.writeId, await device.api.call(route, input));
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof NoAnswer)) throw error;
    if (onlyWaits(device, error)) throw error;
    await recordFailure(device, write.writeId, error);
    if (statusOf(error) === undefined) throw error;
  }
}

/**
 * Later writes can do without a refused change, but not without the row that it would create.
 * Rows that only queue for their order go on once access is lost, so that each is told so.
 */
function holdsUpLane({ delivery, write: { intent } }: Entry): boolean {
  if (delivery.state !== 'refused') return delivery.state !== 'sent';
  if (intent.kind !== 'create') return false;
  return !entityOf(intent.entity).writes?.onArrival || delivery.problem.code !== noAccess.code;
}

/**
 * Sends, in order, the entries in the given state that nothing in their lane holds up, and adds
 * them to `tried`, whose entries it passes over. Tells whether any is out of its lane's way now.
 */
export async function push(
  device: Device,
  state: 'pending' | 'failed',
  tried: Set<string>,
): Promise<boolean> {
  const { store } = device;
  const heldUp = new Set<string>();
  let hasMoved = false;
  for (const { write, lane } of await store.read((reader) => outbox.list(reader))) {
    if (heldUp.has(lane)) continue;
    const current = (): Promise<Entry | undefined> =>
      store.read((reader) => outbox.get(reader, write.writeId));
    const before = await current();
    const isDue = before?.delivery.state === state && !tried.has(write.writeId);
    if (isDue) {
      tried.add(write.writeId);
      await send(device, before);
    }
    const after = isDue ? await current() : before;
    if (after && holdsUpLane(after)) heldUp.add(lane);
    else hasMoved ||= isDue;
  }
  return hasMoved;
}
