import { HABIT_TABLES, type HabitStanding, habitStandings } from '@coached/domain/habits/standing';
import { weakMapMemoize } from 'reselect';
import { usePerson } from '../accounts/person.tsx';
import { useTables } from '../sync/use-rows.ts';

// Several parts of one screen ask, and share the answer.
const standingsOf = weakMapMemoize(habitStandings);

export function useHabits(): HabitStanding[] {
  const { scope, today } = usePerson();
  return standingsOf(useTables(scope, HABIT_TABLES), today);
}
