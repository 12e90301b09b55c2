import { openRoundsOn } from '../checkins/check-in.ts';
import { isDueOn } from '../habits/schedule.ts';
import { mealsToEat, type MealTimetable } from '../nutrition/times.ts';
import { comingWorkouts } from '../programs/plan.ts';
import { message, type Message } from '../strings/message.ts';
import type { Tables } from '../sync/action.ts';
import { type Day, weekdayOf } from '../time/day.ts';
import { clockTimeMs } from '../time/instant.ts';
import type { ReminderKind, ReminderSetting } from './setting.ts';

export const AGENDA_TABLES = [
  'scheduledWorkouts',
  'workoutLogs',
  'habits',
  'habitChecks',
  'checkIns',
  'checkInAnswers',
  'measurements',
  'mealTicks',
] as const;

/** A person's rows for the days in question. */
export type Agenda = Tables<'reminderSettings' | (typeof AGENDA_TABLES)[number]> & {
  mealPlans: readonly MealTimetable[];
};

/** Something still to be done on a day. */
export interface Item {
  id: string;
  time: string;
  leadMinutes?: number;
  title: Message;
  body: Message;
}

/** Stands for a habit's id in the one reminder that covers several. */
export const ALL_HABITS = 'all';

type ItemsOn = (day: Day, agenda: Agenda, setting: ReminderSetting) => Item[];

const workouts: ItemsOn = (day, agenda, { leadMinutes }) =>
  comingWorkouts({ ...agenda, enrollments: [] }, day)
    .filter(({ date }) => date === day)
    .map(({ id, time, title: name }) => ({
      id,
      time,
      leadMinutes,
      title: message('reminders.about', { name }),
      body: message('reminders.startsAt', { time: clockTimeMs(time) }),
    }));

const meals: ItemsOn = (day, { mealPlans, mealTicks }, { leadMinutes }) =>
  mealsToEat(mealPlans, mealTicks, day).map(({ id, slot, time }) => ({
    id,
    time,
    leadMinutes,
    title: message(`nutrition.slots.${slot}`),
    body: message('reminders.plannedFor', { time: clockTimeMs(time) }),
  }));

const habits: ItemsOn = (day, agenda, setting) => {
  const done = new Set(
    agenda.habitChecks
      .filter((each) => each.date === day && each.done)
      .map(({ habitId }) => habitId),
  );
  const left = agenda.habits.filter((habit) => !done.has(habit.id) && isDueOn(habit, day));
  const own = left.flatMap(({ id, title: name, reminderTime: time }) =>
    time
      ? { id, time, title: message('reminders.about', { name }), body: message('reminders.tickIt') }
      : [],
  );
  const count = left.length - own.length;
  const rest = {
    id: ALL_HABITS,
    time: setting.time,
    title: message('habits.title'),
    body: message('reminders.habitsLeft', { count }),
  };
  return count > 0 ? [...own, rest] : own;
};

const checkIns: ItemsOn = (day, agenda, { time }) =>
  openRoundsOn(agenda.checkIns, agenda.checkInAnswers, day)
    .filter(({ dueDate }) => dueDate === day)
    .map(({ checkIn: { id, title: name } }) => ({
      id,
      time,
      title: message('reminders.about', { name }),
      body: message('reminders.checkInDue'),
    }));

const measuring: ItemsOn = (day, { measurements }, { time, weekdays }) =>
  weekdays.includes(weekdayOf(day)) && !measurements.some(({ date }) => date === day)
    ? [
        {
          id: day,
          time,
          title: message('reminders.measure'),
          body: message('reminders.addMeasurements'),
        },
      ]
    : [];

/** A feature whose things can be reminded of lists them here. */
export const ITEMS: [ReminderKind, ItemsOn][] = [
  ['workout', workouts],
  ['meal', meals],
  ['habit', habits],
  ['checkIn', checkIns],
  ['measure', measuring],
];
