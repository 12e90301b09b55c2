import { mapValues, sumBy } from 'es-toolkit';
import { choice, record, timeOfDay } from '../contract/fields.ts';
import type { Course } from './recipe.ts';

/** The meals that a day can have, in their order. */
export const SLOTS = [
  'breakfast',
  'morningSnack',
  'lunch',
  'afternoonSnack',
  'dinner',
  'eveningSnack',
] as const;
export type Slot = (typeof SLOTS)[number];

export const slot = choice(SLOTS);

/** `from` is the number of meals a day from which a day has this one. */
const SHAPES: Record<Slot, { course: Course; size: number; from: number }> = {
  breakfast: { course: 'breakfast', size: 5, from: 3 },
  morningSnack: { course: 'snack', size: 2.5, from: 5 },
  lunch: { course: 'main', size: 6, from: 2 },
  afternoonSnack: { course: 'snack', size: 2.5, from: 4 },
  dinner: { course: 'main', size: 7, from: 2 },
  eveningSnack: { course: 'snack', size: 2.5, from: 6 },
};

export const USUAL_TIMES = {
  breakfast: '08:00',
  morningSnack: '10:30',
  lunch: '13:00',
  afternoonSnack: '16:00',
  dinner: '19:30',
  eveningSnack: '21:00',
} satisfies Record<Slot, string>;

export const mealTimes = record(mapValues(USUAL_TIMES, () => timeOfDay));

export function courseOf(of: Slot): Course {
  return SHAPES[of].course;
}

/** A day's meals, each with its share of the day's energy. */
export function dayShape(mealsPerDay: number): { slot: Slot; share: number }[] {
  const slots = SLOTS.filter((each) => SHAPES[each].from <= mealsPerDay);
  const total = sumBy(slots, (each) => SHAPES[each].size);
  return slots.map((each) => ({ slot: each, share: SHAPES[each].size / total }));
}
