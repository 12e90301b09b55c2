import type { FoodEntry } from './entry.ts';

export const tins = {
  chickpeas: {
    id: '16359',
    name: 'Chickpeas, tinned and drained',
    portion: { label: '1 tin', grams: 240 },
  },
  blackBeans: {
    id: '16018',
    name: 'Black beans, tinned with their liquid',
    portion: { label: '1 tin', grams: 400 },
  },
  kidneyBeans: {
    id: '16145',
    name: 'Kidney beans, tinned and drained',
    portion: { label: '1 tin', grams: 240 },
  },
  whiteBeans: { id: '16051', name: 'White beans, tinned', portion: { label: '1 cup', grams: 260 } },
  bakedBeans: { id: '16006', name: 'Baked beans', portion: { label: '½ tin', grams: 200 } },
  redLentils: { id: '16144', name: 'Red lentils, dry', portion: { label: '1 portion', grams: 70 } },
  cookedLentils: { id: '16070', name: 'Lentils, cooked', portion: { label: '1 cup', grams: 200 } },
  lentils: { id: '16069', name: 'Lentils, dry', portion: { label: '1 portion', grams: 70 } },
  tinnedTomatoes: { id: '11531', name: 'Tinned tomatoes', portion: { label: '1 tin', grams: 400 } },
  tomatoPuree: { id: '11546', name: 'Tomato purée', portion: { label: '1 tbsp', grams: 16 } },
  coconutMilk: { id: '12118', name: 'Coconut milk', portion: { label: '¼ tin', grams: 100 } },
  olives: { id: '09193', name: 'Olives', portion: { label: '5 olives', grams: 20 } },
  salsa: { id: '06164', name: 'Salsa', portion: { label: '1 tbsp', grams: 18 } },
  stock: {
    id: '06700',
    name: 'Vegetable stock',
    portion: { label: '1 cup', grams: 240 },
    contains: ['celery'],
  },
} satisfies Record<string, FoodEntry>;
