import { pick, sortBy } from 'es-toolkit';
import type { CalendarWorkout } from '../programs/overview.ts';
import { excerpt } from '../strings/excerpt.ts';
import { addDays, type Day, daysBetween } from '../time/day.ts';
import type { WorkoutLog } from '../workouts/log.ts';
import { isWithin, type Span } from './span.ts';

export const SPORTS = [
  'run',
  'walk',
  'hike',
  'ride',
  'swim',
  'row',
  'elliptical',
  'strength',
  'intervals',
  'yoga',
  'pilates',
  'other',
] as const;

export type Sport = (typeof SPORTS)[number];

export interface Recording extends Pick<WorkoutLog, 'date' | 'startedAt' | 'endedAt' | 'title'> {
  /** The source's own id for it. */
  key: string | number;
  device?: string | null;
  kcal?: number | null;
  distanceMeters?: number | null;
}

/** A device knows when and how long, and never the sets. */
export function deviceWorkout(source: string, recording: Recording): WorkoutLog {
  const { key, title, device, kcal, distanceMeters } = recording;
  return {
    ...pick(recording, ['date', 'startedAt', 'endedAt']),
    id: `${source}:${String(key).replaceAll(/[^\w-]/g, '_')}`,
    title: excerpt(title, 100),
    source: 'device',
    origin: {
      source,
      device: excerpt(device ?? '', 60) || undefined,
      kcal: kcal || undefined,
      distanceMeters: distanceMeters || undefined,
    },
    scheduledWorkoutId: null,
    note: '',
    effort: null,
    exercises: [],
  };
}

const COUNTABLE_DAYS = 7;

export function countableSpan(day: Day): Span {
  return { from: addDays(day, -COUNTABLE_DAYS), through: addDays(day, COUNTABLE_DAYS) };
}

/** The planned workouts that one imported on this day may stand for, the nearest first. */
export function countableAs(workouts: readonly CalendarWorkout[], day: Day): CalendarWorkout[] {
  const span = countableSpan(day);
  const gap = ({ date }: CalendarWorkout): number => Math.abs(daysBetween(day, date));
  return sortBy(
    workouts.filter(({ done, date }) => !done && isWithin(span, date)),
    [gap],
  );
}
