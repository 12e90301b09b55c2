import { type Badge, badgesForStreak } from '@coached/domain/achievements/badge';
import { maxBy } from 'es-toolkit';
import { usePerson } from '../accounts/person.tsx';
import { useHabits } from '../habits/use-habits.ts';
import { useClient } from '../sync/use-client.ts';
import { useRows } from '../sync/use-rows.ts';

/** Those that the server has awarded, and those that it will once this device's checks reach it. */
export function useStreakBadges(): Badge[] {
  const at = useClient().now();
  const awarded = useRows(usePerson().scope, 'badges').filter(({ type }) => type === 'streak');
  const best = maxBy(useHabits(), ({ streak }) => streak.longest);
  if (!best) return awarded;
  return [
    ...awarded,
    ...badgesForStreak({ habitId: best.id, longest: best.streak.longest, at }, awarded),
  ];
}
