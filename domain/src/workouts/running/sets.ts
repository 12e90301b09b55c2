import { isEqual, omit, pick } from 'es-toolkit';
import type { Exercise } from '../../exercises/exercise.ts';
import { parseQuantity } from '../../units/quantity.ts';
import type { UnitSystem } from '../../units/units.ts';
import { type Rack, shareKg } from '../rack.ts';
import { isWorking, MAX_SETS_PER_EXERCISE, quantityOf, type SetField } from '../set.ts';
import { locate, type RunningSet, type RunningWorkout, withExercise, withSet } from './workout.ts';

const ADDED_WARMUP_SHARES = [0.5, 0.7, 0.85];

function withValue(set: RunningSet, field: SetField, value: number | undefined): RunningSet {
  return {
    ...set,
    values: { ...set.values, [field]: value },
    unreadable: omit(set.unreadable, [field]),
  };
}

/** Weighs the warm-ups against the first working set, and the drops against the last. */
export function withShares(sets: RunningSet[], exercise: Exercise, rack: Rack): RunningSet[] {
  // Less of an assisted exercise's weight would make it harder.
  if (exercise.load === 'assisted') return sets;
  const working = sets.filter(isWorking);
  return sets.map((set) => {
    const fullKg = working.at(set.kind === 'warmup' ? 0 : -1)?.values.weightKg;
    if (!set.share || set.doneAt || !fullKg) return set;
    return withValue(set, 'weightKg', shareKg(fullKg, set.share, exercise, rack));
  });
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
  const turn = locate(workout, setId);
  if (!turn) return workout;
  const { value } = parseQuantity(typed, quantityOf(field, turn.owner.exercise), units);
  const set = withValue(turn.set, field, value);
  if (value === undefined && typed.trim() !== '') set.unreadable[field] = typed;
  if (field === 'weightKg') set.share = undefined;
  return withSet(workout, setId, () => set);
}

function loadOf({ target, proposedKg }: RunningSet): object {
  return { ...pick(target, ['weightKg', 'percentOfMax', 'rpe', 'targetReps']), proposedKg };
}

/**
 * Gives a working set's weight to those after it that began alike and are not yet done. It
 * waits until the field is left, or a mistyped 6000 would leave 600 in all of them.
 */
export function carryWeight(workout: RunningWorkout, setId: string, rack: Rack): RunningWorkout {
  const turn = locate(workout, setId);
  const weightKg = turn?.set.values.weightKg;
  if (!turn || weightKg === undefined || !isWorking(turn.set)) return workout;
  const { prescription, exercise, sets } = turn.owner;
  const position = sets.indexOf(turn.set);
  const carried = sets.map((set, index) =>
    index > position && !set.doneAt && isWorking(set) && isEqual(loadOf(set), loadOf(turn.set))
      ? withValue(set, 'weightKg', weightKg)
      : set,
  );
  return withExercise(workout, prescription.id, () => ({
    sets: withShares(carried, exercise, rack),
  }));
}

function copyOf(set: RunningSet | undefined, id: string): RunningSet {
  return {
    id,
    target: { ...set?.target, amrap: false },
    values: set?.values ?? {},
    proposedKg: set?.proposedKg,
    unreadable: {},
    doneAt: null,
  };
}

/** Adds a set like the last working one. */
export function addSet(workout: RunningWorkout, itemId: string, id: string): RunningWorkout {
  return withExercise(workout, itemId, ({ sets }) => ({
    sets: [...sets, copyOf(sets.findLast(isWorking), id)].slice(0, MAX_SETS_PER_EXERCISE),
  }));
}

export function addWarmup(
  workout: RunningWorkout,
  itemId: string,
  id: string,
  rack: Rack,
): RunningWorkout {
  return withExercise(workout, itemId, ({ sets, exercise }) => {
    if (sets.length >= MAX_SETS_PER_EXERCISE) return {};
    const position = Math.max(0, sets.findIndex(isWorking));
    const share = ADDED_WARMUP_SHARES[position] ?? ADDED_WARMUP_SHARES.at(-1);
    const added: RunningSet = { ...copyOf(sets[position], id), kind: 'warmup', target: {}, share };
    return {
      sets: withShares(
        [...sets.slice(0, position), added, ...sets.slice(position)],
        exercise,
        rack,
      ),
    };
  });
}

export function removeSet(workout: RunningWorkout, itemId: string, setId: string): RunningWorkout {
  return withExercise(workout, itemId, ({ sets }) => ({
    sets: sets.filter(({ id }) => id !== setId),
  }));
}
