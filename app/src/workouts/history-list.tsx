import { secondsBetween } from '@coached/domain/time/instant';
import { setCount } from '@coached/domain/workouts/log';
import { orderBy } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { facts } from '../strings/facts.ts';
import { Awaited } from '../sync/awaited.tsx';
import { SyncPill } from '../sync/sync-pill.tsx';
import { useHistory } from '../sync/use-rows.ts';
import { useDates } from '../time/use-dates.ts';
import { Empty } from '../ui/empty.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { useAmounts } from '../units/use-amounts.ts';

export function HistoryList({ currentId }: { currentId?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const amounts = useAmounts();
  const { scope, today, clientId, isViewer } = usePerson();
  const { rows, isComplete, loadMore } = useHistory(scope, 'workoutLogs');
  const logs = useMemo(() => orderBy(rows, ['date', 'startedAt'], ['desc']), [rows]);
  return (
    <List
      items={logs}
      onEndReached={loadMore}
      renderItem={(log) => (
        <ListRow
          title={log.title}
          detail={facts(
            dates.near(log.date, today),
            amounts.minutes(secondsBetween(log.startedAt, log.endedAt)),
            amounts.full(setCount(log), 'sets'),
          )}
          trailing={
            isViewer ? (
              <SyncPill entity="workoutLogs" id={log.id} quiet={currentId !== undefined} />
            ) : undefined
          }
          current={log.id === currentId}
          onPress={() => go.to('WorkoutLog', { logId: log.id, clientId })}
        />
      )}
      empty={
        isComplete ? (
          <Empty
            icon={Dumbbell}
            title={t('workouts.noHistory')}
            text={t('workouts.noHistoryHint')}
          />
        ) : (
          <Awaited />
        )
      }
    />
  );
}
