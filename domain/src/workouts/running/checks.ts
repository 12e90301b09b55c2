import { type Message, message } from '../../strings/message.ts';
import { parseQuantity } from '../../units/quantity.ts';
import type { UnitSystem } from '../../units/units.ts';
import { measuredField, quantityOf, type SetField, setFields } from '../set.ts';
import {
  locate,
  type RunningExercise,
  type RunningWorkout,
  type Turn,
  withExercise,
} from './workout.ts';

/** A value is doubted when it is both so many times, and so much more than, the most on record. */
const LEAPS = {
  weightKg: { times: 1.5, more: 20 },
  reps: { times: 2, more: 20 },
  seconds: { times: 4, more: 180 },
  distanceMeters: { times: 4, more: 500 },
};

/** What keeps a set from being logged. */
export interface Obstacle {
  field: SetField;
  kind: 'unreadable' | 'empty' | 'doubted';
}

export function obstacleTo({ owner: { exercise, believable }, set }: Turn): Obstacle | undefined {
  for (const field of setFields(exercise)) {
    const [value, most = Infinity] = [set.values[field], believable[field]];
    const { times, more } = LEAPS[field];
    if (field in set.unreadable) return { field, kind: 'unreadable' };
    if (value === undefined && field === measuredField(exercise)) return { field, kind: 'empty' };
    if (value !== undefined && value > Math.max(most * times, most + more))
      return { field, kind: 'doubted' };
  }
  return undefined;
}

export function errorIn({ owner, set }: Turn, field: SetField, units: UnitSystem): Message {
  const typed = set.unreadable[field];
  const error =
    typed === undefined
      ? undefined
      : parseQuantity(typed, quantityOf(field, owner.exercise), units).error;
  return error ?? message('form.required');
}

/** Takes the lifter's word for a doubted value, in this set and the exercise's others. */
export function vouchFor(workout: RunningWorkout, setId: string, field: SetField): RunningWorkout {
  const turn = locate(workout, setId);
  if (!turn) return workout;
  return withExercise(workout, turn.owner.prescription.id, ({ believable }) => ({
    believable: { ...believable, [field]: turn.set.values[field] },
  }));
}

/** The first exercise with a ticked set that has since been edited into something unloggable. */
export function exerciseToCorrect(workout: RunningWorkout): RunningExercise | undefined {
  return workout.exercises.find((owner) =>
    owner.sets.some((set) => set.doneAt && obstacleTo({ owner, set })),
  );
}
