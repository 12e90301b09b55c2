import type { FoodEntry } from './entry.ts';

export const dairy = {
  egg: {
    id: '01123',
    name: 'Egg',
    portion: { label: '1 large', grams: 50, whole: true },
    contains: ['egg'],
  },
  boiledEgg: {
    id: '01129',
    name: 'Boiled egg',
    portion: { label: '1 large', grams: 50, whole: true },
    contains: ['egg'],
  },
  eggWhite: {
    id: '01124',
    name: 'Egg white',
    portion: { label: '1 large', grams: 33, whole: true },
    contains: ['egg'],
  },
  milk: {
    id: '01079',
    name: 'Milk, semi-skimmed',
    portion: { label: '1 glass', grams: 250 },
    contains: ['milk'],
  },
  wholeMilk: {
    id: '01077',
    name: 'Whole milk',
    portion: { label: '1 glass', grams: 250 },
    contains: ['milk'],
  },
  skimmedMilk: {
    id: '01085',
    name: 'Skimmed milk',
    portion: { label: '1 glass', grams: 250 },
    contains: ['milk'],
  },
  greekYoghurt: {
    id: '01256',
    name: 'Greek yoghurt, fat-free',
    portion: { label: '1 pot', grams: 170 },
    contains: ['milk'],
  },
  wholeGreekYoghurt: {
    id: '01293',
    name: 'Greek yoghurt, full-fat',
    portion: { label: '1 pot', grams: 170 },
    contains: ['milk'],
  },
  yoghurt: {
    id: '01116',
    name: 'Yoghurt, plain',
    portion: { label: '1 pot', grams: 150 },
    contains: ['milk'],
  },
  cottageCheese: {
    id: '01015',
    name: 'Cottage cheese',
    portion: { label: '½ cup', grams: 113 },
    contains: ['milk'],
  },
  cheddar: {
    id: '01009',
    name: 'Cheddar cheese',
    portion: { label: '1 slice', grams: 28 },
    contains: ['milk'],
  },
  feta: {
    id: '01019',
    name: 'Feta cheese',
    portion: { label: '1 portion', grams: 30 },
    contains: ['milk'],
  },
  mozzarella: {
    id: '01028',
    name: 'Mozzarella cheese',
    portion: { label: '1 portion', grams: 30 },
    contains: ['milk'],
  },
  parmesan: {
    id: '01033',
    name: 'Parmesan cheese',
    portion: { label: '1 tbsp', grams: 5 },
    contains: ['milk', 'rennet'],
  },
  ricotta: {
    id: '01037',
    name: 'Ricotta cheese',
    portion: { label: '¼ cup', grams: 62 },
    contains: ['milk'],
  },
  creamCheese: {
    id: '01017',
    name: 'Cream cheese',
    portion: { label: '1 tbsp', grams: 15 },
    contains: ['milk'],
  },
  butter: {
    id: '01001',
    name: 'Butter',
    portion: { label: '1 tsp', grams: 5 },
    contains: ['milk'],
  },
  soyMilk: {
    id: '16222',
    name: 'Soy milk',
    portion: { label: '1 glass', grams: 250 },
    contains: ['soy'],
  },
  almondMilk: {
    id: '14091',
    name: 'Almond milk',
    portion: { label: '1 glass', grams: 250 },
    contains: ['treeNut'],
  },
  soyYoghurt: {
    id: '16252',
    name: 'Soy yoghurt',
    portion: { label: '1 pot', grams: 150 },
    contains: ['soy'],
  },
} satisfies Record<string, FoodEntry>;
