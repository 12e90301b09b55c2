import { randomUUID } from 'node:crypto';
import { everydayFood } from '@coached/content/nutrition/foods/foods';
import { commit } from '@coached/dev/demo/step';
import { dishOfFoods, macrosOf } from '@coached/domain/nutrition/dish';
import { USUAL_NEEDS } from '@coached/domain/nutrition/needs';
import {
  type Meal,
  type MealTemplate,
  NEW_TEMPLATE,
  templateMealOf,
} from '@coached/domain/nutrition/plan';
import type { NutritionProfile } from '@coached/domain/nutrition/profile';
import { NEW_RECIPE } from '@coached/domain/nutrition/recipe';
import { assignMealPlan } from '@coached/domain/nutrition/routes';
import { createRow } from '@coached/domain/sync/change';
import { toDay, WEEKDAYS } from '@coached/domain/time/day';
import type { Host, TestPerson } from './people.ts';

export function plainDish(foodKey: string, grams = 100) {
  return dishOfFoods([{ food: everydayFood(foodKey), grams }]);
}

/** 100 g of one food for breakfast, every day. */
export function dailyBreakfast(foodKey: string): Meal[] {
  return WEEKDAYS.map((weekday) => ({ weekday, slot: 'breakfast', dish: plainDish(foodKey) }));
}

export function nutritionProfileOf(
  { userId: id }: TestPerson,
  rest: Partial<NutritionProfile> = {},
): NutritionProfile {
  return {
    id,
    heightCm: 170,
    weightKg: 70,
    birthYear: 1990,
    sex: 'female',
    activity: 'light',
    pregnant: false,
    ...USUAL_NEEDS,
    ...rest,
  };
}

export async function ownTemplate(
  { services }: Host,
  author: TestPerson,
  meals: Meal[] = [],
  rest: Partial<MealTemplate> = {},
) {
  const id = randomUUID();
  await commit(services, author.account, [
    createRow('mealTemplates', { ...NEW_TEMPLATE, id, title: 'Plan', ...rest }),
    ...meals.map((meal) => createRow('templateMeals', templateMealOf(id, meal))),
  ]);
  return id;
}

export function assignMeals(
  author: TestPerson,
  templateId: string,
  client: TestPerson,
  startDate = client.today(),
) {
  return author.api.call(assignMealPlan, {
    templateId,
    planId: randomUUID(),
    clientIds: [client.userId],
    startDate,
  });
}

/** One row of each entity that a user writes in their account. */
export function accountRows(id: string, grams = 100, templateId = id) {
  const dish = plainDish('banana', grams);
  return {
    foods: { ...everydayFood('banana'), id, kcal: grams },
    recipes: { ...NEW_RECIPE, ...dish, id },
    savedMeals: { id, dish },
    mealTemplates: { ...NEW_TEMPLATE, id, title: 'Plan' },
    templateMeals: templateMealOf(templateId, { weekday: 1, slot: 'lunch', dish }),
  };
}

/** One row of each entity that a client writes in their diary. */
export function diaryRows(id: string, grams = 100) {
  const [date, dish] = [toDay('2027-03-01'), plainDish('banana', grams)];
  return {
    mealTicks: { id, date, slot: 'lunch', name: dish.name, ...macrosOf(dish) },
    mealSwaps: { id, date, slot: 'lunch', planId: 'plan', dish },
    foodEntries: { id, date, dish },
  } as const;
}
