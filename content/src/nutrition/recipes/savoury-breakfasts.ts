import { recipesFor } from './entry.ts';

export const savouryBreakfasts = recipesFor('breakfast', {
  'scrambled-eggs-on-toast': {
    name: 'Scrambled eggs on toast',
    minutes: 8,
    servings: 1,
    grams: { egg: 150, bread: 70, butter: 4, tomato: 100 },
    steps: [
      'Beat the eggs with a pinch of salt. Stir them in the butter over a low heat until just set.',
      'Pile on to the toasted bread, with the sliced tomato beside.',
    ],
  },
  'spinach-and-feta-omelette': {
    name: 'Spinach and feta omelette',
    minutes: 10,
    servings: 1,
    grams: { egg: 100, eggWhite: 99, spinach: 60, feta: 30, oil: 4, tomato: 100 },
    steps: [
      'Wilt the spinach in the oil, then pour in the beaten eggs and whites.',
      'When nearly set, add the feta and chopped tomato, and fold.',
    ],
  },
  shakshuka: {
    name: 'Shakshuka',
    minutes: 25,
    servings: 1,
    grams: {
      egg: 100,
      tinnedTomatoes: 200,
      pepper: 100,
      onion: 50,
      oil: 6,
      cumin: 2,
      paprika: 2,
      pitta: 64,
    },
    steps: [
      'Soften the sliced onion and pepper in the oil. Add the spices and tomatoes, and simmer for ten minutes.',
      'Crack in the eggs, cover, and cook for five minutes. Scoop up with the pitta.',
    ],
  },
  'avocado-toast-with-poached-eggs': {
    name: 'Avocado toast with poached eggs',
    minutes: 10,
    servings: 1,
    grams: { ryeBread: 64, avocado: 60, egg: 100, lemon: 5, chilli: 1 },
    steps: [
      'Poach the eggs for three minutes in barely simmering water.',
      'Crush the avocado with the lemon juice on the toast. Top with the eggs and chilli.',
    ],
  },
  'smoked-salmon-bagel': {
    name: 'Smoked salmon bagel',
    minutes: 5,
    servings: 1,
    grams: { bagel: 90, smokedSalmon: 75, creamCheese: 25, cucumber: 50, lemon: 5 },
    steps: [
      'Split and toast the bagel, and spread it with the cream cheese.',
      'Fill with the salmon and sliced cucumber, and add lemon juice and black pepper.',
    ],
  },
  'breakfast-burrito': {
    name: 'Breakfast burrito',
    minutes: 12,
    servings: 1,
    grams: { wrap: 60, egg: 100, blackBeans: 80, salsa: 40, cheddar: 15 },
    steps: [
      'Simmer the beans until thick, and scramble the eggs in another pan.',
      'Roll both in the warm tortilla with the salsa and grated cheese.',
    ],
  },
  'ham-and-mushroom-omelette': {
    name: 'Ham and mushroom omelette',
    minutes: 10,
    servings: 1,
    grams: { egg: 150, ham: 50, mushrooms: 100, oil: 4, parsley: 4 },
    steps: [
      'Brown the sliced mushrooms in the oil, then add the torn ham.',
      'Pour in the beaten eggs, cook until just set, and fold with the parsley.',
    ],
  },
  'turkey-and-sweet-potato-hash': {
    name: 'Turkey and sweet potato hash',
    minutes: 25,
    servings: 1,
    grams: { turkeyMince: 120, sweetPotato: 180, pepper: 60, onion: 40, oil: 5, paprika: 2 },
    steps: [
      'Dice the sweet potato small, and fry it in the oil with a lid on for ten minutes.',
      'Add the turkey, onion, pepper and paprika. Fry until the meat is cooked through and the edges crisp.',
    ],
  },
  'bacon-egg-and-tomato-plate': {
    name: 'Bacon, egg and tomato plate',
    minutes: 12,
    servings: 1,
    grams: { bacon: 28, egg: 100, tomato: 120, mushrooms: 80, bread: 35 },
    steps: [
      'Fry the bacon until crisp, then the halved tomato and mushrooms in its fat.',
      'Fry the eggs in the same pan, and serve with the toast.',
    ],
  },
  'tofu-scramble-with-corn-tortillas': {
    name: 'Tofu scramble with corn tortillas',
    minutes: 12,
    servings: 1,
    grams: { tofu: 170, spinach: 50, pepper: 60, oil: 4, cumin: 1, paprika: 1, cornTortilla: 50 },
    steps: [
      'Soften the diced pepper in the oil. Crumble in the tofu with the spices, and fry for five minutes.',
      'Wilt in the spinach, season, and serve in the warm tortillas.',
    ],
  },
  'smoky-tempeh-and-potato-skillet': {
    name: 'Smoky tempeh and potato skillet',
    minutes: 25,
    servings: 1,
    grams: { tempeh: 110, potato: 170, tomato: 100, oil: 4, tamari: 10, paprika: 2 },
    steps: [
      'Dice the potato and boil it for six minutes. Toss the sliced tempeh in the tamari and paprika.',
      'Fry both in the oil until golden, adding the tomato wedges for the last two minutes.',
    ],
  },
  'tomato-and-thyme-beans-on-toast': {
    name: 'Tomato and thyme beans on toast',
    minutes: 12,
    servings: 1,
    grams: { whiteBeans: 180, tinnedTomatoes: 120, garlic: 3, oil: 4, thyme: 1, ryeBread: 64 },
    steps: [
      'Sizzle the garlic and thyme in the oil. Add the tomatoes and beans, and simmer for eight minutes.',
      'Season well and spoon over the toast.',
    ],
  },
  'black-bean-breakfast-tacos': {
    name: 'Black bean breakfast tacos',
    minutes: 10,
    servings: 1,
    grams: {
      blackBeans: 220,
      cornTortilla: 50,
      avocado: 35,
      salsa: 50,
      cumin: 1,
      pumpkinSeeds: 10,
    },
    steps: [
      'Simmer the beans with the cumin, crushing some, until thick.',
      'Fill the warm tortillas with the beans, avocado, salsa and seeds.',
    ],
  },
  'lentil-and-mushroom-skillet': {
    name: 'Lentil and mushroom skillet',
    minutes: 12,
    servings: 1,
    grams: {
      cookedLentils: 220,
      mushrooms: 150,
      spinach: 60,
      garlic: 3,
      oil: 4,
      hemp: 12,
      balsamic: 8,
    },
    steps: [
      'Brown the mushrooms in the oil, then add the garlic and lentils.',
      'Wilt in the spinach, splash with the vinegar, and scatter with the hemp seeds.',
    ],
  },
  'sardines-on-rye': {
    name: 'Sardines on rye',
    minutes: 5,
    servings: 1,
    grams: { sardines: 90, ryeBread: 64, tomato: 100, lemon: 8, parsley: 4 },
    steps: [
      'Toast the bread and cover it with sliced tomato.',
      'Crush the sardines on top, and finish with the lemon juice and parsley.',
    ],
  },
});
