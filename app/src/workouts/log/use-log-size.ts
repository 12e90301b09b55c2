import { secondsBetween } from '@coached/domain/time/instant';
import { setCount, type WorkoutLog } from '@coached/domain/workouts/log';
import { facts } from '../../strings/facts.ts';
import { useAmounts } from '../../units/use-amounts.ts';

/** How long a workout took, and its sets, or else what a device measured. */
export function useLogSize(log: WorkoutLog): string {
  const amounts = useAmounts();
  const duration = amounts.minutes(secondsBetween(log.startedAt, log.endedAt));
  if (!log.origin || setCount(log) > 0) return facts(duration, amounts.full(setCount(log), 'sets'));
  const { distanceMeters, kcal } = log.origin;
  if (distanceMeters) return facts(duration, amounts.full(distanceMeters, 'distance', 1));
  return facts(duration, kcal !== undefined && amounts.full(kcal, 'energy', 0));
}
