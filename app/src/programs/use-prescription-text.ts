import type { Prescription } from '@coached/domain/programs/prescription';
import { facts } from '../strings/facts.ts';
import { useAmounts } from '../units/use-amounts.ts';

/** Writes a prescription as coaches do: "3 × 5 · 60 kg". */
export function usePrescriptionText(): (prescription: Prescription) => string {
  const amounts = useAmounts();
  return ({ sets, targetReps, targetSeconds, targetMeters, weightKg }) => {
    const target = facts(
      targetReps !== undefined && amounts.bare(targetReps, 'reps'),
      targetSeconds !== undefined && amounts.full(targetSeconds, 'duration'),
      targetMeters !== undefined && amounts.full(targetMeters, 'distance'),
    );
    const scheme = target
      ? `${amounts.bare(sets, 'sets')} × ${target}`
      : amounts.full(sets, 'sets');
    return facts(scheme, weightKg !== undefined && amounts.full(weightKg, 'weight'));
  };
}
