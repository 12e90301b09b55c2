import type { Food } from '@coached/domain/nutrition/food';

/** A row of the food table under a plain name. Without `contains`, it holds nothing that anyone avoids. */
export type FoodEntry = Pick<Food, 'id' | 'name' | 'portion'> & Partial<Pick<Food, 'contains'>>;
