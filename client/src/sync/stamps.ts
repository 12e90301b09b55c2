import { addMs, type Instant, later, msBetween, toInstant } from '@coached/domain/time/instant';
import type { Operation, Reader } from '../storage/storage.ts';
import { defineTable } from '../store/table.ts';
import { outbox } from './outbox.ts';

/** What orders this device's writes, among themselves and against other devices'. */
export interface Stamper {
  sequence: number;
  /** No stamp that the device has made or seen is later than this. */
  stamp: Instant;
  /** How far the server's clock is ahead of the device's. */
  offsetMs: number;
}

const ID = 'only';
const stampers = defineTable<Stamper>('stamper');

export async function readStamper(reader: Reader): Promise<Stamper> {
  return (await stampers.get(reader, ID)) ?? { sequence: 0, stamp: toInstant(0), offsetMs: 0 };
}

export function saveStamper(stamper: Stamper): Operation {
  return stampers.put(ID, stamper);
}

export function advance({ sequence, stamp, offsetMs }: Stamper, deviceNow: Instant): Stamper {
  return {
    sequence: sequence + 1,
    stamp: later(addMs(deviceNow, offsetMs), addMs(stamp, 1)),
    offsetMs,
  };
}

/**
 * The server clamps every stamp to its own time, so that time is later than all that it holds.
 * With nothing left to send, a stamp from a clock that ran ahead is let go of.
 */
export async function learnServerTime(
  reader: Reader,
  serverNow: Instant,
  deviceNow: Instant,
): Promise<Operation> {
  const { sequence, stamp } = await readStamper(reader);
  const [waiting] = await outbox.list(reader, { last: 1 });
  return saveStamper({
    sequence,
    stamp: waiting ? later(stamp, serverNow) : serverNow,
    offsetMs: msBetween(deviceNow, serverNow),
  });
}
