import { crc32 } from 'node:zlib';
import { compact } from 'es-toolkit';
import type { Form } from '../authority.ts';
import { type LivedDay, momentOf } from '../days.ts';

interface Listing {
  path: string;
  scope: string;
  key: string;
  rowsOf(day: LivedDay, timezone: string, form: Form): object[];
}

function measureGroups(
  { date, weightKg, bodyFatPct }: LivedDay,
  timezone: string,
  form: Form,
): object[] {
  const { unix } = momentOf(timezone, date, '07:10');
  if (!weightKg || unix < Number(form.startdate) || unix > Number(form.enddate)) return [];
  const group = { grpid: unix * 10, attrib: 0, date: unix, category: 1 };
  const weighing = (kg: number): object[] => [{ type: 1, value: Math.round(kg * 1000), unit: -3 }];
  return [
    { ...group, measures: weighing(weightKg) },
    // A scale that could not measure fat sends 0, and fat may come in a group of its own.
    { ...group, measures: [{ type: 6, value: Math.round((bodyFatPct ?? 0) * 100), unit: -2 }] },
    // Somebody else in the household, and then the user's goal.
    { ...group, date: unix + 60, attrib: 1, measures: weighing(95) },
    { ...group, date: unix + 120, category: 2, measures: weighing(60) },
  ].filter(({ category }) => !form.category || category === Number(form.category));
}

/** The four calls that list data, by their action. */
export const WITHINGS_LISTINGS: Record<string, Listing> = {
  getmeas: { path: '/measure', scope: 'user.metrics', key: 'measuregrps', rowsOf: measureGroups },
  getactivity: {
    path: '/v2/measure',
    scope: 'user.activity',
    key: 'activities',
    rowsOf: ({ date, steps }, timezone) =>
      steps ? [{ date, timezone, steps, brand: 1, is_tracker: true, deviceid: null }] : [],
  },
  getsummary: {
    path: '/v2/sleep',
    scope: 'user.activity',
    key: 'series',
    rowsOf: ({ date, sleepMinutes }, timezone) =>
      compact([sleepMinutes]).map((minutes) => ({
        id: crc32(date),
        date,
        timezone,
        startdate: momentOf(timezone, date, '07:00', -minutes - 15).unix,
        enddate: momentOf(timezone, date, '07:00').unix,
        data: { total_sleep_time: minutes * 60, asleepduration: null },
      })),
  },
  getworkouts: {
    path: '/v2/measure',
    scope: 'user.activity',
    key: 'series',
    rowsOf: ({ date, runs = [] }, timezone) =>
      runs.map((run) => ({
        id: run.id,
        category: 2,
        date,
        timezone,
        startdate: momentOf(timezone, date, run.time).unix,
        enddate: momentOf(timezone, date, run.time, run.minutes).unix,
        data: { calories: run.kcal, distance: run.meters },
      })),
  },
};
