import type { FoodEntry } from './entry.ts';

export const other = {
  coffee: { id: '14209', name: 'Coffee, black', portion: { label: '1 mug', grams: 240 } },
  tea: { id: '14355', name: 'Tea, black', portion: { label: '1 mug', grams: 240 } },
  beer: { id: '14003', name: 'Beer', portion: { label: '1 bottle', grams: 330 }, contains: null },
  wine: {
    id: '14096',
    name: 'Red wine',
    portion: { label: '1 glass', grams: 150 },
    contains: null,
  },
  cola: { id: '14400', name: 'Cola', portion: { label: '1 can', grams: 345 }, contains: null },
  pizza: {
    id: '21299',
    name: 'Pizza, cheese',
    portion: { label: '1 slice', grams: 107 },
    contains: null,
  },
  crisps: {
    id: '19411',
    name: 'Crisps',
    portion: { label: '1 small bag', grams: 28 },
    contains: null,
  },
  iceCream: {
    id: '19095',
    name: 'Ice cream, vanilla',
    portion: { label: '1 scoop', grams: 66 },
    contains: null,
  },
} satisfies Record<string, FoodEntry>;
