import { foldLogs } from '../achievements/fold.ts';
import type { ExerciseRecord } from '../achievements/record.ts';
import { fewestReps, type Prescription } from '../programs/prescription.ts';
import { addDays, type Day } from '../time/day.ts';
import type { WorkoutLog } from './log.ts';
import type { ExerciseStanding } from './proposal.ts';
import { isWorking } from './set.ts';

/** Older ones say little about today, and a device may not have them loaded. */
const NAMESAKE_DAYS = 30;

/** The recent logs of the same workout. */
export function namesakesOf(title: string, logs: readonly WorkoutLog[], today: Day): WorkoutLog[] {
  const since = addDays(today, -NAMESAKE_DAYS);
  return logs.filter((log) => log.title === title && log.date >= since);
}

function repsApart({ lastTarget, lastSets }: ExerciseRecord, reps: number): number {
  const lastReps =
    lastTarget?.reps ?? Math.min(...lastSets.filter(isWorking).map((set) => set.reps ?? 0));
  return Math.abs(lastReps - reps);
}

/**
 * Last time is the exercise's latest log, unless a workout of the same name had it at reps nearer
 * today's. Otherwise a heavy day would start from a light day's weights, and the other way round.
 */
export function withLastTime(
  standing: ExerciseStanding,
  item: Prescription,
  namesakes: readonly WorkoutLog[],
): ExerciseStanding {
  const { record } = standing;
  const reps = fewestReps(item);
  if (!record || reps === 0 || repsApart(record, reps) === 0) return standing;

  const logs = namesakes.map((log) => ({
    ...log,
    exercises: log.exercises.filter(({ exerciseId }) => exerciseId === record.id),
  }));
  const [alike] = foldLogs([], logs).records;
  return alike && repsApart(alike, reps) < repsApart(record, reps)
    ? { ...standing, record: { ...alike, bests: record.bests } }
    : standing;
}
