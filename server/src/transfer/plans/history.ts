import { type Batch, dayRowId, joinReadings } from '@coached/domain/devices/batch';
import { type CheckedBatch, withinLimits } from '@coached/domain/devices/limits';
import { reconcile, SOURCE_STAMP, type Stored } from '@coached/domain/devices/reconcile';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { type Change, createRow, deleteRow } from '@coached/domain/sync/change';
import { clientScope, LIBRARY } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import type { ChosenMatches } from '@coached/domain/transfer/routes';
import { differenceBy, sortBy } from 'es-toolkit';
import type { Database } from '../../database/schema.ts';
import { ingest, readStored } from '../../devices/ingest.ts';
import { commitChanges } from '../../sync/commit.ts';
import { readRows } from '../../sync/read.ts';
import type { Writer } from '../../sync/writer.ts';
import type { Gathered, GatheredSource } from '../findings/gathered.ts';
import { type Place, type Placed, skipInto, type SkipRow } from '../findings/place.ts';
import { chooseExercises, nameExercises, type Naming, withExercises } from './matching.ts';
import { countReadings, type Planned, previewOf, type Undoing } from './plan.ts';

const MOST_UNREAD_LISTED = 100;

export interface HistoryPlan {
  kind: 'history';
  batches: CheckedBatch[];
  namings: Naming[];
}

/** What an account has already. */
export interface Holdings {
  /** The user's own come first. */
  exercises: readonly Exercise[];
  stored(batch: Batch): Promise<Stored>;
}

export async function holdingsOf(db: Database, userId: string): Promise<Holdings> {
  const home = clientScope(userId);
  return {
    exercises: [
      ...(await readRows(db, home, 'exercises')),
      ...(await readRows(db, LIBRARY, 'exercises')),
    ],
    stored: (batch) => readStored(db, home, batch),
  };
}

/** One source's readings, without what is past the limits or stored already. */
async function newBatch(
  source: string,
  found: GatheredSource[],
  skip: SkipRow,
  holdings: Holdings,
): Promise<CheckedBatch> {
  const places = new Map<string, Place>();
  const keyOf = (entity: string, row: { id?: string; date: Day }): string =>
    `${entity} ${row.id ?? dayRowId(source, row.date)}`;

  function unplaced<Value extends { date: Day }>(
    entity: string,
    rows: Iterable<Placed<Value>>,
  ): Value[] {
    return Array.from(rows, ({ value, place }) => {
      places.set(keyOf(entity, value), place);
      return value;
    });
  }

  const readings = joinReadings(
    found.map((each) => ({
      workoutLogs: unplaced('workoutLogs', each.workoutLogs),
      measurements: unplaced('measurements', each.measurements.values()),
      dailyActivities: unplaced('dailyActivities', each.dailyActivities.values()),
      nutritionEntries: unplaced('nutritionEntries', each.nutritionEntries.values()),
    })),
  );
  // Each set was checked on its line, and checking them again would take most of the time.
  const wholeLogs = new Map(readings.workoutLogs?.map((log) => [log.id, log]));
  const checked = withinLimits({
    ...readings,
    source,
    workoutLogs: [...wholeLogs.values()].map((log) => ({ ...log, exercises: [] })),
  });
  const { outcomes, skipped } = reconcile(checked, await holdings.stored(checked), true);

  for (const each of [...checked.skipped, ...skipped]) {
    const place = places.get(keyOf(each.entity, each));
    if (place) skip(place, each.reason === 'outsideLimits' ? each.reason : 'duplicate', each.field);
  }
  const fresh = new Set(outcomes.map(({ entity, id }) => `${entity} ${id}`));
  function onlyNew<Value extends { date: Day }>(
    entity: string,
    rows: readonly Value[] = [],
  ): Value[] {
    return rows.filter((row) => fresh.has(keyOf(entity, row)));
  }
  return {
    source,
    workoutLogs: onlyNew('workoutLogs', [...wholeLogs.values()]),
    measurements: onlyNew('measurements', checked.measurements),
    dailyActivities: onlyNew('dailyActivities', checked.dailyActivities),
    nutritionEntries: onlyNew('nutritionEntries', checked.nutritionEntries),
    skipped: [],
  };
}

export async function planHistory(
  findings: Gathered,
  holdings: Holdings,
): Promise<Planned<HistoryPlan>> {
  const batches: CheckedBatch[] = [];
  for (const [source, found] of Map.groupBy(findings.sources, (each) => each.source))
    batches.push(await newBatch(source, found, skipInto(findings.skipped), holdings));
  const readings = joinReadings(batches);
  const namings = nameExercises(readings.workoutLogs ?? [], holdings.exercises);
  return {
    plan: { kind: 'history', batches, namings },
    preview: previewOf({
      ...countReadings(readings),
      sources: batches.map(({ source }) => source),
      questions: findings.questions,
      exercises: sortBy(
        namings.map(({ named }) => named),
        [({ match }) => match !== null, ({ sets }) => -sets],
      ),
      skipped: findings.skipped,
      unread: [...findings.unread].slice(0, MOST_UNREAD_LISTED),
    }),
  };
}

export async function storeHistory(
  writer: Writer,
  userId: string,
  plan: HistoryPlan,
  matches: ChosenMatches,
): Promise<Undoing> {
  const home = clientScope(userId);
  const held = (await holdingsOf(writer.db, userId)).exercises;
  const chosen = chooseExercises(plan.namings, held, matches);
  const made = differenceBy([...chosen.values()], held, ({ id }) => id);
  await commitChanges(
    writer,
    home,
    made.map((each) => createRow('exercises', each)),
  );

  const undoing: Change[][] = [made.map(({ id }) => deleteRow('exercises', id))];
  for (const batch of plan.batches) {
    const logs = batch.workoutLogs?.map((log) => withExercises(log, chosen));
    const { created, changed } = await ingest(
      writer,
      home,
      { ...batch, workoutLogs: logs },
      { restores: true },
    );
    undoing.push(
      created.map(({ entity, id }) => deleteRow(entity, id)),
      changed.map(({ entity, id, before }) => ({ kind: 'edit', entity, id, fields: before })),
    );
  }
  // Stamped as a source's own, so that a connection may still bring the same days.
  return { client: undoing.flat(), stamp: SOURCE_STAMP };
}
