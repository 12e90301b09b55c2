import type { DailyActivity } from '../activity/activity.ts';
import { day, flag, type Infer, record, rowId, uuid } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import { addDays, type Day, isDay } from '../time/day.ts';
import { type Habit, habits } from './habit.ts';
import { isDueOn } from './schedule.ts';

function checkId(habitId: string, date: Day): string {
  return `${habitId}:${date}`;
}

export function mayCheck(date: Day, today: Day): boolean {
  return date === today || date === addDays(today, -1);
}

const schema = record({
  id: rowId,
  habitId: uuid,
  date: day,
  done: flag,
  /** The day that it was on the device. A check is judged by this, however late it syncs. */
  madeOn: day,
})
  .test('id', message('form.invalid'), ({ id, habitId, date }) => id === checkId(habitId, date))
  .test(
    'timely',
    message('habits.tooLate'),
    ({ date, madeOn }) => isDay(madeOn) && mayCheck(date, madeOn),
  );

export type HabitCheck = Infer<typeof schema>;

export const habitChecks = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: [] },
  parent: { entity: habits, field: 'habitId' },
  shelf: { kind: 'history', field: 'date' },
});

export function habitCheck(habitId: string, date: Day, done = true, madeOn = date): HabitCheck {
  return { id: checkId(habitId, date), habitId, date, done, madeOn };
}

/** The checks that this activity earns a habit. */
export function checksFromActivity(habit: Habit, activity: readonly DailyActivity[]): HabitCheck[] {
  const { goal } = habit;
  if (!goal) return [];
  return activity
    .filter((row) => (row[goal.metric] ?? 0) >= goal.atLeast && isDueOn(habit, row.date))
    .map(({ date }) => habitCheck(habit.id, date));
}
