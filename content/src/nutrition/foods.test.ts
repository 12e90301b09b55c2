import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faultIn } from '@coached/domain/contract/validate';
import { contentsOf, macrosOf } from '@coached/domain/nutrition/dish';
import { strictestDiet } from '@coached/domain/nutrition/needs';
import { helpingOf } from '@coached/domain/nutrition/recipe';
import { shoppingList } from '@coached/domain/nutrition/shopping';
import { entityOf } from '@coached/domain/sync/entities';
import { createTableSearch, everydayFood, foods } from './foods/foods.ts';
import { recipes } from './recipes/recipes.ts';

const search = createTableSearch();

test('the everyday food is in the top three, under a plain name and with a natural portion', () => {
  const expected = {
    egg: 'Egg: 1 large',
    banana: 'Banana: 1 medium',
    rice: 'Rice, cooked: 1 cup',
    'chicken breast': 'Chicken breast, cooked: 1 breast',
    oats: 'Oats, dry: ½ cup',
    'greek yoghurt': 'Greek yoghurt, fat-free: 1 pot',
    milk: 'Milk, semi-skimmed: 1 glass',
  };
  for (const [query, food] of Object.entries(expected)) {
    const found = search(query, 3).map(({ name, portion }) => `${name}: ${portion?.label}`);
    assert.ok(found.includes(food), `${query} found ${found.join('; ')}`);
  }
});

test('half a word that looks like a plural still finds it', () => {
  assert.match(search('mayan harves', 1)[0]?.name ?? '', /Mayan Harvest/);
});

test('typos, plurals, word order, half a word and either spelling all find it', () => {
  const queries = [
    'bananna',
    'EGGS',
    'breast chiken',
    'brocc',
    'yogurt greek',
    'zucchini',
    'raw strawberry',
    'venison',
  ];
  const firsts = queries.map((query) => search(query, 1)[0]?.name.replace(/,.*/, ''));
  assert.deepEqual(firsts.slice(0, -1), [
    'Banana',
    'Egg',
    'Chicken breast',
    'Broccoli',
    'Greek yoghurt',
    'Courgette',
    'Strawberries',
  ]);
  assert.notEqual(firsts.at(-1), undefined);
  assert.deepEqual(search(' ,', 3), []);
});

test('every food and recipe is valid, and every serving is a believable size', () => {
  assert.equal(foods.length, 8789);
  for (const food of foods)
    assert.equal(faultIn(entityOf('foods').schema, food), undefined, food.id);
  assert.ok(new Set(recipes.map(({ id }) => id)).size >= 120);
  const sizes = { breakfast: [280, 560], main: [420, 760], snack: [130, 280] };
  for (const recipe of recipes) {
    assert.equal(faultIn(entityOf('recipes').schema, recipe), undefined, recipe.id);
    const { kcal } = macrosOf(helpingOf(recipe, 1));
    assert.ok(
      kcal >= sizes[recipe.course][0] && kcal <= sizes[recipe.course][1],
      `${recipe.id} has ${kcal} kcal`,
    );
  }
});

const dishOf = (grams: Record<string, number>) => ({
  name: 'Dish',
  ingredients: Object.entries(grams).map(([key, amount]) => ({
    food: everydayFood(key),
    grams: amount,
  })),
});

test('macros, diet and allergens follow from the ingredients', () => {
  const dish = dishOf({ egg: 100, banana: 200 });
  assert.deepEqual([macrosOf(dish).kcal, macrosOf(dish).proteinG.toFixed(2)], [321, '14.74']);
  assert.deepEqual(
    [strictestDiet(dish), contentsOf(dish.ingredients).traits],
    ['vegetarian', ['egg']],
  );
  assert.deepEqual(
    [{ tofu: 1 }, { honey: 1 }, { parmesan: 1 }, { ham: 1 }].map(dishOf).map(strictestDiet),
    ['vegan', 'vegetarian', 'pescatarian', 'omnivore'],
  );
});

test('the shopping list sums each food, groups by aisle, and keeps dry and cooked weights apart', () => {
  const aisles = shoppingList([
    dishOf({ rice: 70, banana: 100 }),
    dishOf({ rice: 60, cookedRice: 150 }),
  ]);
  assert.deepEqual(
    aisles.map(({ aisle, items }) => [
      aisle,
      ...items.map(({ food, grams }) => `${food.name} ${grams}`),
    ]),
    [
      ['fruit', 'Banana 100'],
      ['grains', 'Rice, cooked 150', 'Rice, dry 130'],
    ],
  );
});
