import type { FoodEntry } from './entry.ts';

export const nuts = {
  almonds: {
    id: '12061',
    name: 'Almonds',
    portion: { label: '1 handful', grams: 28 },
    contains: ['treeNut'],
  },
  walnuts: {
    id: '12155',
    name: 'Walnuts',
    portion: { label: '1 handful', grams: 28 },
    contains: ['treeNut'],
  },
  cashews: {
    id: '12087',
    name: 'Cashews',
    portion: { label: '1 handful', grams: 28 },
    contains: ['treeNut'],
  },
  peanuts: {
    id: '16090',
    name: 'Peanuts',
    portion: { label: '1 handful', grams: 28 },
    contains: ['peanut'],
  },
  peanutButter: {
    id: '16098',
    name: 'Peanut butter',
    portion: { label: '1 tbsp', grams: 16 },
    contains: ['peanut'],
  },
  almondButter: {
    id: '12195',
    name: 'Almond butter',
    portion: { label: '1 tbsp', grams: 16 },
    contains: ['treeNut'],
  },
  pumpkinSeeds: { id: '12014', name: 'Pumpkin seeds', portion: { label: '1 tbsp', grams: 10 } },
  sunflowerSeeds: { id: '12036', name: 'Sunflower seeds', portion: { label: '1 tbsp', grams: 10 } },
  chia: { id: '12006', name: 'Chia seeds', portion: { label: '1 tbsp', grams: 12 } },
  hemp: { id: '12012', name: 'Hemp seeds', portion: { label: '1 tbsp', grams: 10 } },
  flax: { id: '12220', name: 'Flaxseed', portion: { label: '1 tbsp', grams: 10 } },
  sesame: {
    id: '12023',
    name: 'Sesame seeds',
    portion: { label: '1 tsp', grams: 3 },
    contains: ['sesame'],
  },
  tahini: {
    id: '12166',
    name: 'Tahini',
    portion: { label: '1 tbsp', grams: 15 },
    contains: ['sesame'],
  },
  raisins: { id: '09298', name: 'Raisins', portion: { label: '1 handful', grams: 30 } },
  dates: { id: '09421', name: 'Dates', portion: { label: '1 date', grams: 24, whole: true } },
  apricots: { id: '09032', name: 'Dried apricots', portion: { label: '1 handful', grams: 30 } },
} satisfies Record<string, FoodEntry>;
