import { type Diary, DIARY_TABLES } from '@coached/domain/nutrition/day';
import { planOn } from '@coached/domain/nutrition/plan';
import type { NutritionProfile } from '@coached/domain/nutrition/profile';
import type { Day } from '@coached/domain/time/day';
import { usePerson } from '../accounts/person.tsx';
import { useRole } from '../navigation/use-role.ts';
import { useRow, useRows, useShelf, useTables } from '../sync/use-rows.ts';

export function useDiary(): Diary {
  return useTables(usePerson().scope, DIARY_TABLES);
}

/** Brings days from before the working set into the diary. */
export function useDiaryDays(from: Day, through: Day): void {
  const { scope } = usePerson();
  useShelf(scope, 'mealPlans', from);
  useShelf(scope, 'mealTicks', from, through);
  useShelf(scope, 'mealSwaps', from, through);
  useShelf(scope, 'foodEntries', from, through);
  useShelf(scope, 'nutritionEntries', from, through);
}

export function useNutritionProfile(): NutritionProfile | undefined {
  const { scope, id } = usePerson();
  return useRow(scope, 'nutritionProfiles', id);
}

/** False for a client whose coach has hidden the numbers, on whichever day they look at. */
export function useShowsNumbers(): boolean {
  const { scope, today } = usePerson();
  const plan = planOn(useRows(scope, 'mealPlans'), today);
  return useRole() === 'coach' || !plan?.hideNumbers;
}
