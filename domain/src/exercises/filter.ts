import type { Exercise, Muscle } from './exercise.ts';

export interface ExerciseFilter {
  muscle?: Muscle;
  equipment?: Exercise['equipment'];
}

/** A muscle must be one that the exercise is for, not one that only helps. */
export function matchesFilter(exercise: Exercise, { muscle, equipment }: ExerciseFilter): boolean {
  return (
    (!muscle || exercise.muscleGroups.includes(muscle)) &&
    (!equipment || exercise.equipment === equipment)
  );
}
