import { pick, uniqBy } from 'es-toolkit';
import {
  day,
  dayOfWeek,
  flag,
  type Infer,
  list,
  record,
  requiredText,
  rowId,
  uuid,
  weekdays,
} from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { contentsOf, dish } from './dish.ts';
import type { Allergen } from './food.ts';
import { macros, type Macros } from './macros.ts';
import { needsFields, USUAL_NEEDS } from './needs.ts';
import { mealTimes, slot, SLOTS, USUAL_TIMES } from './slots.ts';
import { splitEnergy } from './targets.ts';

/** What a week of meals is made to fit. */
const briefFields = {
  targets: macros,
  /** Where given, these are the targets of the days not in `trainingDays`. */
  restTargets: macros.nullable(),
  trainingDays: weekdays,
  ...needsFields,
};

const mealFields = { weekday: dayOfWeek, slot, dish };
const planFields = {
  id: rowId,
  title: requiredText(100),
  ...briefFields,
  times: mealTimes,
  hideNumbers: flag,
};

const template = record(planFields);
/** Its id is its template's, its weekday and its slot. */
const templateMeal = record({ id: rowId, templateId: rowId, ...mealFields });

const mealPlan = record({
  ...planFields,
  /** Not a foreign key: a plan outlives its template and its coach. */
  templateId: rowId,
  assignedBy: uuid.nullable(),
  startDate: day,
  /** Null until another plan replaces it. */
  endDate: day.nullable(),
  meals: list(record(mealFields), 7 * SLOTS.length),
});

export type MealTemplate = Infer<typeof template>;
export type MealPlan = Infer<typeof mealPlan>;
export type Meal = MealPlan['meals'][number];
export type Brief = Pick<MealTemplate, keyof typeof briefFields>;

/** A plan as its author works on it. */
export const mealTemplates = defineEntity({
  schema: template,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: [
      'title',
      'targets',
      'restTargets',
      'trainingDays',
      'times',
      'hideNumbers',
      'diet',
      'allergies',
      'dislikes',
      'mealsPerDay',
    ],
    delete: true,
  },
});

export const templateMeals = defineEntity({
  schema: templateMeal,
  scopes: ['account'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: [], delete: true },
  parent: { entity: mealTemplates, field: 'templateId' },
  shelf: { kind: 'group', field: 'templateId' },
});

/** A person's copy of a template. It is never edited, only replaced, so past days stay as they were. */
export const mealPlans = defineEntity({
  schema: mealPlan,
  scopes: ['client'],
  shelf: { kind: 'history', field: 'endDate' },
});

export const NEW_TEMPLATE: Omit<MealTemplate, 'id' | 'title'> = {
  ...USUAL_NEEDS,
  targets: splitEnergy(2000, 110),
  restTargets: null,
  trainingDays: [1, 3, 5],
  times: USUAL_TIMES,
  hideNumbers: false,
};

export function templateMealOf(templateId: string, meal: Meal): Infer<typeof templateMeal> {
  return {
    id: `${templateId}:${meal.weekday}:${meal.slot}`,
    templateId,
    ...pick(meal, ['weekday', 'slot', 'dish']),
  };
}

/** In the order of the day. */
export function mealsOn(meals: readonly Meal[], weekday: number): Meal[] {
  return SLOTS.flatMap(
    (each) => meals.find((meal) => meal.weekday === weekday && meal.slot === each) ?? [],
  );
}

/** Gives other weekdays the meals of one, in place of their own. */
export function copyDay(meals: readonly Meal[], from: number, to: readonly number[]): Meal[] {
  const copies = to.flatMap((weekday) =>
    mealsOn(meals, from).map((meal) => ({ ...meal, weekday })),
  );
  return [...meals.filter(({ weekday }) => !to.includes(weekday)), ...copies];
}

export function planOn<Plan extends Pick<MealPlan, 'startDate' | 'endDate'>>(
  plans: readonly Plan[],
  date: Day,
): Plan | undefined {
  return plans.find(({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date));
}

export function targetsOn(
  { targets, restTargets, trainingDays }: Pick<Brief, 'targets' | 'restTargets' | 'trainingDays'>,
  weekday: number,
): Macros {
  return restTargets && !trainingDays.includes(weekday) ? restTargets : targets;
}

export interface AllergyWarning {
  dishName: string;
  /** Empty where the dish could not be checked. */
  allergens: Allergen[];
}

export function allergyWarnings(
  meals: readonly Pick<Meal, 'dish'>[],
  allergies: readonly Allergen[],
): AllergyWarning[] {
  const warnings = meals.flatMap(({ dish: { name: dishName, ingredients } }) => {
    const { traits, isKnown } = contentsOf(ingredients);
    const allergens = allergies.filter((allergen) => traits.includes(allergen));
    return allergens.length > 0 || (!isKnown && allergies.length > 0)
      ? { dishName, allergens }
      : [];
  });
  return uniqBy(warnings, ({ dishName, allergens }) => [dishName, ...allergens].join());
}
