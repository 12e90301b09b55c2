import type { DataKind, Readings } from '@coached/domain/devices/batch';
import { addDays, type Day } from '@coached/domain/time/day';
import { snakeCase, zipObject } from 'es-toolkit';
import type { AdapterParts, SpanReader } from '../adapter.ts';
import { allPages } from '../transport.ts';
import { callGoogle } from './api.ts';
import { bodyIn, exerciseIn, foodIn, sleepIn, stepsIn } from './points.ts';

function civil(day: Day): object {
  return { date: zipObject(['year', 'month', 'day'], day.split('-').map(Number)) };
}

export function fitbitReaders(parts: AdapterParts): SpanReader[] {
  /** A day's total, with a phone's and a tracker's counts already merged. */
  function rolledUp<Point>(
    kind: DataKind,
    type: string,
    convert: (points: Point[]) => Readings,
  ): SpanReader {
    return {
      kinds: [kind],
      async read(visit, { from, through }) {
        const json = {
          range: { start: civil(from), end: civil(addDays(through, 1)) },
          windowSizeDays: 1,
        };
        const { rollupDataPoints = [] } = await visit.withToken((token) =>
          callGoogle<{ rollupDataPoints?: Point[] }>(
            parts,
            `dataTypes/${type}/dataPoints:dailyRollUp`,
            { token, json },
          ),
        );
        return convert(rollupDataPoints);
      },
    };
  }

  /** Single records, with those that overlap merged. Each type can be filtered by one time only. */
  function reconciled<Point>(
    kind: DataKind,
    type: string,
    time: string,
    convert: (points: Point[]) => Readings,
  ): SpanReader {
    const field = `${snakeCase(type)}.${time}`;
    return {
      kinds: [kind],
      async read(visit, { from, through }) {
        const filter = `${field} >= "${from}" AND ${field} < "${addDays(through, 1)}"`;
        const points = await allPages(async (pageToken) => {
          const page = await visit.withToken((token) =>
            callGoogle<{ dataPoints?: Point[]; nextPageToken?: string }>(
              parts,
              `dataTypes/${type}/dataPoints:reconcile`,
              { token },
              { filter, ...(pageToken && { pageToken }) },
            ),
          );
          return { items: page.dataPoints, next: page.nextPageToken };
        });
        return convert(points);
      },
    };
  }

  return [
    rolledUp('steps', 'steps', stepsIn),
    rolledUp('nutrition', 'nutrition-log', foodIn),
    reconciled('sleep', 'sleep', 'interval.civil_end_time', sleepIn),
    reconciled('workouts', 'exercise', 'interval.civil_start_time', exerciseIn),
    reconciled('weight', 'weight', 'sample_time.civil_time', bodyIn),
    reconciled('bodyFat', 'body-fat', 'sample_time.civil_time', bodyIn),
  ];
}
