import { partition, sumBy } from 'es-toolkit';
import { type Infer, record, rowId, text } from '../contract/fields.ts';
import type { Exercise } from '../exercises/exercise.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';
import { SET_QUANTITIES } from '../workouts/set.ts';

export const PRESCRIBED_QUANTITIES = {
  sets: { dimension: 'sets', min: 1, max: 30 },
  targetReps: { ...SET_QUANTITIES.reps, min: 1 },
  targetSeconds: { ...SET_QUANTITIES.seconds, min: 1 },
  targetMeters: SET_QUANTITIES.distanceMeters,
  weightKg: SET_QUANTITIES.weightKg,
  restSeconds: { dimension: 'duration', min: 0, max: 1800 },
} as const satisfies Record<string, Quantity>;

export type PrescribedField = keyof typeof PRESCRIBED_QUANTITIES;

/** One exercise of a program's day, and what to do with it. */
export const prescription = record({
  id: rowId,
  exerciseId: rowId,
  sets: quantitySchema(PRESCRIBED_QUANTITIES.sets),
  targetReps: quantitySchema(PRESCRIBED_QUANTITIES.targetReps).optional(),
  targetSeconds: quantitySchema(PRESCRIBED_QUANTITIES.targetSeconds).optional(),
  targetMeters: quantitySchema(PRESCRIBED_QUANTITIES.targetMeters).optional(),
  weightKg: quantitySchema(PRESCRIBED_QUANTITIES.weightKg).optional(),
  restSeconds: quantitySchema(PRESCRIBED_QUANTITIES.restSeconds),
  notes: text(500).optional(),
});

export type Prescription = Infer<typeof prescription>;

const TARGET_FIELDS = {
  reps: 'targetReps',
  time: 'targetSeconds',
  distance: 'targetMeters',
} as const;

/** The fields that a coach fills in for this exercise, in the order shown. */
export function prescribedFields({ measure, load }: Exercise): PrescribedField[] {
  const weight = load === 'bodyweight' ? [] : (['weightKg'] as const);
  return ['sets', TARGET_FIELDS[measure], ...weight, 'restSeconds'];
}

const USUAL = {
  reps: { sets: 3, targetReps: 10, restSeconds: 90 },
  time: { sets: 3, targetSeconds: 30, restSeconds: 60 },
  distance: { sets: 1, targetMeters: 2000, restSeconds: 0 },
};

export function usualPrescription(id: string, exercise: Exercise): Prescription {
  return { id, exerciseId: exercise.id, ...USUAL[exercise.measure] };
}

/** Moves one item up (a negative step) or down the list. */
export function movedItem(items: Prescription[], id: string, step: number): Prescription[] {
  const to = Math.max(0, items.findIndex((item) => item.id === id) + step);
  const [moved, others] = partition(items, (item) => item.id === id);
  return [...others.slice(0, to), ...moved, ...others.slice(to)];
}

const SECONDS_PER_REP = 4;
const SECONDS_PER_METER = 0.36;
const SET_UP_SECONDS = 90;

/** Roughly how long these take, rounded up to five minutes. */
export function estimatedMinutes(items: readonly Prescription[]): number {
  const seconds = sumBy(items, ({ sets, restSeconds, ...target }) => {
    const work =
      target.targetSeconds ??
      (target.targetReps ?? 0) * SECONDS_PER_REP + (target.targetMeters ?? 0) * SECONDS_PER_METER;
    return SET_UP_SECONDS + sets * (work + restSeconds);
  });
  return Math.ceil(seconds / 300) * 5;
}
