import type { Badge } from '@coached/domain/achievements/badge';
import { habitCheck } from '@coached/domain/habits/check';
import { type HabitAnswers, habitFields } from '@coached/domain/habits/form';
import type { Habit } from '@coached/domain/habits/habit';
import { usualWeekdays } from '@coached/domain/habits/schedule';
import { clientScope, type Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { differenceBy, isEqual, pickBy, xor } from 'es-toolkit';
import { streakBadgesOf } from '../achievements/streak-badges.ts';
import type { Client } from '../client.ts';

/** Whose habits these are. */
interface Owner {
  scope: Scope;
  today: Day;
}

export function addHabit(
  client: Client,
  { scope, today }: Owner,
  answers: HabitAnswers,
): Promise<void> {
  const habit = {
    ...habitFields(answers),
    id: client.newId(),
    assignedBy: scope === clientScope(client.userId) ? null : client.userId,
    schedules: [{ from: today, weekdays: answers.weekdays }],
  };
  return client.command((command) => command.create(scope, 'habits', habit));
}

export function changeHabit(
  client: Client,
  { scope, today }: Owner,
  habit: Habit,
  answers: HabitAnswers,
): Promise<void> {
  const { weekdays } = answers;
  const fields = pickBy(habitFields(answers), (value, field) => !isEqual(value, habit[field]));
  return client.command((command) => {
    if (Object.keys(fields).length > 0) command.edit(scope, 'habits', habit.id, fields);
    if (xor(weekdays, usualWeekdays(habit)).length === 0) return;
    command.act(scope, 'rescheduleHabit', { habitId: habit.id, from: today, weekdays });
  });
}

/** With no weekdays, the habit is archived. */
export function setWeekdays(
  client: Client,
  { scope, today }: Owner,
  habitId: string,
  weekdays: number[],
): Promise<void> {
  return client.command((command) =>
    command.act(scope, 'rescheduleHabit', { habitId, from: today, weekdays }),
  );
}

/** Gives the badge that the tick earned, if any. */
export async function tickHabit(
  client: Client,
  owner: Owner,
  habitId: string,
  date: Day,
  done: boolean,
): Promise<Badge | undefined> {
  const before = streakBadgesOf(client, owner);
  const check = habitCheck(habitId, date, done, owner.today);
  await client.command((command) => command.create(owner.scope, 'habitChecks', check));
  return differenceBy(streakBadgesOf(client, owner), before, ({ id }) => id).at(-1);
}
