import {
  choice,
  day,
  flag,
  type Infer,
  list,
  record,
  type RecordSchema,
  rowId,
  text,
  timeOfDay,
  uuid,
  weekdays,
} from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { dayContent, title, weeks } from './program.ts';

/** When a program's workouts happen. */
export const timetable = {
  startDate: day,
  weekdays: weekdays.min(1),
  time: timeOfDay,
};

export const swap = record({ fromId: rowId, toId: rowId });

const enrollment = record({
  id: rowId,
  /** Not a foreign key: a plan outlives its program and its coach. */
  programId: rowId,
  assignedBy: uuid.nullable(),
  title,
  weeks,
  /** The week of the program at which the plan began. */
  firstWeek: weeks,
  /** The state of the program that it was copied from. */
  revision: text(100),
  /** The coach's swaps for this client, in order. They apply again whenever the program is published. */
  swaps: list(swap, 200),
  ...timetable,
  state: choice(['active', 'paused', 'completed', 'abandoned']),
  /** The day on which `state` takes effect. A plan that a later one replaces runs until then. */
  stateFrom: day,
});

const scheduledWorkout = record({
  /** The enrollment's id and the program day's. */
  id: rowId,
  enrollmentId: rowId,
  /** Null while it is off the calendar. */
  date: day.nullable(),
  time: timeOfDay,
  /** It stays on the calendar and counts as not done, but is no longer coming. */
  skipped: flag,
  /** The coach has changed it for this client alone. */
  tailored: flag,
  ...dayContent,
});

export type Enrollment = Infer<typeof enrollment>;
export type ScheduledWorkout = Infer<typeof scheduledWorkout>;
export type Timetable = Pick<Enrollment, keyof typeof timetable>;

export const DEFAULT_TIME = '18:00';

/** A timetable for a program that trains on this many days of the week. */
export function timetableForm(count: number): RecordSchema<typeof timetable> {
  const counted = weekdays.test(
    'count',
    message('programs.pickWeekdays', { count }),
    (chosen) => new Set(chosen).size === count,
  );
  return record({ ...timetable, weekdays: counted });
}

export const enrollments = defineEntity({ schema: enrollment, scopes: ['client'] });

export const scheduledWorkouts = defineEntity({
  schema: scheduledWorkout,
  scopes: ['client'],
  parent: { entity: enrollments, field: 'enrollmentId' },
  shelf: { kind: 'history', field: 'date' },
  media: ['videoKey'],
});

export type EnrollmentStanding = Enrollment['state'] | 'upcoming';

/** How an enrollment stands today. It follows from dates, so no job has to start or end a plan. */
export function standingOf(
  { id, state, startDate, stateFrom }: Enrollment,
  workouts: readonly ScheduledWorkout[],
  today: Day,
): EnrollmentStanding {
  const hasDaysLeft = workouts.some(
    ({ enrollmentId, date }) => enrollmentId === id && date !== null && date >= today,
  );
  if (state !== 'active' && (today >= stateFrom || !hasDaysLeft)) return state;
  if (!hasDaysLeft) return 'completed';
  return today < (state === 'active' ? stateFrom : startDate) ? 'upcoming' : 'active';
}
