import { streakBadgesOf } from '@coached/client/achievements/streak-badges';
import type { Badge } from '@coached/domain/achievements/badge';
import { usePerson } from '../accounts/person.tsx';
import { useHabits } from '../habits/use-habits.ts';
import { useClient } from '../sync/use-client.ts';
import { useRows } from '../sync/use-rows.ts';

export function useStreakBadges(): Badge[] {
  const person = usePerson();
  return streakBadgesOf(useClient(), person, useRows(person.scope, 'badges'), useHabits());
}
