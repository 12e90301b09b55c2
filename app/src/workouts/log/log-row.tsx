import { syncStateOf } from '@coached/client/sync/unsent';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { sourceName } from '../../strings/source-name.ts';
import { StatePill } from '../../sync/sync-pill.tsx';
import { useSelected } from '../../sync/use-client.ts';
import { useDates } from '../../time/use-dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useLogSize } from './use-log-size.ts';

export function LogRow({ log, currentId }: { log: WorkoutLog; currentId?: string }): ReactNode {
  const go = useGo();
  const dates = useDates();
  const size = useLogSize(log);
  const { today, clientId } = usePerson();
  const state = useSelected((client) => syncStateOf(client.outbox(), 'workoutLogs', log.id));
  return (
    <ListRow
      title={log.title}
      detail={facts(dates.near(log.date, today), size, log.origin && sourceName(log.origin.source))}
      trailing={state === 'synced' ? undefined : <StatePill state={state} />}
      current={log.id === currentId}
      onPress={() => go.to('WorkoutLog', { logId: log.id, clientId })}
    />
  );
}
