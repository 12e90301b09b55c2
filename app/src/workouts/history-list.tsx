import { distinctWorkouts } from '@coached/domain/devices/duplicates';
import { orderBy } from 'es-toolkit';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Awaited } from '../sync/awaited.tsx';
import { useHistory } from '../sync/use-rows.ts';
import { ExportLogs } from '../transfer/export-logs.tsx';
import { ImportOffer } from '../transfer/import-offer.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { Icon } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { LogRow } from './log/log-row.tsx';

export function HistoryList({ currentId }: { currentId?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, clientId } = usePerson();
  const { rows, isComplete, loadMore } = useHistory(scope, 'workoutLogs');
  const logs = useMemo(
    () => orderBy(distinctWorkouts(rows), ['date', 'startedAt'], ['desc']),
    [rows],
  );
  return (
    <List
      items={logs}
      currentId={currentId}
      onEndReached={loadMore}
      renderItem={(log) => <LogRow log={log} currentId={currentId} />}
      header={
        logs.length > 0 &&
        currentId === undefined && (
          <Card flush>
            <ListRow
              leading={<Icon glyph={BicepsFlexed} color="accent" />}
              title={t('workouts.muscles.weekly')}
              onPress={() => go.to('Muscles', { clientId })}
            />
            <ExportLogs />
          </Card>
        )
      }
      empty={
        isComplete ? (
          <Empty icon={Dumbbell} title={t('workouts.noHistory')} text={t('workouts.noHistoryHint')}>
            <ImportOffer />
          </Empty>
        ) : (
          <Awaited />
        )
      }
    />
  );
}
