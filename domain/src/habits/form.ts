import { MAX_STEPS, type Metric, METRICS } from '../activity/activity.ts';
import { choice, flag, type Infer, record, text, timeOfDay, weekdays } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { WEEKDAYS } from '../time/day.ts';
import { type Habit, habitTitle } from './habit.ts';
import { usualWeekdays } from './schedule.ts';

/** Steps are whole, so "8,000", "8.000" and "8 000" can only be eight thousand. */
function parseSteps(typed: string): number {
  return /^(\d+|\d{1,3}([.,' ]\d{3})+)$/.test(typed) ? Number(typed.replaceAll(/\D/g, '')) : NaN;
}

/** Reads "7.5", "7,5" and "7:30" alike. */
function parseSleepMinutes(typed: string): number {
  const [, hours = '', fraction = '0', minutes = '0'] =
    /^(\d+)(?:[.,](\d+)|:([0-5]\d))?$/.exec(typed) ?? [];
  return Math.round(Number(`${hours}.${fraction}`) * 60) + Number(minutes);
}

function parseGoal(metric: Metric, typed: string): Habit['goal'] {
  const digits = typed.normalize('NFKC').trim();
  const [atLeast, max] =
    metric === 'steps' ? [parseSteps(digits), MAX_STEPS] : [parseSleepMinutes(digits), 24 * 60];
  return atLeast > 0 && atLeast <= max ? { metric, atLeast } : null;
}

export const habitForm = record({
  title: habitTitle.trim(),
  weekdays: weekdays.min(1),
  hasReminder: flag,
  reminderTime: timeOfDay,
  tickedBy: choice(['hand', ...METRICS]),
  /** As typed: steps, or hours of sleep. */
  amount: text(20).test(
    (typed, { parent: { tickedBy }, createError }) =>
      tickedBy === 'hand' ||
      parseGoal(tickedBy, typed) !== null ||
      createError({
        message: message(tickedBy === 'steps' ? 'habits.badSteps' : 'habits.badSleep', {
          max: MAX_STEPS,
        }),
      }),
  ),
});

export type HabitAnswers = Infer<typeof habitForm>;

export function habitAnswers(habit?: Habit): HabitAnswers {
  const { metric, atLeast = 0 } = habit?.goal ?? {};
  const hours = `${Math.floor(atLeast / 60)}:${String(atLeast % 60).padStart(2, '0')}`;
  return {
    title: habit?.title ?? '',
    weekdays: habit ? usualWeekdays(habit) : [...WEEKDAYS],
    hasReminder: Boolean(habit?.reminderTime),
    reminderTime: habit?.reminderTime ?? '08:00',
    tickedBy: metric ?? 'hand',
    amount: metric ? { steps: String(atLeast), sleepMinutes: hours }[metric] : '',
  };
}

export function habitFields(answers: HabitAnswers): Pick<Habit, 'title' | 'reminderTime' | 'goal'> {
  const { title, hasReminder, reminderTime, tickedBy, amount } = answers;
  return {
    title,
    reminderTime: hasReminder ? reminderTime : null,
    goal: tickedBy === 'hand' ? null : parseGoal(tickedBy, amount),
  };
}
