import { day, type Infer, integer, record, requiredText, rowId } from '../contract/fields.ts';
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
export function activityOn(
  rows: readonly DailyActivity[],
  date: Day,
  metric: Metric,
): number | undefined {
  const values = rows.flatMap((row) => (row.date === date ? (row[metric] ?? []) : []));
  return values.length > 0 ? Math.max(...values) : undefined;
}
