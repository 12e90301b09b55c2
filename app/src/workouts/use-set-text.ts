import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { quantityOf, setFields, type SetValues } from '@coached/domain/workouts/set';
import { useAmounts } from '../units/use-amounts.ts';

/** Writes a set as lifters do: "60 kg × 5". Under column headings, `bare` leaves the units out. */
export function useSetText(): (
  set: SetValues,
  exercise: ExerciseKind,
  style?: 'bare' | 'full',
) => string {
  const amounts = useAmounts();
  return (set, exercise, style = 'full') => {
    const fields = setFields(exercise).filter((field) => set[field] !== undefined);
    const parts = fields.map((field) => {
      const isPlain = field === 'reps' && fields.length > 1;
      return amounts[isPlain ? 'bare' : style](
        set[field] ?? 0,
        quantityOf(field, exercise).dimension,
      );
    });
    return parts.join(fields.includes('weightKg') ? ' × ' : ' · ');
  };
}
