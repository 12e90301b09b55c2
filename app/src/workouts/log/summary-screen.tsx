import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { WithRow } from '../../sync/with-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Caption } from '../../ui/text.tsx';
import { LogDetails } from './log-details.tsx';
import { LogMenu } from './log-menu.tsx';

export function SummaryScreen({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <WithRow entity="workoutLogs" id={logId}>
      {(log) => (
        <Screen
          title={t('workouts.done')}
          subtitle={
            <Row wrap>
              <Caption>{log.title}</Caption>
              <SyncPill entity="workoutLogs" id={log.id} />
            </Row>
          }
          actions={<LogMenu log={log} />}
          footer={
            <Button label={t('app.done')} kind="primary" large onPress={() => go.toTab('Today')} />
          }
        >
          <LogDetails log={log} isFresh />
        </Screen>
      )}
    </WithRow>
  );
}
