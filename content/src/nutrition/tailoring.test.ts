import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contentsOf, macrosOf } from '@coached/domain/nutrition/dish';
import { ALLERGENS } from '@coached/domain/nutrition/food';
import { swapsFor } from '@coached/domain/nutrition/helpings';
import { sumMacros } from '@coached/domain/nutrition/macros';
import { DIETS, strictestDiet, USUAL_NEEDS } from '@coached/domain/nutrition/needs';
import type { Brief, Meal } from '@coached/domain/nutrition/plan';
import { MAX_TIMES_A_WEEK, tailorWeek } from '@coached/domain/nutrition/tailor';
import { splitEnergy } from '@coached/domain/nutrition/targets';
import * as fc from 'fast-check';
import { usdaFoods } from './foods/usda.ts';
import { recipes } from './recipes/recipes.ts';

const USUAL: Brief = {
  ...USUAL_NEEDS,
  targets: splitEnergy(2200, 120),
  restTargets: null,
  trainingDays: [],
};
const whims = await fc.sample(fc.noBias(fc.nat(999)), { seed: 1, numRuns: 1009 });

function tailor(changes: Partial<Brief>, from = recipes) {
  let draws = 0;
  return tailorWeek(
    from,
    { ...USUAL, ...changes },
    () => whims[(draws += 1) % whims.length] / 1000,
  );
}

function briefs(maxAllergens: number) {
  const demands = fc.record({
    kcal: fc.integer({ min: 1400, max: 4000 }),
    proteinPercent: fc.integer({ min: 15, max: 30 }),
    diet: fc.constantFrom(...DIETS),
    allergies: fc.subarray([...ALLERGENS], { maxLength: maxAllergens }),
    mealsPerDay: fc.integer({ min: 3, max: 6 }),
  });
  return fc.noBias(demands).map(({ kcal, proteinPercent, ...needs }) => ({
    ...USUAL,
    ...needs,
    targets: splitEnergy(kcal, Math.round((kcal * proteinPercent) / 400)),
  }));
}

const daysOf = (meals: Meal[]) => [...Map.groupBy(meals, ({ weekday }) => weekday).values()];
const totalOf = (meals: Meal[]) => sumMacros(meals.map(({ dish }) => macrosOf(dish)));
const mostRepeats = (meals: Meal[]) =>
  Math.max(
    ...[...Map.groupBy(meals, ({ dish }) => dish.name).values()].map(({ length }) => length),
  );

test('with up to two allergens, at least 95 % of weeks meet every demand', async (context) => {
  const numRuns = Number(process.env.TAILORING_CASES ?? 300);
  let met = 0;
  await fc.assert(
    fc.property(briefs(2), (brief) => {
      const { meals, unmet } = tailor(brief);
      if (unmet) return;
      met += 1;
      assert.equal(meals.length, 7 * brief.mealsPerDay);
      assert.ok(mostRepeats(meals) <= MAX_TIMES_A_WEEK);
      for (const day of daysOf(meals)) {
        assert.ok(Math.abs(totalOf(day).kcal / brief.targets.kcal - 1) <= 0.05);
        assert.ok(Math.abs(totalOf(day).proteinG / brief.targets.proteinG - 1) <= 0.1);
        assert.equal(mostRepeats(day), 1);
      }
    }),
    { seed: 1, numRuns },
  );
  context.diagnostic(`${met} of ${numRuns} met`);
  assert.ok(met >= 0.95 * numRuns, `${met} of ${numRuns} met`);
});

test('no draft or swap ever breaks a diet or holds an allergen, however many there are', async () => {
  await fc.assert(
    fc.property(briefs(ALLERGENS.length), (brief) => {
      const { meals } = tailor(brief);
      const swaps = meals
        .slice(0, brief.mealsPerDay)
        .flatMap((meal) => swapsFor(meal, recipes, [brief]));
      for (const dish of [...meals.map((meal) => meal.dish), ...swaps]) {
        assert.deepEqual(
          brief.allergies.filter((allergen) =>
            contentsOf(dish.ingredients).traits.includes(allergen),
          ),
          [],
        );
        assert.ok(DIETS.indexOf(strictestDiet(dish)) >= DIETS.indexOf(brief.diet));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('an ordinary week repeats little, and serves whole eggs and slices', () => {
  const { meals } = tailor({});
  assert.ok(new Set(meals.map(({ dish }) => dish.name)).size >= 26);
  const counted = meals
    .flatMap(({ dish }) => dish.ingredients)
    .filter(({ food }) => food.portion?.whole);
  assert.deepEqual(
    new Set(counted.map(({ food, grams }) => grams % (food.portion?.grams ?? 0))),
    new Set([0]),
  );
});

test('rest days are fitted to their own targets', () => {
  const { meals } = tailor({
    targets: splitEnergy(3000, 150),
    restTargets: splitEnergy(2000, 130),
    trainingDays: [1, 4],
  });
  assert.deepEqual(
    daysOf(meals).map((day) => Math.round(totalOf(day).kcal / 1000)),
    [3, 2, 2, 3, 2, 2, 2],
  );
});

test('dislikes are read as people write them', () => {
  const { meals } = tailor({ dislikes: 'Mushroom; TOMATOES and zucchini, fish' });
  const names = meals.flatMap(({ dish }) => dish.ingredients.map(({ food }) => food.name));
  assert.equal(meals.length, 28);
  assert.doesNotMatch(names.join(), /mushroom|tomato|courgette|salmon|tuna|\bcod/i);
});

test('a demand that cannot be met is named', () => {
  assert.equal(
    tailor({ diet: 'vegan', allergies: ['soy'], targets: splitEnergy(1600, 170) }).unmet?.key,
    'nutrition.unmet.proteinG.tooHigh',
  );
  assert.equal(
    tailor({ mealsPerDay: 2, targets: splitEnergy(6000, 250) }).unmet?.key,
    'nutrition.unmet.kcal.tooHigh',
  );
  const eggBreakfasts = recipes.filter(
    ({ course, name }) => course !== 'breakfast' || /omelette/.test(name),
  );
  assert.equal(
    tailor({ allergies: ['egg'] }, eggBreakfasts).unmet?.key,
    'nutrition.unmet.allergies',
  );
  assert.equal(tailor({ dislikes: 'eggs' }, eggBreakfasts).unmet?.key, 'nutrition.unmet.dislikes');
});

test('a recipe with a food of unknown contents is never offered to someone with an allergy', () => {
  const mystery = {
    ...recipes[0],
    id: 'mystery',
    ingredients: [{ food: [...usdaFoods.values()][0], grams: 100 }],
  };
  const [meal] = tailor({}).meals;
  assert.equal(swapsFor(meal, [mystery], [USUAL_NEEDS]).length, 1);
  assert.deepEqual(
    swapsFor(meal, [mystery], [USUAL_NEEDS, { ...USUAL_NEEDS, allergies: ['peanut'] }]),
    [],
  );
});
