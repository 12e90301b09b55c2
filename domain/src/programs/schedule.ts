import { pick, uniq } from 'es-toolkit';
import { validate } from '../contract/validate.ts';
import { addDays, type Day, weekdayGap, weekdayOf } from '../time/day.ts';
import {
  type Enrollment,
  type ScheduledWorkout,
  type Timetable,
  timetableForm,
} from './enrollment.ts';
import { inProgramOrder, type ProgramDay } from './program.ts';
import type { Slot } from './sheet.ts';
import { withSwaps } from './tailor.ts';

function ascending(numbers: readonly number[]): number[] {
  return uniq(numbers).sort((a, b) => a - b);
}

/** The numbers, 1 to 7, of the days on which any week of the program trains. */
export function dayNumbers(days: readonly Slot[]): number[] {
  return ascending(days.map(({ day }) => day));
}

/** The weekdays that result when day 1 of week 1 is the start date. */
export function defaultWeekdays(days: readonly Slot[], startDate: Day): number[] {
  return dayNumbers(days).map((day) => weekdayOf(addDays(startDate, day - 1)));
}

/** The date of a timetable's nth training day, counted from 0. */
function trainingDates({ startDate, weekdays }: Omit<Timetable, 'time'>): (nth: number) => Day {
  const first = weekdayOf(startDate);
  const gaps = ascending(weekdays.map((weekday) => weekdayGap(first, weekday)));
  return (nth) =>
    addDays(startDate, Math.floor(nth / gaps.length) * 7 + (gaps[nth % gaps.length] ?? 0));
}

/** Dates a program's days: the first of each week falls on the first weekday, and so on. */
export function dateFinder(
  days: readonly Slot[],
  { firstWeek = 1, ...timetable }: Omit<Timetable, 'time'> & { firstWeek?: number },
): (slot: Slot) => Day {
  const numbers = dayNumbers(days);
  const nthDate = trainingDates(timetable);
  return ({ week, day }) => nthDate((week - firstWeek) * numbers.length + numbers.indexOf(day));
}

export function positionOf({ week, day }: Slot): number {
  return week * 7 + day;
}

export function workoutFor(
  enrollment: Enrollment,
  day: ProgramDay,
  date: Day | null,
): ScheduledWorkout {
  return {
    id: `${enrollment.id}:${day.id}`,
    enrollmentId: enrollment.id,
    date,
    time: enrollment.time,
    skipped: false,
    tailored: false,
    ...pick(day, ['week', 'day', 'title', 'notes', 'followAlong', 'videoKey']),
    items: withSwaps(day.items, enrollment.swaps),
  };
}

export function scheduleWorkouts(
  enrollment: Enrollment,
  days: readonly ProgramDay[],
): ScheduledWorkout[] {
  validate(
    timetableForm(dayNumbers(days).length),
    pick(enrollment, ['startDate', 'weekdays', 'time']),
  );
  const dateOf = dateFinder(days, enrollment);
  return days.map((day) => workoutFor(enrollment, day, dateOf(day)));
}

/** Lays workouts out again in their order, one program day on each training day. */
export function rescheduleWorkouts(
  workouts: readonly ScheduledWorkout[],
  timetable: Timetable,
): ScheduledWorkout[] {
  const positions = ascending(workouts.map(positionOf));
  const dateOf = trainingDates(timetable);
  return inProgramOrder(workouts).map((workout) => ({
    ...workout,
    date: dateOf(positions.indexOf(positionOf(workout))),
    time: timetable.time,
  }));
}
