import { recipesFor } from './entry.ts';

export const sweetBreakfasts = recipesFor('breakfast', {
  'blueberry-overnight-oats': {
    name: 'Blueberry overnight oats',
    minutes: 5,
    servings: 1,
    grams: { oats: 50, milk: 120, greekYoghurt: 120, chia: 10, blueberries: 80, honey: 7 },
    steps: [
      'Stir the oats, milk, yoghurt and chia together in a jar.',
      'Chill overnight, then top with the blueberries and honey.',
    ],
  },
  'peanut-butter-and-banana-porridge': {
    name: 'Peanut butter and banana porridge',
    minutes: 8,
    servings: 1,
    grams: { oats: 50, soyMilk: 250, banana: 100, peanutButter: 15, cinnamon: 1 },
    steps: [
      'Simmer the oats in the soy milk for five minutes, stirring.',
      'Mash in half of the banana. Top with the rest, the peanut butter and the cinnamon.',
    ],
  },
  'apple-and-walnut-porridge': {
    name: 'Apple and walnut porridge',
    minutes: 10,
    servings: 1,
    grams: { oats: 50, milk: 250, apple: 120, walnuts: 12, cinnamon: 1 },
    steps: [
      'Grate the apple into a pan with the oats, milk and cinnamon.',
      'Simmer for six minutes until thick, and crumble the walnuts over.',
    ],
  },
  'chocolate-and-raspberry-protein-oats': {
    name: 'Chocolate and raspberry protein oats',
    minutes: 8,
    servings: 1,
    grams: { oats: 50, soyMilk: 200, soyProtein: 20, cocoa: 6, raspberries: 80, maple: 12 },
    steps: [
      'Simmer the oats with the soy milk, cocoa and a splash of water for five minutes.',
      'Off the heat, beat in the protein powder and syrup. Top with the raspberries.',
    ],
  },
  'pear-and-almond-bircher': {
    name: 'Pear and almond bircher',
    minutes: 5,
    servings: 1,
    grams: { oats: 45, almondMilk: 150, pear: 150, almonds: 15, raisins: 15, flax: 8 },
    steps: [
      'Grate the pear and mix it with the oats, almond milk, raisins and flaxseed.',
      'Chill overnight. Chop the almonds and scatter them on top.',
    ],
  },
  'strawberry-granola-pot': {
    name: 'Strawberry granola pot',
    minutes: 3,
    servings: 1,
    grams: { greekYoghurt: 250, granola: 40, strawberries: 120, honey: 7 },
    steps: [
      'Slice the strawberries and toss them with the honey.',
      'Layer with the yoghurt, and add the granola just before eating.',
    ],
  },
  'peach-and-pumpkin-seed-yoghurt-bowl': {
    name: 'Peach and pumpkin seed yoghurt bowl',
    minutes: 4,
    servings: 1,
    grams: { wholeGreekYoghurt: 220, peach: 150, pumpkinSeeds: 15, honey: 7 },
    steps: [
      'Toast the seeds in a dry pan until they pop.',
      'Slice the peach over the yoghurt, and finish with the seeds and honey.',
    ],
  },
  'banana-oat-pancakes': {
    name: 'Banana oat pancakes',
    minutes: 15,
    servings: 1,
    grams: { oats: 45, egg: 100, banana: 100, bakingPowder: 3, rapeseedOil: 3, blueberries: 50 },
    steps: [
      'Blend the oats, eggs, banana and baking powder, and rest the batter for five minutes.',
      'Fry small ladlefuls in the oil for two minutes a side. Serve with the blueberries.',
    ],
  },
  'cottage-cheese-pancakes': {
    name: 'Cottage cheese pancakes',
    minutes: 15,
    servings: 1,
    grams: {
      cottageCheese: 120,
      egg: 50,
      eggWhite: 33,
      oats: 40,
      bakingPowder: 3,
      butter: 4,
      strawberries: 100,
    },
    steps: [
      'Blend everything but the butter and strawberries until smooth.',
      'Fry spoonfuls in the butter over a medium heat, turning when bubbles show. Top with the strawberries.',
    ],
  },
  'cinnamon-french-toast': {
    name: 'Cinnamon French toast',
    minutes: 12,
    servings: 1,
    grams: { bread: 70, egg: 100, milk: 50, cinnamon: 1, butter: 4, raspberries: 80, maple: 10 },
    steps: [
      'Beat the eggs with the milk and cinnamon, and soak the bread in it.',
      'Fry in the butter for three minutes a side. Serve with the raspberries and syrup.',
    ],
  },
  'mango-and-coconut-chia-pudding': {
    name: 'Mango and coconut chia pudding',
    minutes: 5,
    servings: 1,
    grams: { chia: 30, coconutMilk: 50, mango: 150, hemp: 15, lime: 5 },
    steps: [
      'Whisk the chia with the coconut milk and twice as much water. Chill overnight.',
      'Top with the diced mango, hemp seeds and lime juice.',
    ],
  },
  'warm-quinoa-with-berries-and-hemp': {
    name: 'Warm quinoa with berries and hemp',
    minutes: 20,
    servings: 1,
    grams: { quinoa: 55, hemp: 20, blueberries: 80, banana: 60, cinnamon: 1 },
    steps: [
      'Rinse the quinoa and simmer it with the cinnamon in three times its volume of water for 15 minutes.',
      'Mash in the banana and hemp seeds, and top with the blueberries.',
    ],
  },
  'green-breakfast-smoothie': {
    name: 'Green breakfast smoothie',
    minutes: 4,
    servings: 1,
    grams: { soyMilk: 300, banana: 118, spinach: 40, soyProtein: 25, mango: 80, flax: 8 },
    steps: [
      'Put the soy milk in the blender first, then everything else.',
      'Blend for a full minute, thinning with water if needed.',
    ],
  },
  'ricotta-and-honey-toast-with-pear': {
    name: 'Ricotta and honey toast with pear',
    minutes: 5,
    servings: 1,
    grams: { ryeBread: 64, ricotta: 100, pear: 120, honey: 7 },
    steps: [
      'Toast the bread and spread it thickly with the ricotta.',
      'Fan the sliced pear on top and drizzle with the honey.',
    ],
  },
  'pineapple-cottage-cheese-bowl': {
    name: 'Pineapple cottage cheese bowl',
    minutes: 3,
    servings: 1,
    grams: { cottageCheese: 250, pineapple: 150, kiwi: 69, sunflowerSeeds: 12 },
    steps: [
      'Dice the pineapple and kiwi.',
      'Spoon them over the cottage cheese and add the seeds.',
    ],
  },
});
