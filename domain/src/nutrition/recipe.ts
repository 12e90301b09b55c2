import { partition, range } from 'es-toolkit';
import { choice, type Infer, integer, record, rowId } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import { type Dish, method } from './dish.ts';
import { foodWords } from './food-search.ts';
import { AMOUNT, foodName, type Ingredient, ingredients } from './food.ts';

export const COURSES = ['breakfast', 'main', 'snack'] as const;
export type Course = (typeof COURSES)[number];

/** It stores no macros, diets or allergens: those are computed from its ingredients. */
export const recipe = record({
  id: rowId,
  name: foodName,
  course: choice(COURSES),
  servings: integer(1, 50),
  ingredients,
  ...method,
});

export type Recipe = Infer<typeof recipe>;

/** Users' own recipes. */
export const recipes = defineEntity({
  schema: recipe,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: ['name', 'course', 'servings', 'ingredients', 'minutes', 'steps'],
    delete: true,
  },
});

export const NEW_RECIPE: Omit<Recipe, 'id' | 'name'> = {
  course: 'main',
  servings: 2,
  ingredients: [],
  minutes: 30,
  steps: [],
};

/** Those whose name or ingredients have a word that begins with each word typed. */
export function recipesMatching(all: readonly Recipe[], query: string): readonly Recipe[] {
  const asked = foodWords(query);
  if (asked.length === 0) return all;
  const matches = (text: string): boolean =>
    asked.every((start) => foodWords(text).some((word) => word.startsWith(start)));
  const [byName, others] = partition(all, ({ name }) => matches(name));
  return [
    ...byName,
    ...others.filter((each) =>
      matches([each.name, ...each.ingredients.map(({ food }) => food.name)].join(' ')),
    ),
  ];
}

/** The sizes in which a recipe is served, from half a serving to three. */
export const HELPINGS = range(2, 13).map((quarters) => quarters / 4);

/** Rounds to what can be measured in a kitchen: whole eggs, and 5 g for all but small amounts. */
function servable({ food, grams }: Ingredient): Ingredient {
  const looseStep = grams < 20 ? 1 : 5;
  const step = food.portion?.whole ? food.portion.grams : looseStep;
  return { food, grams: Math.min(AMOUNT.max, Math.max(1, Math.round(grams / step)) * step) };
}

export function helpingOf({ id, name, minutes, steps, ...whole }: Recipe, servings: number): Dish {
  return {
    name,
    ingredients: whole.ingredients.map(({ food, grams }) =>
      servable({ food, grams: (grams * servings) / whole.servings }),
    ),
    recipe: { id, servings, minutes, steps },
  };
}
