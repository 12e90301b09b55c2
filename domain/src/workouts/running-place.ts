import type { RunningExercise, RunningWorkout } from './running.ts';

export function isFinished({ sets }: RunningExercise): boolean {
  return sets.every(({ doneAt }) => doneAt !== null);
}

/** The exercise that the lifter opened, or else the first with a set left to do. */
export function currentExercise({
  exercises,
  openId,
}: RunningWorkout): RunningExercise | undefined {
  return (
    exercises.find(({ prescription }) => prescription.id === openId) ??
    exercises.find((exercise) => !isFinished(exercise)) ??
    exercises.at(-1)
  );
}

export function openExercise(workout: RunningWorkout, openId: string | null): RunningWorkout {
  return { ...workout, openId };
}
