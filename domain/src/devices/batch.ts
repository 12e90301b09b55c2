import { type DailyActivity, type Metric, METRICS } from '../activity/activity.ts';
import { MACRO_FIELDS, type Macros } from '../nutrition/macros.ts';
import { BODY_FIELDS, type BodyValues } from '../progress/measurement.ts';
import type { Day } from '../time/day.ts';
import type { WorkoutLog } from '../workouts/log.ts';
import { isWithin, type Span } from './span.ts';

export const DATA_KINDS = ['workouts', 'steps', 'sleep', 'nutrition', 'weight', 'bodyFat'] as const;

export type DataKind = (typeof DATA_KINDS)[number];

interface Revised {
  /**
   * For a source whose word may arrive out of order: the higher stands. At most a Unix time in
   * seconds. Without it, the last to arrive stands.
   */
  revision?: number;
}

type OfDay<Values> = { date: Day } & Values & Revised;

/** A source has one row a day of all but workouts. Of two values for one day, the later here stands. */
export interface Readings {
  workoutLogs?: readonly (WorkoutLog & Revised)[];
  measurements?: readonly OfDay<BodyValues>[];
  dailyActivities?: readonly OfDay<Partial<Pick<DailyActivity, Metric>>>[];
  nutritionEntries?: readonly OfDay<Macros>[];
}

/** What one provider, health store or file says. */
export interface Batch extends Readings {
  /** A file has the name of the connection that brings the same data: `fitbit`, `appleHealth`. */
  source: string;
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

export function joinReadings(parts: readonly Readings[]): Readings {
  return {
    workoutLogs: parts.flatMap((part) => part.workoutLogs ?? []),
    measurements: parts.flatMap((part) => part.measurements ?? []),
    dailyActivities: parts.flatMap((part) => part.dailyActivities ?? []),
    nutritionEntries: parts.flatMap((part) => part.nutritionEntries ?? []),
  };
}

export function readingsWithin(span: Span, readings: Readings): Readings {
  const inSpan = ({ date }: { date: Day }): boolean => isWithin(span, date);
  return {
    workoutLogs: readings.workoutLogs?.filter(inSpan),
    measurements: readings.measurements?.filter(inSpan),
    dailyActivities: readings.dailyActivities?.filter(inSpan),
    nutritionEntries: readings.nutritionEntries?.filter(inSpan),
  };
}
