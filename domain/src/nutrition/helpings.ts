import { minBy, sortBy } from 'es-toolkit';
import { type Dish, macrosOf } from './dish.ts';
import { KCAL_PER_GRAM, type Macros } from './macros.ts';
import { type Needs, suitable } from './needs.ts';
import type { Meal } from './plan.ts';
import { helpingOf, HELPINGS, type Recipe } from './recipe.ts';
import { courseOf } from './slots.ts';

export interface Helping extends Macros {
  recipeId: string;
  dish: Dish;
}

export function helpingsOf(recipe: Recipe): Helping[] {
  return HELPINGS.map((servings) => {
    const dish = helpingOf(recipe, servings);
    return { recipeId: recipe.id, dish, ...macrosOf(dish) };
  });
}

/** In kilocalories, with protein counted twice over. */
function gap(a: Macros, b: Macros): number {
  return Math.abs(a.kcal - b.kcal) + 2 * KCAL_PER_GRAM.proteinG * Math.abs(a.proteinG - b.proteinG);
}

/** Other dishes for a meal that meet all of these needs, sized to match it, the most alike first. */
export function swapsFor(
  { slot, dish }: Pick<Meal, 'slot' | 'dish'>,
  recipes: readonly Recipe[],
  allNeeds: readonly Needs[],
): Dish[] {
  const wanted = macrosOf(dish);
  const others = recipes.filter(
    ({ id, course }) => course === courseOf(slot) && id !== dish.recipe?.id,
  );
  const closest = allNeeds
    .reduce((left, needs) => suitable(left, needs), others)
    .flatMap((recipe) => minBy(helpingsOf(recipe), (helping) => gap(helping, wanted)) ?? []);
  return sortBy(closest, [(helping) => gap(helping, wanted)]).map((helping) => helping.dish);
}
