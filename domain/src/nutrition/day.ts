import { maxBy, orderBy, sortBy, uniqBy } from 'es-toolkit';
import type { Tables } from '../sync/action.ts';
import type { Row } from '../sync/entities.ts';
import { type Day, weekdayOf } from '../time/day.ts';
import { mealKey } from './diary.ts';
import { type Dish, macrosOf } from './dish.ts';
import { type Macros, macrosFrom, sumMacros } from './macros.ts';
import { type MealPlan, planOn, targetsOn } from './plan.ts';
import { type Slot, SLOTS } from './slots.ts';

export const DIARY_TABLES = [
  'mealPlans',
  'mealTicks',
  'mealSwaps',
  'foodEntries',
  'nutritionEntries',
] as const;

export type Diary = Tables<(typeof DIARY_TABLES)[number]>;

export interface DayMeal {
  slot: Slot;
  dish: Dish;
  eaten: boolean;
  swapped: boolean;
}

export interface NutritionDay {
  date: Day;
  plan: MealPlan | undefined;
  targets: Macros | undefined;
  meals: DayMeal[];
  entries: Row<'foodEntries'>[];
  imported: Row<'nutritionEntries'> | undefined;
  /** All the planned meals, or the targets of a plan that has none. */
  planned: Macros;
  /** The planned meals that were ticked. */
  eaten: Macros;
  /** The food logged beside the plan. */
  other: Macros;
  /** The imported total where there is one, and otherwise `eaten` and `other` together. */
  total: Macros;
}

/** What was ticked is what shows, even if the plan has changed since. */
function dishEaten(tick: Row<'mealTicks'>, planned: Dish | undefined): Dish {
  const isSame = planned?.name === tick.name && Math.abs(macrosOf(planned).kcal - tick.kcal) < 1;
  return isSame
    ? planned
    : { name: tick.name, ingredients: [], typed: macrosFrom((field) => tick[field]) };
}

export function nutritionDay(diary: Diary, date: Day): NutritionDay {
  const plan = planOn(diary.mealPlans, date);
  const weekday = weekdayOf(date);
  const meals = SLOTS.flatMap((slot) => {
    const key = mealKey(date, slot);
    const tick = diary.mealTicks.find(({ id }) => id === key);
    const swap = diary.mealSwaps.find(({ id, planId }) => id === key && planId === plan?.id);
    const planned = (
      swap ?? plan?.meals.find((meal) => meal.weekday === weekday && meal.slot === slot)
    )?.dish;
    const dish = tick ? dishEaten(tick, planned) : planned;
    return dish ? { slot, dish, eaten: tick !== undefined, swapped: swap !== undefined } : [];
  });
  const entries = sortBy(
    diary.foodEntries.filter((entry) => entry.date === date),
    ['id'],
  );
  // Two apps may hold the same meals, so the fuller record stands for the day.
  const imported = maxBy(
    diary.nutritionEntries.filter((entry) => entry.date === date),
    ({ kcal }) => kcal,
  );
  const eaten = sumMacros(meals.filter((meal) => meal.eaten).map(({ dish }) => macrosOf(dish)));
  const other = sumMacros(entries.map(({ dish }) => macrosOf(dish)));
  const total = sumMacros(imported ? [imported] : [eaten, other]);
  const targets = plan && targetsOn(plan, weekday);
  return {
    date,
    plan,
    targets,
    planned: sumMacros(
      targets && meals.length === 0 ? [targets] : meals.map(({ dish }) => macrosOf(dish)),
    ),
    meals,
    entries,
    imported,
    eaten,
    other,
    total,
  };
}

/** What was logged lately, newest first and each only once. */
export function recentDishes(entries: Diary['foodEntries'], limit: number): Dish[] {
  const dishes = orderBy(entries, ['date', 'id'], ['desc']).map(({ dish }) => dish);
  return uniqBy(dishes, ({ name }) => name).slice(0, limit);
}
