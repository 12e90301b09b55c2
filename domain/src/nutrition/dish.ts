import { sumBy, uniq } from 'es-toolkit';
import {
  decimal,
  type Infer,
  integer,
  list,
  record,
  requiredText,
  rowId,
} from '../contract/fields.ts';
import { excerpt } from '../strings/excerpt.ts';
import { foodName, type Ingredient, ingredients, type Trait } from './food.ts';
import { macros, type Macros, macrosFrom } from './macros.ts';

export const method = { minutes: integer(1, 1440), steps: list(requiredText(1000), 40) };

/** One helping of something: a recipe, a list of foods, or just a name with its numbers. */
export const dish = record({
  name: foodName,
  /** In the amounts of this helping. */
  ingredients,
  recipe: record({ id: rowId, servings: decimal(0.25, 10), ...method }).optional(),
  /** Only for a dish with no ingredients to compute them from. */
  typed: macros.optional(),
});

export type Dish = Infer<typeof dish>;

export function macrosOf({
  ingredients: parts,
  typed,
}: Pick<Dish, 'ingredients' | 'typed'>): Macros {
  if (typed && parts.length === 0) return typed;
  return macrosFrom((field) => sumBy(parts, ({ food, grams }) => (food[field] * grams) / 100));
}

export interface Contents {
  traits: Trait[];
  /** False if it may hold more, because some food in it does not say. */
  isKnown: boolean;
}

export function contentsOf(parts: readonly Ingredient[]): Contents {
  return {
    traits: uniq(parts.flatMap(({ food }) => food.contains ?? [])),
    isKnown: parts.length > 0 && parts.every(({ food }) => food.contains !== null),
  };
}

const NAMED_FOODS = 3;

/** A list of foods, named after its first few unless it is given a name. */
export function dishOfFoods(parts: Ingredient[], name = ''): Dish {
  const names = parts.map(({ food }) =>
    parts.length > 1 ? excerpt(food.name.replace(/,.*/, ''), 60) : food.name,
  );
  return { name: name.trim() || names.slice(0, NAMED_FOODS).join(', '), ingredients: parts };
}
