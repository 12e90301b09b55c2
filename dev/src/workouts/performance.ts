import type { Exercise } from '@coached/domain/exercises/exercise';
import { toStored, type UnitSystem } from '@coached/domain/units/units';
import type { SetValues } from '@coached/domain/workouts/set';
import type { Random } from '../random.ts';

interface Lifter {
  strength: number;
  daysTrained: number;
  units?: UnitSystem;
  random: Random;
}

/** The best single of a lifter of strength 1, by exercise or else by equipment. */
const MAX_KG: Record<string, number> = {
  'back-squat': 90,
  'bench-press': 65,
  deadlift: 110,
  'overhead-press': 42,
  'hip-thrust': 110,
  'leg-press': 170,
  'lateral-raise': 10,
  'dumbbell-curl': 15,
  barbell: 70,
  dumbbell: 26,
};
const OTHER_MAX_KG = 55;

function loadKg(
  exercise: Exercise,
  reps: number,
  { strength, daysTrained, units }: Lifter,
): number {
  const progress = 1 + Math.sqrt(daysTrained) / (35 * Math.max(1, strength ** 2));
  const maxKg = MAX_KG[exercise.id] ?? MAX_KG[exercise.equipment] ?? OTHER_MAX_KG;
  const exactKg =
    exercise.load === 'assisted'
      ? 40 / progress ** 2
      : (maxKg * strength * progress * 0.9) / (1 + reps / 30);
  const metricStepKg = exercise.equipment === 'dumbbell' ? 1 : 2.5;
  const stepKg = units === 'imperial' ? toStored(5, 'lb') : metricStepKg;
  return Math.round(exactKg / stepKg) * stepKg;
}

/** What a believable lifter does with a prescribed set: slowly more, and now and then a rep short. */
export function perform(exercise: Exercise, target: SetValues, lifter: Lifter): SetValues {
  const { reps, distanceMeters } = target;
  if (distanceMeters) {
    const secondsPerKm = Math.max(330, 430 - lifter.daysTrained) + lifter.random.integer(-15, 15);
    return { distanceMeters, seconds: Math.round((distanceMeters / 1000) * secondsPerKm) };
  }
  if (!reps) return target;
  const isLoaded = exercise.load === 'weighted' || exercise.load === 'assisted';
  return {
    reps: reps > 3 && lifter.random.chance(0.12) ? reps - 1 : reps,
    weightKg: isLoaded ? loadKg(exercise, reps, lifter) : undefined,
  };
}
