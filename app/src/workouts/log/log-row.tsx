import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { sourceName } from '../../strings/source-name.ts';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { useDates } from '../../time/use-dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useLogSize } from './use-log-size.ts';

export function LogRow({ log, currentId }: { log: WorkoutLog; currentId?: string }): ReactNode {
  const go = useGo();
  const dates = useDates();
  const size = useLogSize(log);
  const { today, clientId, isViewer } = usePerson();
  return (
    <ListRow
      title={log.title}
      detail={facts(dates.near(log.date, today), size, log.origin && sourceName(log.origin.source))}
      trailing={
        isViewer ? (
          <SyncPill entity="workoutLogs" id={log.id} quiet={currentId !== undefined} />
        ) : undefined
      }
      current={log.id === currentId}
      onPress={() => go.to('WorkoutLog', { logId: log.id, clientId })}
    />
  );
}
