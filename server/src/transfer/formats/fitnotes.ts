import { BODY_FIELDS } from '@coached/domain/progress/measurement';
import { takeWhile } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';
import { columnNamed, type SheetHeader } from '../sheets/header.ts';
import type { SheetRow } from '../sheets/row.ts';
import { converted } from '../sheets/unit-names.ts';
import { BODY_NAMES, bodyValue } from './body.ts';

const SOURCE = 'fitnotes';
const SLOWEST_METERS_PER_SECOND = 0.05;

/** From the exercise on, as the app writes them. */
const WRITTEN_ORDER = [
  'exercise',
  'category',
  'weight',
  'weightunit',
  'reps',
  'distance',
  'distanceunit',
  'time',
  'notes',
  'comment',
  'kind',
];

/**
 * A comma in an exercise's name is not quoted, so each later value stands one column on. That is
 * in the app's own order, whatever columns have been moved or added in a spreadsheet since.
 */
function rejoiningNames({ columns }: SheetHeader): (cells: string[]) => string[] {
  const places = WRITTEN_ORDER.flatMap((wanted) =>
    columns.filter(({ name }) => name === wanted).map(({ index }) => index),
  );
  return (cells) => {
    const spilt = cells.slice(columns.length);
    const [name = '', ...rest] = [...places.map((index) => cells[index] ?? ''), ...spilt];
    // A spreadsheet drops a blank cell that spilt over, which leaves only an open bracket to tell by.
    if (spilt.length === 0 && name.lastIndexOf('(') <= name.lastIndexOf(')')) return cells;
    const pushedBy = takeWhile(rest.slice(1), (cell) => /\p{L}/u.test(cell)).length;
    const values = [[name, ...rest.slice(0, pushedBy)].join(', '), ...rest.slice(pushedBy)];
    const mended = cells.slice(0, columns.length);
    for (const index of places) mended[index] = values.shift() ?? '';
    return [...mended, ...values];
  };
}

export const fitNotesWorkouts: TableFormat = (header) => {
  const exercise = header.take('exercise');
  if (!exercise || !header.has('date', 'category', 'reps')) return undefined;
  // On an iPhone it gives each weight in both units, rounded.
  const weights = header.takeAll('weight');
  const weight = weights.find(({ unit }) => unit === 'kg') ?? weights[0];
  const [date, weightUnit, reps, distance, distanceUnit, time] = [
    'date',
    'weightunit',
    'reps',
    'distance',
    'distanceunit',
    'time',
  ].map((name) => header.take(name));
  const note = header.take('notes', 'comment');

  /** The app writes `m` beside values that cannot be metres, and even `kg`. */
  function metersIn(row: SheetRow): number | undefined {
    const meters = converted(row.number(distance) ?? 0, row.text(distanceUnit), 'distance');
    return meters && meters >= (row.seconds(time) ?? 0) * SLOWEST_METERS_PER_SECOND
      ? meters
      : row.doubtfulMeters(distance);
  }

  return {
    source: SOURCE,
    mend: rejoiningNames(header),
    read: (row, found) =>
      found.workouts.addLift(row.place, {
        workout: { start: row.moment(date), title: '' },
        exercise: { name: row.text(exercise), note: row.note(note) },
        set: {
          weightKg: row.amount(weight, 'weight', row.text(weightUnit)),
          reps: row.number(reps),
          seconds: row.seconds(time),
          distanceMeters: metersIn(row),
        },
      }),
  };
};

export const fitNotesBody: TableFormat = (header) => {
  if (!header.has('date', 'measurement', 'value')) return undefined;
  const [date, time, measurement, value, unit] = [
    'date',
    'time',
    'measurement',
    'value',
    'unit',
  ].map((name) => header.take(name));
  return {
    source: SOURCE,
    read(row, { days }) {
      const at = row.moment(date, time);
      const { name } = columnNamed(row.text(measurement));
      const field = BODY_FIELDS.find((each) => BODY_NAMES[each].includes(name));
      if (!field) return row.skip('otherKind');
      const amount = bodyValue(row, value, field, row.text(unit));
      if (amount) days.measure(row.place, at, field, amount);
      else row.skip('empty');
    },
  };
};
