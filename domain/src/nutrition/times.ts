import { type Day, weekdayOf } from '../time/day.ts';
import { mealKey } from './diary.ts';
import { type Meal, type MealPlan, planOn } from './plan.ts';
import type { Slot } from './slots.ts';

/** When a plan's meals are, without what they are. */
export type MealTimetable = Pick<MealPlan, 'startDate' | 'endDate' | 'times'> & {
  meals: Omit<Meal, 'dish'>[];
};

/** A day's planned meals that have not been ticked. */
export function mealsToEat(
  plans: readonly MealTimetable[],
  ticks: readonly { id: string }[],
  date: Day,
): { id: string; slot: Slot; time: string }[] {
  const plan = planOn(plans, date);
  if (!plan) return [];
  const weekday = weekdayOf(date);
  return plan.meals
    .filter((meal) => meal.weekday === weekday)
    .map(({ slot }) => ({ id: mealKey(date, slot), slot, time: plan.times[slot] }))
    .filter(({ id }) => !ticks.some((tick) => tick.id === id));
}
