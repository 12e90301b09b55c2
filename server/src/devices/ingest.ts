import type { Batch, RowKey, Skipped } from '@coached/domain/devices/batch';
import type { CheckedBatch } from '@coached/domain/devices/limits';
import { reconcile, type Stored } from '@coached/domain/devices/reconcile';
import { dayStatements } from '@coached/domain/devices/statements';
import { changedFields, type RowState } from '@coached/domain/sync/change';
import type { Scope } from '@coached/domain/sync/scope';
import { addDays } from '@coached/domain/time/day';
import { earlier, later } from '@coached/domain/time/instant';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { commitStates } from '../sync/commit.ts';
import { readStates } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

const ENTITIES = ['workoutLogs', 'measurements', 'dailyActivities', 'nutritionEntries'] as const;

export interface Ingested {
  created: RowKey[];
  /** `before` holds the old values of the fields that changed, which an edit can put back. */
  changed: (RowKey & { before: Record<string, unknown> })[];
  skipped: Skipped[];
}

async function nearbyWorkouts(
  db: Database,
  scope: Scope,
  batch: Batch,
): Promise<Stored['workouts']> {
  const spans = batch.covers?.filter(({ kind }) => kind === 'workouts') ?? [];
  const dates = [
    ...(batch.workoutLogs ?? []).map(({ date }) => date),
    ...spans.flatMap(({ from, through }) => [from, through]),
  ];
  if (dates.length === 0) return [];
  return db
    .selectFrom('workoutLogs')
    .select(['id', 'date', 'startedAt', 'source'])
    .where('scope', '=', scope)
    .where('date', '>=', addDays(dates.reduce(earlier), -1))
    .where('date', '<=', addDays(dates.reduce(later), 1))
    .where(sql`origin ->> 'source'`, '=', batch.source)
    .execute();
}

export async function readStored(db: Database, scope: Scope, batch: Batch): Promise<Stored> {
  const workouts = await nearbyWorkouts(db, scope, batch);
  const days = dayStatements(batch);
  const logs = [
    ...workouts.filter(({ source }) => source === 'device'),
    ...(batch.workoutLogs ?? []),
  ];
  const states = new Map<string, Map<string, RowState>>();
  for (const entity of ENTITIES) {
    const rows = entity === 'workoutLogs' ? logs : days.filter((each) => each.entity === entity);
    const ids = uniq(rows.map(({ id }) => id));
    if (ids.length > 0) states.set(entity, await readStates(db, scope, entity, ids));
  }
  return {
    workouts,
    stateOf: ({ entity, id }) => states.get(entity)?.get(id) ?? { kind: 'absent' },
  };
}

/**
 * The one way in for what providers, health stores and files bring. The batch comes from
 * `withinLimits`. With `restores`, for a file that the user chose, what they deleted comes back.
 */
export async function ingest(
  writer: Writer,
  scope: Scope,
  batch: CheckedBatch,
  { restores = false } = {},
): Promise<Ingested> {
  const { outcomes, skipped } = reconcile(
    batch,
    await readStored(writer.db, scope, batch),
    restores,
  );
  for (const entity of ENTITIES)
    await commitStates(
      writer,
      scope,
      entity,
      outcomes.filter((each) => each.entity === entity),
    );

  const ingested: Ingested = { created: [], changed: [], skipped: [...batch.skipped, ...skipped] };
  for (const { entity, id, before, after } of outcomes) {
    if (after.kind !== 'live') continue;
    if (before.kind === 'live')
      ingested.changed.push({ entity, id, before: changedFields(after.row, before.row) });
    else ingested.created.push({ entity, id });
  }
  return ingested;
}
