import { sortBy } from 'es-toolkit';
import type { Day } from '../time/day.ts';
import { DAY_MS } from '../time/instant.ts';
import { type BodyField, isManual, type Measurement } from './measurement.ts';

/** Each day, the trend moves this share of the way to the scale. */
const DAILY_PULL = 0.15;
/** Weigh-ins older than this hardly touch the trend. */
export const TREND_MEMORY_DAYS = 45;
export const NEAR_DAYS = 7;

export interface BodyReading {
  date: Day;
  value: number;
  source: string;
}

/** A series has thousands of days, too many for calendar arithmetic. */
function gapDays(a: Day, b: Day): number {
  return Math.abs(Date.parse(a) - Date.parse(b)) / DAY_MS;
}

/** One value a day, oldest first. A manual value beats a device's, and a later entry an earlier. */
export function seriesOf(entries: readonly Measurement[], field: BodyField): BodyReading[] {
  const byDate = new Map<Day, BodyReading>();
  const readings = entries.flatMap(({ id, date, source, [field]: value }) =>
    value == null ? [] : { id, date, value, source },
  );
  for (const { date, value, source } of sortBy(readings, ['date', isManual, 'id']))
    byDate.set(date, { date, value, source });
  return [...byDate.values()];
}

/** An exponential moving average, which after a gap trusts the new reading more. */
function smoothed(series: readonly BodyReading[]): BodyReading[] {
  let last: BodyReading | undefined;
  return series.map((reading) => {
    const kept = last ? (1 - DAILY_PULL) ** gapDays(last.date, reading.date) : 0;
    last = { ...reading, value: kept * (last?.value ?? 0) + (1 - kept) * reading.value };
    return last;
  });
}

/** An average lags behind its readings. Running it back again cancels that, and keeps its end. */
export function trendOf(series: readonly BodyReading[]): BodyReading[] {
  return smoothed(smoothed(series).reverse()).reverse();
}

/** The weight closest to a day, if there is one within a week. */
export function weightNear(entries: readonly Measurement[], day: Day): number | undefined {
  const near = entries.filter(({ date }) => gapDays(date, day) <= NEAR_DAYS);
  return sortBy(seriesOf(near, 'weightKg'), [({ date }) => gapDays(date, day)])[0]?.value;
}

/** A series from a day on. Only weight swings enough from day to day to need a trend. */
export function seriesSince(
  series: readonly BodyReading[],
  field: BodyField,
  from: string,
): { readings: BodyReading[]; trend: BodyReading[] | undefined } {
  const within = (all: readonly BodyReading[]): BodyReading[] =>
    all.filter(({ date }) => date >= from);
  const readings = within(series);
  return {
    readings,
    trend: field === 'weightKg' && readings.length > 2 ? within(trendOf(series)) : undefined,
  };
}
