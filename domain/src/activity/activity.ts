import { meanBy, orderBy, uniqBy } from 'es-toolkit';
import { day, type Infer, integer, record, requiredText, rowId } from '../contract/fields.ts';
import type { BodyReading } from '../progress/series.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';

export const METRICS = ['steps', 'sleepMinutes'] as const;
export type Metric = (typeof METRICS)[number];

export const MAX_STEPS = 200_000;

/** What one source says of one day. Sleep belongs to the day of waking. */
const schema = record({
  id: rowId,
  date: day,
  source: requiredText(40),
  steps: integer(0, MAX_STEPS).nullable(),
  sleepMinutes: integer(0, 24 * 60).nullable(),
});

export type DailyActivity = Infer<typeof schema>;

export const dailyActivities = defineEntity({
  schema,
  scopes: ['client'],
  shelf: { kind: 'history', field: 'date' },
});

export function dailyActivity(
  source: string,
  date: Day,
  values: Partial<Pick<DailyActivity, Metric>>,
): DailyActivity {
  return { id: `${source}:${date}`, date, source, steps: null, sleepMinutes: null, ...values };
}

/** A watch and a phone count the same steps, so a day has the highest figure and never the sum. */
export function activitySeries(rows: readonly DailyActivity[], metric: Metric): BodyReading[] {
  const readings = rows.flatMap(({ date, source, [metric]: value }) =>
    value === null ? [] : { date, source, value },
  );
  return uniqBy(
    orderBy(readings, ['date', 'value', 'source'], ['asc', 'desc', 'asc']),
    ({ date }) => date,
  );
}

export function activityOn(
  rows: readonly DailyActivity[],
  date: Day,
  metric: Metric,
): number | undefined {
  return activitySeries(
    rows.filter((row) => row.date === date),
    metric,
  )[0]?.value;
}

/** Over the days that have a figure. Today's steps are still growing, so they count only alone. */
export function dailyAverage(
  series: readonly BodyReading[],
  metric: Metric,
  today: Day,
): number | undefined {
  const whole = series.filter(({ date }) => metric !== 'steps' || date < today);
  return series.length > 0
    ? meanBy(whole.length > 0 ? whole : series, ({ value }) => value)
    : undefined;
}
