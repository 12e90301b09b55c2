import {
  EQUIPMENT,
  LOADS,
  MEASURES,
  type Muscle,
  MUSCLES,
} from '@coached/domain/exercises/exercise';
import { useOptions } from '../strings/use-say.ts';
import type { Option } from '../ui/chips.tsx';

export function useFactOptions(): Record<'measure' | 'load' | 'equipment', Option<string>[]> & {
  muscles: Option<Muscle>[];
} {
  return {
    measure: useOptions(MEASURES, (each) => `workouts.ownExercise.measures.${each}`),
    load: useOptions(LOADS, (each) => `workouts.ownExercise.loads.${each}`),
    equipment: useOptions(EQUIPMENT, (each) => `exercises.equipment.${each}`),
    muscles: useOptions(MUSCLES, (each) => `exercises.muscles.${each}`),
  };
}
