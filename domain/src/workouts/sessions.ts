import { sortBy } from 'es-toolkit';
import { bestScore } from '../achievements/score.ts';
import { distinctWorkouts } from '../devices/duplicates.ts';
import type { ExerciseKind } from '../exercises/exercise.ts';
import type { Dimension } from '../units/units.ts';
import { distinctExercises, type LoggedExercise, volumeKg, type WorkoutLog } from './log.ts';
import { counts, measuredField } from './set.ts';

/** What was done of one exercise in one workout. Its id is the log's. */
export interface Session extends Pick<WorkoutLog, 'id' | 'date' | 'title'> {
  exercise: LoggedExercise;
}

/** Oldest first. */
export function sessionsOf(logs: readonly WorkoutLog[], exerciseId: string): Session[] {
  return sortBy(distinctWorkouts(logs), ['date', 'startedAt']).flatMap(
    ({ id, date, title, exercises }) =>
      distinctExercises(exercises.filter((each) => each.exerciseId === exerciseId)).map(
        (exercise) => ({ id, date, title, exercise }),
      ),
  );
}

export const TRENDS = {
  estOneRepMax: 'weight',
  maxWeight: 'weight',
  leastHelp: 'weight',
  volume: 'weight',
  maxReps: 'reps',
  totalReps: 'reps',
  longestTime: 'duration',
  distance: 'distance',
} as const satisfies Record<string, Dimension>;

export type Trend = keyof typeof TRENDS;

/** What is worth charting for an exercise, the most telling first. */
export function trendsOf({ measure, load }: ExerciseKind): Trend[] {
  if (measure !== 'reps') return [measure === 'time' ? 'longestTime' : 'distance', 'maxWeight'];
  if (load === 'assisted') return ['leastHelp', 'totalReps'];
  return load === 'weighted'
    ? ['estOneRepMax', 'volume', 'maxWeight']
    : ['maxReps', 'totalReps', 'maxWeight'];
}

export function trendValue(trend: Trend, { exercise }: Session): number | undefined {
  switch (trend) {
    case 'volume':
      return volumeKg({ exercises: [exercise] }) || undefined;
    case 'totalReps':
    case 'distance': {
      const field = trend === 'distance' ? 'distanceMeters' : 'reps';
      if (field !== measuredField(exercise)) return undefined;
      return exercise.sets.reduce(
        (sum, set) => sum + (counts(set, exercise) ? (set[field] ?? 0) : 0),
        0,
      );
    }
    default:
      return bestScore(trend === 'leastHelp' ? 'maxWeight' : trend, exercise, exercise.sets);
  }
}
