import { BODY_FIELDS } from '@coached/domain/progress/measurement';
import { takeWhile } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';
import { columnNamed } from '../sheets/header.ts';
import type { SheetRow } from '../sheets/row.ts';
import { converted } from '../sheets/unit-names.ts';
import { BODY_NAMES, bodyValue } from './body.ts';

const SOURCE = 'fitnotes';
const SLOWEST_METERS_PER_SECOND = 0.05;

export const fitNotesWorkouts: TableFormat = (header) => {
  const exercise = header.take('exercise');
  if (!exercise || !header.has('date', 'category', 'reps')) return undefined;
  const [date, weight, weightUnit, reps, distance, distanceUnit, time] = [
    'date',
    'weight',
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
    // A comma in an exercise's name is not quoted, which pushes its category under the weight.
    mend(cells) {
      const pushed = takeWhile(cells.slice(weight?.index ?? cells.length), (cell) =>
        /\p{L}/u.test(cell),
      );
      const pieces = cells.slice(exercise.index, exercise.index + 1 + pushed.length);
      return cells.toSpliced(exercise.index, pieces.length, pieces.join(', '));
    },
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
