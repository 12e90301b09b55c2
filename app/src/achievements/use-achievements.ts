import { type Achievements, achievementsOf } from '@coached/client/achievements/achievements';
import { useMemo } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { useClient } from '../sync/use-client.ts';
import { useRows } from '../sync/use-rows.ts';

export function useAchievements(): Achievements {
  const client = useClient();
  const { scope } = usePerson();
  const workoutLogs = useRows(scope, 'workoutLogs');
  const exerciseRecords = useRows(scope, 'exerciseRecords');
  const personalBests = useRows(scope, 'personalBests');
  const badges = useRows(scope, 'badges');
  return useMemo(
    () => achievementsOf(client, scope, { workoutLogs, exerciseRecords, personalBests, badges }),
    [client, scope, workoutLogs, exerciseRecords, personalBests, badges],
  );
}
