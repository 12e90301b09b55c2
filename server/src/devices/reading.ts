import {
  type Batch,
  DATA_KINDS,
  type DataKind,
  joinReadings,
  type Readings,
  readingsWithin,
} from '@coached/domain/devices/batch';
import { withinLimits } from '@coached/domain/devices/limits';
import {
  daysOfSpan,
  MAX_DAYS_BACK,
  type Span,
  spanSince,
  spansOver,
} from '@coached/domain/devices/span';
import { addDays } from '@coached/domain/time/day';
import { earlier, later } from '@coached/domain/time/instant';
import { intersection, isSubset } from 'es-toolkit';
import type { Services } from '../services.ts';
import { attend, type Attendance } from './attend.ts';
import { storeBatch } from './connections.ts';
import type { Link } from './grants.ts';
import type { Cue } from './providers/adapter.ts';
import { excusing, ProviderFault } from './providers/transport.ts';

function store(
  { grant, write }: Attendance,
  readings: Readings,
  covers?: Batch['covers'],
): Promise<void> {
  const batch = withinLimits({ source: grant.provider, ...readings, covers });
  return write((writer) => storeBatch(writer, grant.userId, grant.provider, batch));
}

/** No provider says what was deleted, so some days are read whole and take the place of what was held. */
export async function readSpan(attendance: Attendance, span: Span): Promise<void> {
  const { adapter, visit, grant } = attendance;
  const shared = adapter.readers.filter((reader) => isSubset(grant.kinds, reader.kinds));
  const read: Readings[] = [];
  const covered: DataKind[] = [];
  for (const reader of shared) {
    const readings = await reader.read(visit, span).catch(excusing('forbidden'));
    if (!readings) continue;
    read.push(readings);
    covered.push(...reader.kinds);
  }
  if (shared.length > 0 && read.length === 0) throw new ProviderFault('revoked');
  if (read.length > 0) await attendance.note({ kinds: intersection(DATA_KINDS, covered) });
  await store(
    attendance,
    readingsWithin(span, joinReadings(read)),
    covered.map((kind) => ({ kind, ...span })),
  );
}

async function readDays(attendance: Attendance, { from, through }: Span): Promise<void> {
  const { adapter, today } = attendance;
  // The provider's day may be ahead of the account's, for someone who travels.
  const span = {
    from: later(from, addDays(today, -MAX_DAYS_BACK)),
    through: earlier(through, addDays(today, 1)),
  };
  for (const part of spansOver(daysOfSpan(span), adapter.daysPerRead))
    await readSpan(attendance, part);
}

/** It always makes an authenticated call, so it finds a revocation. */
async function readLatest(attendance: Attendance): Promise<void> {
  const { adapter, visit, grant, today } = attendance;
  const kinds = await adapter.sharedKinds?.(visit);
  await readDays(attendance, spanSince(grant.readThrough, today));
  await attendance.note(kinds ? { kinds } : {}, ({ db }) =>
    db.updateTable('grants').set({ readThrough: today }).where('id', '=', grant.id).execute(),
  );
}

export type Errand = Link & Omit<Cue, 'externalId'>;

export function syncLink(services: Services, { span, pushed, ...link }: Errand): Promise<void> {
  return attend(services, link, async (attendance) => {
    const { adapter, visit } = attendance;
    if (pushed && adapter.readPushed)
      return store(attendance, await adapter.readPushed(visit, pushed));
    return span ? readDays(attendance, span) : readLatest(attendance);
  });
}
