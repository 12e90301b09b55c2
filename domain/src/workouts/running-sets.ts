import { omit } from 'es-toolkit';
import type { ExerciseKind } from '../exercises/exercise.ts';
import { type Message, message } from '../strings/message.ts';
import type { Instant } from '../time/instant.ts';
import { parseQuantity } from '../units/quantity.ts';
import type { UnitSystem } from '../units/units.ts';
import { startRest } from './rest.ts';
import { isFinished, openExercise } from './running-place.ts';
import {
  progressOf,
  type RunningExercise,
  type RunningSet,
  type RunningWorkout,
} from './running.ts';
import {
  MAX_SETS_PER_EXERCISE,
  measuredField,
  SET_QUANTITIES,
  type SetField,
  setFields,
} from './set.ts';

export interface SetProblem {
  field: SetField;
  message: Message;
}

function locate(
  workout: RunningWorkout,
  setId: string,
): { owner: RunningExercise; set: RunningSet } | undefined {
  return workout.exercises
    .flatMap((owner) => owner.sets.map((set) => ({ owner, set })))
    .find(({ set }) => set.id === setId);
}

function withSets(
  workout: RunningWorkout,
  owner: RunningExercise,
  sets: RunningSet[],
): RunningWorkout {
  const exercises = workout.exercises.map((each) => (each === owner ? { ...owner, sets } : each));
  return { ...workout, exercises };
}

function withValue(set: RunningSet, field: SetField, value: number | undefined): RunningSet {
  return {
    ...set,
    values: { ...set.values, [field]: value },
    unreadable: omit(set.unreadable, [field]),
  };
}

/** The field that keeps a set from being logged, if any. */
function faultyField(set: RunningSet, exercise: ExerciseKind): SetField | undefined {
  return setFields(exercise).find(
    (field) =>
      field in set.unreadable ||
      (field === measuredField(exercise) && set.values[field] === undefined),
  );
}

export function setProblem(
  set: RunningSet,
  exercise: ExerciseKind,
  units: UnitSystem,
): SetProblem | undefined {
  const field = faultyField(set, exercise);
  if (!field) return undefined;
  const typed = set.unreadable[field];
  const error =
    typed === undefined ? undefined : parseQuantity(typed, SET_QUANTITIES[field], units).error;
  return { field, message: error ?? message('form.required') };
}

export interface Typing {
  setId: string;
  field: SetField;
  typed: string;
  units: UnitSystem;
}

export function typeInSet(
  workout: RunningWorkout,
  { setId, field, typed, units }: Typing,
): RunningWorkout {
  const found = locate(workout, setId);
  if (!found) return workout;
  const { value } = parseQuantity(typed, SET_QUANTITIES[field], units);
  const set = withValue(found.set, field, value);
  if (value === undefined && typed.trim() !== '') set.unreadable[field] = typed;
  return withSets(
    workout,
    found.owner,
    found.owner.sets.map((each) => (each === found.set ? set : each)),
  );
}

/**
 * Gives a set's weight to the following sets that are not yet done. It waits until the field is
 * left, or a mistyped 6000 would leave 600 in all of them.
 */
export function carryWeight(workout: RunningWorkout, setId: string): RunningWorkout {
  const found = locate(workout, setId);
  const weightKg = found?.set.values.weightKg;
  if (!found || weightKg === undefined) return workout;
  const position = found.owner.sets.indexOf(found.set);
  const sets = found.owner.sets.map((set, index) =>
    index > position && !set.doneAt ? withValue(set, 'weightKg', weightKg) : set,
  );
  return withSets(workout, found.owner, sets);
}

/**
 * Ticks a set that can be logged and starts its rest, or takes the tick back. An exercise's last
 * tick moves on to the next exercise, and the workout's last starts no rest.
 */
export function toggleSet(workout: RunningWorkout, setId: string, now: Instant): RunningWorkout {
  const found = locate(workout, setId);
  if (!found) return workout;
  const { owner, set } = found;
  if (!set.doneAt && faultyField(set, owner.exercise)) return workout;
  const doneAt = set.doneAt ? null : now;
  const sets = owner.sets.map((each) => (each === set ? { ...set, doneAt } : each));
  const openId = isFinished({ ...owner, sets }) ? null : owner.prescription.id;
  const ticked = openExercise(withSets(workout, owner, sets), openId);
  const { done, total } = progressOf(ticked);
  return startRest(ticked, doneAt && done < total ? owner.prescription.restSeconds : 0, now);
}

/** Adds a set like the last one to the exercise with this prescription. */
export function addSet(
  workout: RunningWorkout,
  prescriptionId: string,
  id: string,
): RunningWorkout {
  const owner = workout.exercises.find(({ prescription }) => prescription.id === prescriptionId);
  if (!owner || owner.sets.length >= MAX_SETS_PER_EXERCISE) return workout;
  const added = { id, values: owner.sets.at(-1)?.values ?? {}, unreadable: {}, doneAt: null };
  return withSets(workout, owner, [...owner.sets, added]);
}

/** The first exercise with a ticked set that has since been edited into something unloggable. */
export function exerciseToCorrect(workout: RunningWorkout): RunningExercise | undefined {
  return workout.exercises.find(({ exercise, sets }) =>
    sets.some((set) => set.doneAt && faultyField(set, exercise)),
  );
}
