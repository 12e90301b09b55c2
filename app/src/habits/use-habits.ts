import { type HabitStanding, habitStandings } from '@coached/domain/habits/standing';
import { useMemo } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { useRows } from '../sync/use-rows.ts';

export function useHabits(): HabitStanding[] {
  const { scope, today } = usePerson();
  const habits = useRows(scope, 'habits');
  const habitRecords = useRows(scope, 'habitRecords');
  const habitChecks = useRows(scope, 'habitChecks');
  return useMemo(
    () => habitStandings({ habits, habitRecords, habitChecks }, today),
    [habits, habitRecords, habitChecks, today],
  );
}
