import type { Habit } from '@coached/domain/habits/habit';
import { type HabitStanding, habitStandings } from '@coached/domain/habits/standing';
import type { Row } from '@coached/domain/sync/entities';
import type { Day } from '@coached/domain/time/day';
import { weakMapMemoize } from 'reselect';
import { usePerson } from '../accounts/person.tsx';
import { useRows } from '../sync/use-rows.ts';

// Several parts of one screen ask, and share the answer.
const standingsOf = weakMapMemoize(
  (
    habits: readonly Habit[],
    habitRecords: readonly Row<'habitRecords'>[],
    habitChecks: readonly Row<'habitChecks'>[],
    today: Day,
  ) => habitStandings({ habits, habitRecords, habitChecks }, today),
);

export function useHabits(): HabitStanding[] {
  const { scope, today } = usePerson();
  return standingsOf(
    useRows(scope, 'habits'),
    useRows(scope, 'habitRecords'),
    useRows(scope, 'habitChecks'),
    today,
  );
}
