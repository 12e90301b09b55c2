import { exercises } from '@coached/content/exercises/exercises';
import { type DayEntity, joinReadings, type Readings } from '@coached/domain/devices/batch';
import { english } from '@coached/domain/strings/english';
import type { Day } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { groupBy, omit, pick, sortBy } from 'es-toolkit';
import { archiveParts, readArchive, readingsIn } from '../archive/read.ts';
import { partsOfFile } from '../files/parts.ts';
import type { SkippedRow } from '../findings/place.ts';
import { gatherFile } from '../plans/gather-pool.ts';
import { type Holdings, planHistory } from '../plans/history.ts';
import { chooseExercises, withExercises } from '../plans/matching.ts';
import { requireAnswers } from './options.ts';

const EMPTY_ACCOUNT: Holdings = {
  exercises,
  stored: async () => ({ workouts: [], stateOf: () => ({ kind: 'absent' }) }),
};

export type DryRun = Record<
  'workoutLogs' | 'measurements' | 'nutritionEntries' | 'dailyActivity' | 'skipped',
  object[]
>;

function withFlatSets({ exercises: entries, origin, ...log }: WorkoutLog): object {
  return {
    ...pick(log, ['id', 'source', 'date', 'startedAt', 'endedAt', 'title', 'note']),
    app: origin?.source,
    kcal: origin?.kcal,
    distanceMeters: origin?.distanceMeters,
    sets: entries.flatMap((entry) =>
      entry.sets.map((set, index) => ({
        exerciseId: entry.exerciseId,
        exerciseName: entry.name,
        setNo: index + 1,
        ...omit(set, ['id']),
        superset: entry.group,
        restSeconds: entry.restSeconds,
        note: index === 0 ? entry.note : undefined,
      })),
    ),
  };
}

function describe(
  batches: readonly (Readings & { source?: string })[],
  skipped: readonly SkippedRow[],
): DryRun {
  const daysOf = (entity: DayEntity): object[] =>
    batches.flatMap(({ source, [entity]: rows = [] }) =>
      // Several files of one app may each tell part of a day.
      Object.values(groupBy(sortBy<{ date: Day }>(rows, ['date']), ({ date }) => date)).map(
        (parts) => Object.assign({ source }, ...parts),
      ),
    );
  return {
    workoutLogs: sortBy(joinReadings(batches).workoutLogs ?? [], ['startedAt']).map(withFlatSets),
    measurements: daysOf('measurements'),
    nutritionEntries: daysOf('nutritionEntries'),
    dailyActivity: daysOf('dailyActivities'),
    skipped: sortBy(skipped, ['file', 'line']).map((row) => ({
      ...row,
      message: english.transfer.skipped.reasons[row.reason],
    })),
  };
}

/** What importing a file would store in an empty account whose zone is UTC. */
export async function dryRun(path: string, answers: ImportAnswers, now: Instant): Promise<DryRun> {
  const parts = await partsOfFile(path);
  const archived = archiveParts(parts);
  if (archived) {
    const { tables, skipped } = await readArchive(archived);
    return describe([readingsIn(tables)], skipped);
  }

  const findings = await gatherFile(path, { answers, timezone: 'UTC', now }, () => {});
  const { plan, preview } = await planHistory(findings, EMPTY_ACCOUNT);
  requireAnswers(preview, answers);
  const chosen = chooseExercises(plan.namings, exercises, []);
  const batches = plan.batches.map((batch) => ({
    ...batch,
    workoutLogs: batch.workoutLogs?.map((log) => withExercises(log, chosen)),
  }));
  return describe(batches, findings.skipped);
}
