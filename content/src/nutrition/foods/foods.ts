import { AISLES, type Food } from '@coached/domain/nutrition/food';
import { createFoodSearch } from '@coached/domain/nutrition/food-search';
import { cupboard } from './cupboard.ts';
import { dairy } from './dairy.ts';
import type { FoodEntry } from './entry.ts';
import { fruit } from './fruit.ts';
import { grains } from './grains.ts';
import { nuts } from './nuts.ts';
import { other } from './other.ts';
import { protein } from './protein.ts';
import { tins } from './tins.ts';
import { usdaFoods } from './usda.ts';
import { vegetables } from './vegetables.ts';

const byAisle = { fruit, vegetables, protein, dairy, grains, tins, nuts, cupboard, other };

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
export type FoodKey = KeysOf<(typeof byAisle)[keyof typeof byAisle]>;

const everyday = new Map(
  AISLES.flatMap((aisle) =>
    Object.entries<FoodEntry>(byAisle[aisle]).map(([key, entry]): [string, Food] => {
      const row = usdaFoods.get(entry.id);
      if (!row) throw new Error(`The food table has no ${entry.id}`);
      return [key, { ...row, aisle, contains: [], ...entry }];
    }),
  ),
);

export function everydayFood(key: string): Food {
  const food = everyday.get(key);
  if (!food) throw new Error(`There is no everyday food called ${key}`);
  return food;
}

/** The whole table, with the everyday foods under their plain names. */
export const foods = [
  ...new Map([
    ...usdaFoods,
    ...[...everyday.values()].map((food) => [food.id, food] as const),
  ]).values(),
];

/** An everyday food is still found by the name that the table gives it. */
export function createTableSearch(): ReturnType<typeof createFoodSearch> {
  return createFoodSearch(foods, ({ id, aisle }) => (aisle ? usdaFoods.get(id)?.name : undefined));
}
