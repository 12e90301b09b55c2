import {
  ACHIEVEMENT_TABLES,
  type Achievements,
  achievementsOf,
} from '@coached/client/achievements/achievements';
import { BEFORE_ALL_LOGS, canReplay, needsReplay } from '@coached/client/achievements/replay';
import { useMemo } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { useClient, useSelected } from '../sync/use-client.ts';
import { useShelf, useTables } from '../sync/use-rows.ts';

export function useAchievements(): Achievements {
  const client = useClient();
  const { scope, today } = usePerson();
  useShelf(
    scope,
    'workoutLogs',
    useSelected(() => needsReplay(client, scope)) ? BEFORE_ALL_LOGS : today,
  );
  const replays = useSelected(() => canReplay(client, scope));
  const sources = useTables(scope, ACHIEVEMENT_TABLES);
  return useMemo(
    () => achievementsOf(client, scope, sources, replays),
    [client, scope, sources, replays],
  );
}
