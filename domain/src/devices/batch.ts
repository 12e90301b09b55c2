import { type DailyActivity, type Metric, METRICS } from '../activity/activity.ts';
import { MACRO_FIELDS, type Macros } from '../nutrition/macros.ts';
import { BODY_FIELDS, type BodyValues } from '../progress/measurement.ts';
import type { Day } from '../time/day.ts';
import type { WorkoutLog } from '../workouts/log.ts';

export const DATA_KINDS = ['workouts', 'steps', 'sleep', 'nutrition', 'weight', 'bodyFat'] as const;

export type DataKind = (typeof DATA_KINDS)[number];

/** Both days are included. */
export interface Span {
  from: Day;
  through: Day;
}

export function isWithin({ from, through }: Span, date: Day): boolean {
  return date >= from && date <= through;
}

interface Revised {
  /**
   * For a source whose word may arrive out of order: the higher stands. At most a Unix time in
   * seconds. Without it, the last to arrive stands.
   */
  revision?: number;
}

type OfDay<Values> = { date: Day } & Values & Revised;

/** What one provider, health store or file says. A source has one row a day of all but workouts. */
export interface Batch {
  /** A file has the name of the connection that brings the same data: `fitbit`, `appleHealth`. */
  source: string;
  workoutLogs?: readonly (WorkoutLog & Revised)[];
  measurements?: readonly OfDay<BodyValues>[];
  dailyActivities?: readonly OfDay<Partial<Pick<DailyActivity, Metric>>>[];
  nutritionEntries?: readonly OfDay<Macros>[];
  /** The batch holds all that the source has of these, so whatever it lacks was deleted there. */
  covers?: readonly (Span & { kind: DataKind })[];
}

export type DayEntity = 'measurements' | 'dailyActivities' | 'nutritionEntries';

export interface RowKey {
  entity: DayEntity | 'workoutLogs';
  id: string;
}

export interface Skipped extends RowKey {
  date: Day;
  reason: 'duplicate' | 'deleted' | 'outsideLimits';
  /** The one value left out, where the rest of the row went in. */
  field?: string;
}

export const DAY_FIELDS: Record<DayEntity, readonly string[]> = {
  measurements: BODY_FIELDS,
  dailyActivities: METRICS,
  nutritionEntries: MACRO_FIELDS,
};

export function dayRowId(source: string, date: Day): string {
  return `${source}:${date}`;
}
