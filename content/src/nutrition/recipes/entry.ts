import type { Recipe } from '@coached/domain/nutrition/recipe';
import { everydayFood, type FoodKey } from '../foods/foods.ts';

interface RecipeEntry extends Pick<Recipe, 'name' | 'minutes' | 'servings' | 'steps'> {
  /** For all its servings, weighed in the state that the food's name gives. */
  grams: Partial<Record<FoodKey, number>>;
}

export function recipesFor(
  course: Recipe['course'],
  entries: Record<string, RecipeEntry>,
): Recipe[] {
  return Object.entries(entries).map(([id, { grams: amounts, ...entry }]) => ({
    id,
    course,
    ...entry,
    ingredients: Object.entries(amounts).map(([key, grams]) => ({
      food: everydayFood(key),
      grams,
    })),
  }));
}
