import { recipesFor } from './entry.ts';

export const vegetarian = recipesFor('main', {
  'potato-and-pea-frittata': {
    name: 'Potato and pea frittata',
    minutes: 30,
    servings: 2,
    grams: { egg: 300, potato: 440, peas: 140, feta: 50, springOnion: 40, oil: 12 },
    steps: [
      'Boil the sliced potato for eight minutes, then fry it in the oil with the onion and peas.',
      'Pour in the beaten eggs and add the feta. Cook for five minutes, then grill until set.',
    ],
  },
  'spinach-and-ricotta-pasta-bake': {
    name: 'Spinach and ricotta pasta bake',
    minutes: 40,
    servings: 2,
    grams: {
      pasta: 150,
      ricotta: 180,
      spinach: 200,
      tinnedTomatoes: 400,
      mozzarella: 60,
      garlic: 6,
    },
    steps: [
      'Boil the pasta for two minutes less than usual, wilting the spinach in with it.',
      'Mix with the tomatoes and garlic. Dot with both cheeses and bake at 200 °C for 20 minutes.',
    ],
  },
  'greek-salad-with-chickpeas': {
    name: 'Greek salad with chickpeas',
    minutes: 10,
    servings: 2,
    grams: {
      chickpeas: 360,
      feta: 110,
      tomato: 300,
      cucumber: 240,
      olives: 40,
      onion: 50,
      oil: 16,
      oregano: 2,
    },
    steps: [
      'Cut the vegetables into chunks and toss them with the chickpeas and olives.',
      'Top with the feta, oil and oregano.',
    ],
  },
  'egg-fried-rice-with-edamame': {
    name: 'Egg fried rice with edamame',
    minutes: 20,
    servings: 2,
    grams: {
      rice: 130,
      egg: 200,
      edamame: 180,
      carrot: 100,
      springOnion: 40,
      tamari: 30,
      sesameOil: 12,
    },
    steps: [
      'Boil the rice, drain it and let it steam dry.',
      'Stir-fry the diced carrot and edamame in the oil, and scramble in the eggs.',
      'Add the rice, tamari and onion, and fry for three minutes.',
    ],
  },
  'jacket-potato-with-beans-and-cottage-cheese': {
    name: 'Jacket potato with beans and cottage cheese',
    minutes: 60,
    servings: 2,
    grams: { potato: 560, bakedBeans: 300, cottageCheese: 340, springOnion: 30 },
    steps: [
      'Prick the potato and bake it at 200 °C for 55 minutes.',
      'Split it, and fill with the hot beans, cottage cheese and sliced onion.',
    ],
  },
  'pitta-pizzas': {
    name: 'Pitta pizzas',
    minutes: 15,
    servings: 2,
    grams: {
      pitta: 256,
      mozzarella: 130,
      tomatoPuree: 60,
      mushrooms: 120,
      pepper: 100,
      oregano: 2,
    },
    steps: [
      'Loosen the purée with a little water and the oregano, and spread it on the pittas.',
      'Top with the sliced vegetables and cheese. Bake at 220 °C for eight minutes.',
    ],
  },
  'black-bean-quesadilla': {
    name: 'Black bean quesadilla',
    minutes: 15,
    servings: 2,
    grams: { wrap: 120, blackBeans: 340, cheddar: 80, sweetcorn: 80, salsa: 80, greekYoghurt: 100 },
    steps: [
      'Simmer the beans and sweetcorn until thick. Fold them in the tortilla with the cheese.',
      'Toast in a dry pan for three minutes a side. Serve with the salsa and yoghurt.',
    ],
  },
  'beetroot-lentil-and-feta-salad': {
    name: 'Beetroot, lentil and feta salad',
    minutes: 8,
    servings: 2,
    grams: {
      cookedLentils: 440,
      beetroot: 240,
      feta: 90,
      walnuts: 24,
      rocket: 60,
      balsamic: 24,
      oil: 8,
    },
    steps: [
      'Dress the lentils with the vinegar and oil.',
      'Fold in the beetroot wedges and rocket, and crumble the feta and walnuts over.',
    ],
  },
  'red-pepper-and-cottage-cheese-pasta': {
    name: 'Red pepper and cottage cheese pasta',
    minutes: 25,
    servings: 2,
    grams: { wholewheatPasta: 160, cottageCheese: 360, pepper: 300, garlic: 6, oil: 12, basil: 8 },
    steps: [
      'Fry the sliced pepper and garlic in the oil until very soft, while the pasta boils.',
      'Blend them with the cottage cheese, and toss with the hot pasta and basil off the heat.',
    ],
  },
  'mushroom-and-pea-risotto': {
    name: 'Mushroom and pea risotto',
    minutes: 35,
    servings: 2,
    grams: { rice: 160, mushrooms: 300, peas: 140, onion: 80, stock: 800, cheddar: 50, butter: 16 },
    steps: [
      'Soften the onion and mushrooms in the butter, then stir in the rice.',
      'Add the hot stock a ladle at a time for 18 minutes. Beat in the peas and cheese.',
    ],
  },
});
