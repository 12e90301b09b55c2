import { intersection, isSubset, lowerCase, memoize } from 'es-toolkit';
import { choice, type Infer, integer, list, record, text } from '../contract/fields.ts';
import { contentsOf, type Dish } from './dish.ts';
import { foodWords } from './food-search.ts';
import { ALLERGENS, type Trait } from './food.ts';

/** Each allows less than the one before. */
export const DIETS = ['omnivore', 'pescatarian', 'vegetarian', 'vegan'] as const;
type Diet = (typeof DIETS)[number];

const RULED_OUT: Record<Diet, Trait[]> = {
  omnivore: [],
  pescatarian: ['meat'],
  vegetarian: ['meat', 'fish', 'shellfish', 'rennet'],
  vegan: ['meat', 'fish', 'shellfish', 'rennet', 'milk', 'egg', 'honey'],
};

export const MEALS_PER_DAY = [2, 3, 4, 5, 6];

export const needsFields = {
  diet: choice(DIETS),
  allergies: list(choice(ALLERGENS), ALLERGENS.length),
  /** As typed: foods separated by commas. */
  dislikes: text(1000),
  mealsPerDay: integer(2, 6),
};

export type Needs = Infer<ReturnType<typeof record<typeof needsFields>>>;

export const USUAL_NEEDS: Needs = { diet: 'omnivore', allergies: [], dislikes: '', mealsPerDay: 4 };

type Edible = Pick<Dish, 'name' | 'ingredients'>;

/** A food whose contents are unknown is never taken to be free of anything. */
function isFreeOf(avoided: readonly Trait[], { ingredients }: Edible): boolean {
  const { traits, isKnown } = contentsOf(ingredients);
  return avoided.length === 0 || (isKnown && intersection(traits, avoided).length === 0);
}

export function strictestDiet(edible: Edible): Diet {
  return DIETS.findLast((diet) => isFreeOf(RULED_OUT[diet], edible)) ?? 'omnivore';
}

export const RESTRICTIONS = ['diet', 'allergies', 'dislikes'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

/** For each of a person's restrictions, the test of whether something passes it. */
export function testsFor(needs: Needs): Record<Restriction, (edible: Edible) => boolean> {
  const disliked = needs.dislikes
    .split(/[,;/&\n]|\band\b|\bor\b/i)
    .map(foodWords)
    .filter((words) => words.length > 0);
  const isDisliked = memoize((name: string) =>
    disliked.some((words) => isSubset(foodWords(name), words)),
  );
  return {
    diet: (edible) => isFreeOf(RULED_OUT[needs.diet], edible),
    allergies: (edible) => isFreeOf(needs.allergies, edible),
    // Traits count as names, so that "fish" rules out cod.
    dislikes: ({ name, ingredients }) =>
      ![
        name,
        ...ingredients.map(({ food }) => food.name),
        ...contentsOf(ingredients).traits.map(lowerCase),
      ].some((each) => isDisliked(each)),
  };
}

export function suitable<Each extends Edible>(edibles: readonly Each[], needs: Needs): Each[] {
  const tests = Object.values(testsFor(needs));
  return edibles.filter(
    (edible) => edible.ingredients.length > 0 && tests.every((passes) => passes(edible)),
  );
}
