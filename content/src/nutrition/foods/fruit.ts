import type { FoodEntry } from './entry.ts';

export const fruit = {
  banana: { id: '09040', name: 'Banana', portion: { label: '1 medium', grams: 118 } },
  apple: { id: '09003', name: 'Apple', portion: { label: '1 medium', grams: 182 } },
  orange: { id: '09200', name: 'Orange', portion: { label: '1 medium', grams: 131 } },
  blueberries: { id: '09050', name: 'Blueberries', portion: { label: '1 handful', grams: 50 } },
  strawberries: { id: '09316', name: 'Strawberries', portion: { label: '1 handful', grams: 80 } },
  raspberries: { id: '09302', name: 'Raspberries', portion: { label: '1 handful', grams: 60 } },
  pear: { id: '09252', name: 'Pear', portion: { label: '1 medium', grams: 178 } },
  mango: { id: '09176', name: 'Mango', portion: { label: '1 cup', grams: 165 } },
  pineapple: { id: '09266', name: 'Pineapple', portion: { label: '1 slice', grams: 84 } },
  kiwi: { id: '09148', name: 'Kiwi', portion: { label: '1 medium', grams: 69 } },
  grapes: { id: '09132', name: 'Grapes', portion: { label: '1 handful', grams: 80 } },
  peach: { id: '09236', name: 'Peach', portion: { label: '1 medium', grams: 150 } },
  watermelon: { id: '09326', name: 'Watermelon', portion: { label: '1 wedge', grams: 286 } },
  avocado: { id: '09037', name: 'Avocado', portion: { label: '1 medium', grams: 140 } },
  lemon: { id: '09152', name: 'Lemon juice', portion: { label: '1 tbsp', grams: 15 } },
  lime: { id: '09160', name: 'Lime juice', portion: { label: '1 tbsp', grams: 15 } },
  orangeJuice: { id: '09206', name: 'Orange juice', portion: { label: '1 glass', grams: 250 } },
} satisfies Record<string, FoodEntry>;
