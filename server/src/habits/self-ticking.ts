import type { DailyActivity } from '@coached/domain/activity/activity';
import { checksFromActivity } from '@coached/domain/habits/check';
import type { Habit } from '@coached/domain/habits/habit';
import { createRow } from '@coached/domain/sync/change';
import { idIn, type Scope } from '@coached/domain/sync/scope';
import { toInstant } from '@coached/domain/time/instant';
import { todayOf } from '../accounts/users.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRows } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

/** So that a tick or untick by hand always beats a device's. */
const BEFORE_ANY_TAP = toInstant(0);

export function tickFromActivity(
  writer: Writer,
  scope: Scope,
  habits: readonly Habit[],
  activity: readonly DailyActivity[],
): Promise<void> {
  const checks = habits.flatMap((habit) => checksFromActivity(habit, activity));
  return commitChanges(
    writer,
    scope,
    checks.map((check) => createRow('habitChecks', check)),
    BEFORE_ANY_TAP,
  );
}

/** A new goal may already have been met today. Earlier days stay as they were. */
export async function tickToday(writer: Writer, scope: Scope, habit: Habit): Promise<void> {
  const { db, now } = writer;
  const anyOf = [await todayOf(db, idIn(scope), now)];
  await tickFromActivity(
    writer,
    scope,
    [habit],
    await readRows(db, scope, 'dailyActivities', { field: 'date', anyOf }),
  );
}
