import { sumBy } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';

const SOURCE = 'withings';

/** Steps, distance and calories have the same header, so only the name in the zip tells them apart. */
export const withingsSteps: TableFormat = (header, fileName) => {
  const [date, steps] = [header.take('date'), header.take('value')];
  if (!date || !steps || !fileName.endsWith('aggregates_steps.csv')) return undefined;
  return {
    source: SOURCE,
    read: (row, { days }) =>
      days.addActivity(
        row.place,
        row.moment(date).date,
        'steps',
        row.number(steps, { isWhole: true }),
      ),
  };
};

export const withingsSleep: TableFormat = (header) => {
  if (!header.has('from', 'to', 'light', 'deep')) return undefined;
  const woke = header.take('to', 'from');
  const stages = header.takeAll('light', 'deep', 'rem');
  return {
    source: SOURCE,
    read: (row, { days }) =>
      days.addActivity(
        row.place,
        row.moment(woke).date,
        'sleepMinutes',
        sumBy(stages, (stage) => row.number(stage, { isWhole: true }) ?? 0) / 60,
      ),
  };
};
