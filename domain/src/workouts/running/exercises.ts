import { omit, pick } from 'es-toolkit';
import { type Prescription, usualPrescription } from '../../programs/prescription.ts';
import { MAX_EXERCISES_PER_WORKOUT } from '../log.ts';
import type { ExerciseStanding } from '../proposal.ts';
import { itemOf } from '../routine.ts';
import { isWorking } from '../set.ts';
import { beginExercise } from './begin.ts';
import { type RunningExercise, type RunningWorkout, withExercise } from './workout.ts';

export function exerciseIndex({ exercises }: RunningWorkout, itemId: string): number {
  return exercises.findIndex(({ prescription }) => prescription.id === itemId);
}

/** Puts an exercise in at a position, and opens it. */
export function insertExercise(
  workout: RunningWorkout,
  added: RunningExercise,
  position: number,
): RunningWorkout {
  const others = removeExercise(workout, added.prescription.id).exercises;
  if (others.length >= MAX_EXERCISES_PER_WORKOUT) return workout;
  const exercises = [...others.slice(0, position), added, ...others.slice(position)];
  return { ...workout, exercises, openId: added.prescription.id };
}

/** Adds an exercise as it was done last time, or else with the usual sets. */
export function addExercise(
  workout: RunningWorkout,
  id: string,
  standing: ExerciseStanding,
): RunningWorkout {
  const { exercise, record } = standing;
  const item =
    record?.measure === exercise.measure
      ? itemOf({ ...record, id, exerciseId: exercise.id, sets: record.lastSets })
      : usualPrescription(id, exercise);
  return insertExercise(workout, beginExercise(item, standing), workout.exercises.length);
}

export function removeExercise(workout: RunningWorkout, itemId: string): RunningWorkout {
  return {
    ...workout,
    exercises: workout.exercises.filter(({ prescription }) => prescription.id !== itemId),
  };
}

export function moveExercise(
  workout: RunningWorkout,
  itemId: string,
  step: number,
): RunningWorkout {
  const position = exerciseIndex(workout, itemId);
  const moved = workout.exercises[position];
  return moved ? insertExercise(workout, moved, Math.max(0, position + step)) : workout;
}

const LOADS = ['weightKg', 'percentOfMax'] as const;

/** Another exercise takes over the sets that are left, but not their weights. Done sets stay. */
export function swapExercise(
  workout: RunningWorkout,
  itemId: string,
  newId: string,
  standing: ExerciseStanding,
): RunningWorkout {
  const position = exerciseIndex(workout, itemId);
  const old = workout.exercises[position];
  if (!old) return workout;
  const { prescription } = old;
  const done = old.sets.filter(({ doneAt }) => doneAt);
  const id = done.length > 0 ? newId : itemId;
  const keepsTargets =
    old.exercise.measure === 'time' || old.exercise.measure === standing.exercise.measure;
  const scheme = keepsTargets
    ? {
        ...omit(prescription, LOADS),
        perSet: prescription.perSet?.map((target) => omit(target, LOADS)),
      }
    : {
        ...usualPrescription(id, standing.exercise),
        ...pick(prescription, ['group', 'restSeconds']),
      };
  const sets = Math.max(1, old.sets.filter((set) => isWorking(set) && !set.doneAt).length);
  const added = beginExercise({ ...scheme, id, exerciseId: standing.exercise.id, sets }, standing);
  // Sets that were handed over are not sets that were missed.
  const rest = withExercise(workout, itemId, () => ({ sets: done, target: undefined }));
  return insertExercise(rest, added, position + Math.sign(done.length));
}

export function represcribe(
  workout: RunningWorkout,
  itemId: string,
  fields: Partial<Prescription>,
): RunningWorkout {
  return withExercise(workout, itemId, ({ prescription }) => ({
    prescription: { ...prescription, ...fields },
  }));
}

/** Makes an exercise take turns with the next one, with no rest between the two. */
export function joinNext(
  workout: RunningWorkout,
  itemId: string,
  newGroup: string,
): RunningWorkout {
  const position = exerciseIndex(workout, itemId);
  const pair = workout.exercises
    .slice(position, position + 2)
    .map(({ prescription }) => prescription);
  if (pair.length < 2) return workout;
  return workout.exercises
    .filter(({ prescription: { id, group } }) =>
      pair.some((each) => each.id === id || (group && each.group === group)),
    )
    .reduce(
      (joined, { prescription }) => represcribe(joined, prescription.id, { group: newGroup }),
      represcribe(workout, itemId, { restSeconds: 0 }),
    );
}

/** Breaks a superset or circuit up. Each exercise gets the rest that followed a round. */
export function splitGroup(workout: RunningWorkout, group: string): RunningWorkout {
  const members = workout.exercises
    .map(({ prescription }) => prescription)
    .filter((each) => each.group === group);
  const restSeconds = Math.max(...members.map((each) => each.restSeconds));
  return members.reduce(
    (split, { id }) => represcribe(split, id, { group: undefined, restSeconds }),
    workout,
  );
}
