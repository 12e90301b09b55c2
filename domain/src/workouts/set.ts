import { choice, decimal, type Infer, record, rowId } from '../contract/fields.ts';
import type { ExerciseKind } from '../exercises/exercise.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';

export const SET_QUANTITIES = {
  weightKg: { dimension: 'weight', min: 0, max: 1000 },
  reps: { dimension: 'reps', min: 0, max: 999 },
  seconds: { dimension: 'duration', min: 0, max: 86_400 },
  distanceMeters: { dimension: 'distance', min: 0, max: 500_000 },
} as const satisfies Record<string, Quantity>;

export type SetField = keyof typeof SET_QUANTITIES;
export type SetValues = Partial<Record<SetField, number>>;

export const MAX_SETS_PER_EXERCISE = 100;

/** Rating of perceived exertion: 10 leaves no rep to spare, 8 leaves two. */
export const rpe = decimal(1, 10);

export const SET_KINDS = ['warmup', 'drop', 'failure'] as const;

export const loggedSet = record({
  id: rowId,
  /** Left out for a working set. */
  kind: choice(SET_KINDS).optional(),
  weightKg: quantitySchema(SET_QUANTITIES.weightKg).optional(),
  reps: quantitySchema(SET_QUANTITIES.reps).optional(),
  seconds: quantitySchema(SET_QUANTITIES.seconds).optional(),
  distanceMeters: quantitySchema(SET_QUANTITIES.distanceMeters).optional(),
  rpe: rpe.optional(),
});

export type LoggedSet = Infer<typeof loggedSet>;

const MEASURED_FIELDS = { reps: 'reps', time: 'seconds', distance: 'distanceMeters' } as const;

/** The field without which a set of this exercise says nothing. */
export function measuredField({ measure }: ExerciseKind): SetField {
  return MEASURED_FIELDS[measure];
}

/** The fields that a set of this exercise takes, in the order shown. */
export function setFields(exercise: ExerciseKind): SetField[] {
  if (exercise.load !== 'bodyweight') return ['weightKg', measuredField(exercise)];
  return exercise.measure === 'distance'
    ? ['distanceMeters', 'seconds']
    : [measuredField(exercise)];
}

/** A carry or a sled push is typed in metres, and a run in kilometres or miles. */
export function quantityOf(field: SetField, { load }: ExerciseKind): Quantity {
  const isCarry = field === 'distanceMeters' && load !== 'bodyweight';
  return isCarry ? { ...SET_QUANTITIES[field], dimension: 'shortDistance' } : SET_QUANTITIES[field];
}

type Kinded = Pick<LoggedSet, 'kind'>;

export function isWorking({ kind }: Kinded): boolean {
  return kind !== 'warmup' && kind !== 'drop';
}

export interface Numbered<Each> {
  set: Each;
  series: 'warmup' | 'working' | 'drop';
  number: number;
}

/** Warm-ups, working sets and drops are each counted from 1. */
export function numbered<Each extends Kinded>(sets: readonly Each[]): Numbered<Each>[] {
  const counted = { warmup: 0, working: 0, drop: 0 };
  return sets.map((set) => {
    const series = set.kind === 'warmup' || set.kind === 'drop' ? set.kind : 'working';
    return { set, series, number: ++counted[series] };
  });
}

/** Warm-ups and sets in which nothing was done count towards neither bests nor volume. */
export function counts(set: LoggedSet, exercise: ExerciseKind): boolean {
  return set.kind !== 'warmup' && (set[measuredField(exercise)] ?? 0) > 0;
}
