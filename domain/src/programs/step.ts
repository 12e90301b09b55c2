import type { Quantity } from '../units/quantity.ts';
import { PRESCRIBED_QUANTITIES, type Prescription, type SetTarget } from './prescription.ts';

export const STEP_QUANTITIES = {
  weightKg: { dimension: 'weight', min: 0, max: 50 },
  percentOfMax: { dimension: 'percent', min: 0, max: 20 },
  reps: { dimension: 'reps', min: 0, max: 10 },
  sets: { dimension: 'sets', min: 0, max: 5 },
} as const satisfies Record<string, Quantity>;

/** How much harder a copy of a workout is. Each part applies only where its kind is prescribed. */
export type Step = Partial<Record<keyof typeof STEP_QUANTITIES, number>>;

export function stepped(item: Prescription, step: Step, times: number): Prescription {
  const raised = (value: number, by: number | undefined, { max }: Quantity): number =>
    Math.min(max, value + (by ?? 0) * times);
  const { weightKg, percentOfMax, targetReps, sets } = PRESCRIBED_QUANTITIES;
  const harder = (target: SetTarget): SetTarget => ({
    ...(target.weightKg && { weightKg: raised(target.weightKg, step.weightKg, weightKg) }),
    ...(target.percentOfMax && {
      percentOfMax: raised(target.percentOfMax, step.percentOfMax, percentOfMax),
    }),
    ...(target.targetReps && { targetReps: raised(target.targetReps, step.reps, targetReps) }),
    ...(target.maxReps && { maxReps: raised(target.maxReps, step.reps, targetReps) }),
  });
  return {
    ...item,
    ...harder(item),
    // A wave says what each of its sets is, so it gains none.
    ...(item.perSet
      ? { perSet: item.perSet.map((target) => ({ ...target, ...harder(target) })) }
      : { sets: raised(item.sets, step.sets, sets) }),
  };
}
