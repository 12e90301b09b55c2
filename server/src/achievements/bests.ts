import { type FoldedLog, foldLogs } from '@coached/domain/achievements/fold';
import type { ExerciseRecord, PersonalBest } from '@coached/domain/achievements/record';
import type { Scope } from '@coached/domain/sync/scope';
import { compact, differenceBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { replaceRows } from '../sync/put.ts';
import { readRows } from '../sync/read.ts';
import type { RowChange, Writer } from '../sync/writer.ts';
import { awardBestBadges } from './badges.ts';

type LogChange = RowChange<'workoutLogs'>;

/** Whether each change adds a log later than all that its exercises' records have seen. */
function onlyAppends(changes: LogChange[], records: ExerciseRecord[]): boolean {
  const lastSeen = new Map(records.map((record) => [record.id, record.lastStartedAt]));
  return changes.every(
    ({ before, after }) =>
      !before &&
      after?.exercises.every(
        ({ exerciseId }) => after.startedAt > (lastSeen.get(exerciseId) ?? ''),
      ),
  );
}

/** The logs that hold any of these exercises, with the other exercises left out. */
async function logsOf({ db }: Writer, scope: Scope, exerciseIds: string[]): Promise<FoldedLog[]> {
  const wanted = sql<FoldedLog['exercises']>`jsonb_path_query_array(
    exercises, '$[*] ? (@.exerciseId == $ids[*])', ${JSON.stringify({ ids: exerciseIds })}
  )`;
  return db
    .selectFrom('workoutLogs')
    .select(['id', 'date', 'startedAt', 'endedAt', 'source', wanted.as('exercises')])
    .where('scope', '=', scope)
    .execute();
}

/** Keeps bests a function of the logs. Only a correction, deletion or late arrival replays them. */
export async function updateBests(
  writer: Writer,
  scope: Scope,
  changes: LogChange[],
): Promise<void> {
  const { db } = writer;
  const touched = compact(changes.flatMap(({ before, after }) => [before, after]));
  const anyOf = uniq(touched.flatMap((log) => log.exercises.map(({ exerciseId }) => exerciseId)));
  if (anyOf.length === 0) return;
  const stored = await readRows(db, scope, 'exerciseRecords', { field: 'id', anyOf });

  const appends = onlyAppends(changes, stored);
  const replaced: PersonalBest[] = appends
    ? []
    : await readRows(db, scope, 'personalBests', { field: 'exerciseId', anyOf });
  const { records, newBests } = appends
    ? foldLogs(stored, touched)
    : foldLogs([], await logsOf(writer, scope, anyOf));

  await replaceRows(writer, scope, 'exerciseRecords', { before: stored, after: records });
  await replaceRows(writer, scope, 'personalBests', { before: replaced, after: newBests });
  await awardBestBadges(
    writer,
    scope,
    differenceBy(newBests, replaced, ({ id }) => id),
  );
}
