import { round } from 'es-toolkit';
import type { ExerciseKind } from '../exercises/exercise.ts';
import { counts, type LoggedSet } from '../workouts/set.ts';
import type { BestKind } from './record.ts';

const MAX_REPS_FOR_ESTIMATE = 12;

/** Epley's formula, which stops being a fair guess in long sets. */
function estimatedOneRepMaxKg(weightKg: number, reps: number): number | undefined {
  return reps <= MAX_REPS_FOR_ESTIMATE ? weightKg * (1 + reps / 30) : undefined;
}

function scoreOf(kind: BestKind, set: LoggedSet, exercise: ExerciseKind): number | undefined {
  const liftedKg = exercise.load !== 'assisted' && set.weightKg ? set.weightKg : undefined;
  switch (kind) {
    case 'maxWeight':
      return exercise.load === 'assisted' ? set.weightKg : liftedKg;
    case 'estOneRepMax':
      return liftedKg && set.reps ? estimatedOneRepMaxKg(liftedKg, set.reps) : undefined;
    case 'maxReps':
      return exercise.measure === 'reps' ? set.reps : undefined;
    case 'longestTime':
      return exercise.measure === 'time' ? set.seconds : undefined;
  }
}

/** Compared to a thousandth, so that floating point never breaks a tie. Less help is better. */
export function beats(
  kind: BestKind,
  exercise: ExerciseKind,
  value: number,
  other: number,
): boolean {
  const gain = round(value, 3) - round(other, 3);
  return kind === 'maxWeight' && exercise.load === 'assisted' ? gain < 0 : gain > 0;
}

export function bestScore(
  kind: BestKind,
  exercise: ExerciseKind,
  sets: readonly LoggedSet[],
): number | undefined {
  let best: number | undefined;
  for (const set of sets) {
    const score = counts(set, exercise) ? scoreOf(kind, set, exercise) : undefined;
    if (score !== undefined && (best === undefined || beats(kind, exercise, score, best))) {
      best = score;
    }
  }
  return best;
}
