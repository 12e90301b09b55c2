import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { facts } from '../../strings/facts.ts';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { WithRow } from '../../sync/with-row.tsx';
import { useDates } from '../../time/use-dates.ts';
import { Split } from '../../ui/split.tsx';
import { HistoryList } from '../history-list.tsx';
import { LogDetails } from './log-details.tsx';
import { LogMenu } from './log-menu.tsx';

function Log({ log }: { log: WorkoutLog }): ReactNode {
  const { isViewer, displayName, today } = usePerson();
  return (
    <DetailScreen
      title={log.title}
      subtitle={facts(!isViewer && displayName, useDates().near(log.date, today))}
      actions={
        isViewer && (
          <>
            <SyncPill entity="workoutLogs" id={log.id} />
            <LogMenu log={log} />
          </>
        )
      }
    >
      <LogDetails log={log} />
    </DetailScreen>
  );
}

export function LogScreen({ logId, clientId }: { logId: string; clientId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ForPerson clientId={clientId}>
      <Split listTitle={t('workouts.history')} list={<HistoryList currentId={logId} />}>
        <WithRow entity="workoutLogs" id={logId}>
          {(log) => <Log log={log} />}
        </WithRow>
      </Split>
    </ForPerson>
  );
}
