import { pick, sortBy } from 'es-toolkit';
import {
  distinctExercises,
  type LoggedExercise,
  missedTarget,
  type WorkoutLog,
} from '../workouts/log.ts';
import { BEST_KINDS, type ExerciseRecord, type PersonalBest } from './record.ts';
import { beats, bestScore } from './score.ts';

/** The parts of a log that bests depend on. */
export type FoldedLog = Pick<
  WorkoutLog,
  'id' | 'date' | 'startedAt' | 'endedAt' | 'source' | 'exercises'
>;

export interface Folded {
  records: ExerciseRecord[];
  newBests: PersonalBest[];
}

type Latest = Pick<
  ExerciseRecord,
  'name' | 'measure' | 'load' | 'lastStartedAt' | 'lastSets' | 'lastTarget' | 'missStreak'
>;

/** What the next workout's proposals start from. */
function latest(
  before: ExerciseRecord | undefined,
  exercise: LoggedExercise,
  log: FoldedLog,
): Latest {
  // A device may fold an unsent log that was back-dated to before what the server has seen.
  if (before && before.lastStartedAt > log.startedAt) return before;
  const [thenKg, nowKg] = [before?.lastSets ?? [], exercise.sets].map((sets) =>
    bestScore('maxWeight', exercise, sets),
  );
  const wasEased = beats('maxWeight', exercise, thenKg ?? 0, nowKg ?? 0);
  const earlierMisses = wasEased ? 0 : (before?.missStreak ?? 0);
  return {
    ...pick(exercise, ['name', 'measure', 'load']),
    lastStartedAt: log.startedAt,
    lastSets: exercise.sets,
    lastTarget: exercise.target ?? null,
    missStreak: missedTarget(exercise) ? earlierMisses + 1 : 0,
  };
}

function foldExercise(
  before: ExerciseRecord | undefined,
  exercise: LoggedExercise,
  log: FoldedLog,
): { record: ExerciseRecord; newBests: PersonalBest[] } {
  const { exerciseId } = exercise;
  const newBests: PersonalBest[] = [];
  const bests = BEST_KINDS.flatMap((kind) => {
    const stored = before?.bests.find((best) => best.kind === kind);
    const value = bestScore(kind, exercise, exercise.sets);
    if (value === undefined) return stored ?? [];
    if (stored && !beats(kind, exercise, value, stored.value)) return stored;
    const best = { kind, value, date: log.date, workoutLogId: log.id };
    // A first result, and imported history, only set the bar.
    if (stored && log.source !== 'import') {
      newBests.push({
        ...best,
        id: `${log.id}:${exerciseId}:${kind}`,
        exerciseId,
        previousValue: stored.value,
        achievedAt: log.endedAt,
      });
    }
    return best;
  });
  const record = {
    ...latest(before, exercise, log),
    id: exerciseId,
    bests,
    newBestCount: (before?.newBestCount ?? 0) + newBests.length,
  };
  return { record, newBests };
}

/**
 * Folds logs, in time order, onto the records that earlier logs left. The server stores the
 * result, and a device folds its unsent logs onto that.
 */
export function foldLogs(records: readonly ExerciseRecord[], logs: readonly FoldedLog[]): Folded {
  const byExercise = new Map(records.map((record) => [record.id, record]));
  const newBests: PersonalBest[] = [];
  for (const log of sortBy(logs, ['startedAt', 'id'])) {
    for (const exercise of distinctExercises(log.exercises)) {
      const folded = foldExercise(byExercise.get(exercise.exerciseId), exercise, log);
      byExercise.set(exercise.exerciseId, folded.record);
      newBests.push(...folded.newBests);
    }
  }
  return { records: [...byExercise.values()], newBests };
}
