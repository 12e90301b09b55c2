import { orderBy } from 'es-toolkit';
import { distinctWorkouts } from '../devices/duplicates.ts';
import type { Exercise } from '../exercises/exercise.ts';
import type { WorkoutLog } from './log.ts';
import { counts } from './set.ts';

export interface MuscleSets {
  muscle: Exercise['muscleGroups'][number];
  sets: number;
}

const NOT_RESISTANCE: Exercise['pattern'][] = ['cardio', 'mobility', 'stretch'];

/** Most worked first. A set counts once for its main muscles, and half for those that help. */
export function shareAmongMuscles(
  work: readonly { exerciseId: string; sets: number }[],
  exercises: ReadonlyMap<string, Exercise>,
): MuscleSets[] {
  const totals = new Map<MuscleSets['muscle'], number>();
  for (const { exerciseId, sets } of work) {
    const exercise = exercises.get(exerciseId);

    if (!exercise || sets === 0 || NOT_RESISTANCE.includes(exercise.pattern)) continue;
    for (const muscle of new Set([...exercise.muscleGroups, ...exercise.secondaryMuscles])) {
      const share = exercise.muscleGroups.includes(muscle) ? 1 : 0.5;
      totals.set(muscle, (totals.get(muscle) ?? 0) + sets * share);
    }
  }
  return orderBy(
    [...totals].map(([muscle, sets]) => ({ muscle, sets })),
    ['sets', 'muscle'],
    ['desc', 'asc'],
  );
}

export function setsPerMuscle(
  logs: readonly WorkoutLog[],
  exercises: ReadonlyMap<string, Exercise>,
): MuscleSets[] {
  const work = distinctWorkouts(logs)
    .flatMap((log) => log.exercises)
    .map((logged) => ({
      exerciseId: logged.exerciseId,
      sets: logged.sets.filter((set) => counts(set, logged)).length,
    }));
  return shareAmongMuscles(work, exercises);
}
