import { type Change, createRow, deleteRow, editRow } from '../sync/change.ts';
import { addDays } from '../time/day.ts';
import type { MealPlan } from './plan.ts';

/** Puts a plan in force from its start date: earlier ones end the day before, and later ones go. */
export function replacePlans(current: readonly MealPlan[], plan: MealPlan): Change[] {
  if (current.some(({ id }) => id === plan.id)) return [];
  const endDate = addDays(plan.startDate, -1);
  const endings = current
    .filter((each) => each.endDate === null || each.endDate > endDate)
    .map(({ id, startDate }) =>
      startDate > endDate ? deleteRow('mealPlans', id) : editRow('mealPlans', id, { endDate }),
    );
  return [...endings, createRow('mealPlans', plan)];
}
