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

type Slot = Pick<ProgramDay, 'week' | 'day'>;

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
  timetable: Omit<Timetable, 'time'>,
): (slot: Slot) => Day {
  const numbers = dayNumbers(days);
  const nthDate = trainingDates(timetable);
  return ({ week, day }) => nthDate((week - 1) * numbers.length + numbers.indexOf(day));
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
  return days.map((day) => ({
    id: `${enrollment.id}:${day.id}`,
    enrollmentId: enrollment.id,
    date: dateOf(day),
    time: enrollment.time,
    skipped: false,
    ...pick(day, ['week', 'day', 'title', 'notes', 'followAlong', 'items']),
  }));
}

/** Lays workouts out again in their order, one program day on each training day. */
export function rescheduleWorkouts(
  workouts: readonly ScheduledWorkout[],
  timetable: Timetable,
): ScheduledWorkout[] {
  const position = ({ week, day }: Slot): number => week * 7 + day;
  const positions = ascending(workouts.map(position));
  const dateOf = trainingDates(timetable);
  return inProgramOrder(workouts).map((workout) => ({
    ...workout,
    date: dateOf(positions.indexOf(position(workout))),
    time: timetable.time,
  }));
}
