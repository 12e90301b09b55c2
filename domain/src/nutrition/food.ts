import {
  choice,
  decimal,
  flag,
  type Infer,
  list,
  record,
  requiredText,
  rowId,
} from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';

export const ALLERGENS = [
  'milk',
  'egg',
  'gluten',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'fish',
  'shellfish',
  'celery',
  'mustard',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** All that allergies and diets rule out. */
export const TRAITS = [...ALLERGENS, 'meat', 'rennet', 'honey'] as const;
export type Trait = (typeof TRAITS)[number];

/** In the order of a walk through a shop. */
export const AISLES = [
  'fruit',
  'vegetables',
  'protein',
  'dairy',
  'grains',
  'tins',
  'nuts',
  'cupboard',
  'other',
] as const;

export const AMOUNT: Quantity = { dimension: 'grams', min: 0.1, max: 10_000 };

export const foodName = requiredText(200);

export const per100Grams = {
  kcal: decimal(0, 910),
  proteinG: decimal(0, 100),
  carbsG: decimal(0, 100),
  fatG: decimal(0, 100),
};

/** Null where nobody has said. */
export const contains = list(choice(TRAITS), TRAITS.length).nullable();

const food = record({
  id: rowId,
  name: foodName,
  ...per100Grams,
  /** A `whole` portion, such as an egg, is never split when a recipe is scaled. */
  portion: record({
    label: requiredText(200),
    grams: quantitySchema(AMOUNT),
    whole: flag.optional(),
  }).nullable(),
  /** Everyday foods and users' own have one. The rest of the food table does not. */
  aisle: choice(AISLES).nullable(),
  contains,
});

/** It holds a copy of its food, so it outlives any edit of that. */
const ingredient = record({ food, grams: quantitySchema(AMOUNT) });

export const ingredients = list(ingredient, 60);

export type Food = Infer<typeof food>;
export type Ingredient = Infer<typeof ingredient>;

export function portionGrams({ portion }: Food): number {
  return portion?.grams ?? 100;
}

/** Adds so many portions of a food to a list, in which each food stands once. */
export function withPortions(
  parts: readonly Ingredient[],
  added: Food,
  portions: number,
): Ingredient[] {
  const before = parts.find((part) => part.food.id === added.id);
  const after = { food: added, grams: (before?.grams || 0) + portions * portionGrams(added) };
  return before ? parts.map((part) => (part === before ? after : part)) : [...parts, after];
}

/** Users' own foods. */
export const foods = defineEntity({
  schema: food,
  scopes: ['account'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: [], delete: true },
});
