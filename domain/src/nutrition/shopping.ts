import { sortBy } from 'es-toolkit';
import type { Dish } from './dish.ts';
import { AISLES, type Ingredient } from './food.ts';

export interface ShoppingAisle {
  aisle: (typeof AISLES)[number];
  items: Ingredient[];
}

/** Sums by food, so that a raw weight is never added to a cooked one. */
export function shoppingList(dishes: readonly Dish[]): ShoppingAisle[] {
  const totals = new Map<string, Ingredient>();
  for (const { food, grams } of dishes.flatMap(({ ingredients }) => ingredients)) {
    totals.set(food.id, { food, grams: grams + (totals.get(food.id)?.grams ?? 0) });
  }
  const items = sortBy([...totals.values()], [({ food }) => food.name]);
  return AISLES.map((aisle) => ({
    aisle,
    items: items.filter(({ food }) => (food.aisle ?? 'other') === aisle),
  })).filter((each) => each.items.length > 0);
}
