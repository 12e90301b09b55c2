import type { Metric } from '@coached/domain/activity/activity';
import type { MacroField } from '@coached/domain/nutrition/macros';
import { isDay } from '@coached/domain/time/day';
import { isEqual } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';
import { bodyTable } from './body.ts';

const SOURCE = 'fitbit';

/** Fitbit repeats the last weight on every day. */
const body: TableFormat = (header, fileName) => {
  const table = header.has('date', 'weight', 'bmi', 'fat')
    ? bodyTable(header, fileName)
    : undefined;
  if (!table || header.has('waist')) return undefined;
  const [weight, fat] = [header.take('weight'), header.take('fat')];
  let before: unknown;
  return {
    source: SOURCE,
    read(row, found) {
      const values = [row.number(weight), row.number(fat)];
      if (isEqual(values, before)) row.skip('repeated');
      else table.read(row, found);
      before = values;
    },
  };
};

const foods: TableFormat = (header) => {
  const [date, kcal] = [header.take('date'), header.take('calories')];
  // The header reads the "In" of "Calories In" as a unit.
  if (!date || kcal?.unit !== 'in' || header.has('weight')) return undefined;
  return {
    source: SOURCE,
    read: (row, { days }) =>
      days.addFood(row.place, row.moment(date).date, { kcal: row.number(kcal, { isWhole: true }) }),
  };
};

function dailyTable(metric: Metric, name: string, beside: string): TableFormat {
  return (header) => {
    const [date, amount] = [header.take('endtime', 'date'), header.take(name)];
    if (!date || !amount || !header.has(beside)) return undefined;
    return {
      source: SOURCE,
      read: (row, { days }) =>
        days.addActivity(
          row.place,
          row.moment(date).date,
          metric,
          row.number(amount, { isWhole: true }),
        ),
    };
  };
}

const LOGGED_NUTRIENTS = new Map<string, MacroField>([
  ['fat', 'fatG'],
  ['carbs', 'carbsG'],
  ['protein', 'proteinG'],
]);

/** A day's totals. Its calories are in the table of foods already. */
const foodLog: TableFormat = (header) => {
  const name = header.columns.find((column) => column.name.startsWith('foodlog'))?.name ?? '';
  const date = name.replace(/^foodlog(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (!isDay(date)) return undefined;
  header.take(name);
  return {
    source: SOURCE,
    isRagged: true,
    read(row, { days }) {
      const label = row.columnWhere((cell) => LOGGED_NUTRIENTS.has(cell.toLowerCase()));
      const amount = row.columnWhere((cell) => /\d/.test(cell));
      const field = LOGGED_NUTRIENTS.get(row.text(label).toLowerCase());
      if (field) days.addFood(row.place, date, { [field]: row.number(amount) });
    },
  };
};

export const fitbitTables = [
  body,
  foods,
  dailyTable('steps', 'steps', 'caloriesburned'),
  dailyTable('sleepMinutes', 'minutesasleep', 'minutesawake'),
  foodLog,
];
