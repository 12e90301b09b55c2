import { badgesForStreak } from '@coached/domain/achievements/badge';
import type { HabitCheck } from '@coached/domain/habits/check';
import type { Habit } from '@coached/domain/habits/habit';
import { foldChecks, isSettled, longestStreak } from '@coached/domain/habits/streak';
import type { Scope } from '@coached/domain/sync/scope';
import { replaceRows } from '../sync/put.ts';
import { readRows } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

/**
 * Keeps a habit's record a function of its checks, and awards its badges. All its checks are read
 * again only for one that arrives late, or with `changed` left out.
 */
export async function updateStreak(
  writer: Writer,
  scope: Scope,
  habit: Habit,
  changed?: readonly HabitCheck[],
): Promise<void> {
  const { db, now } = writer;
  const anyOf = [habit.id];
  const before = await readRows(db, scope, 'habitRecords', { field: 'id', anyOf });
  const [stored] = before;
  const summary = changed?.every(({ date }) => !isSettled(stored, date))
    ? foldChecks(habit, stored, changed)
    : foldChecks(
        habit,
        undefined,
        await readRows(db, scope, 'habitChecks', { field: 'habitId', anyOf }),
      );
  await replaceRows(writer, scope, 'habitRecords', { before, after: [summary] });

  const longest = longestStreak(habit, summary);
  if (stored && longest <= longestStreak(habit, stored)) return;
  const after = badgesForStreak(
    { habitId: habit.id, longest, at: now },
    await readRows(db, scope, 'badges'),
  );
  await replaceRows(writer, scope, 'badges', { before: [], after });
}
