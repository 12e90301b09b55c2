import { day, record, requiredText, rowId } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { dish } from './dish.ts';
import { foodName } from './food.ts';
import { macroFields } from './macros.ts';
import { type Slot, slot } from './slots.ts';

const byDate = { scopes: ['client'], shelf: { kind: 'history', field: 'date' } } as const;
const writes = { by: ['owner'], create: 'lastWriteWins', edit: [], delete: true } as const;

/** The id of a day's tick or swap of one meal. */
export function mealKey(date: Day, of: Slot): string {
  return `${date}:${of}`;
}

/** A planned meal that was eaten. It keeps the name and numbers, whatever becomes of the plan. */
export const mealTicks = defineEntity({
  schema: record({ id: rowId, date: day, slot, name: foodName, ...macroFields }),
  ...byDate,
  writes,
});

/** Another dish for one planned meal on one day. It lapses if that plan is replaced. */
export const mealSwaps = defineEntity({
  schema: record({ id: rowId, date: day, slot, planId: rowId, dish }),
  ...byDate,
  writes,
});

/** Something eaten outside the plan. */
export const foodEntries = defineEntity({
  schema: record({ id: rowId, date: day, dish }),
  ...byDate,
  writes,
});

/** A day's totals from another app. Its id is its source and its date. */
export const nutritionEntries = defineEntity({
  schema: record({ id: rowId, date: day, source: requiredText(40), ...macroFields }),
  ...byDate,
});

export const savedMeals = defineEntity({
  schema: record({ id: rowId, dish }),
  scopes: ['account'],
  writes,
});
