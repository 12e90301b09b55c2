import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { WithRow } from '../../sync/with-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { LogDetails } from './log-details.tsx';
import { LogMenu } from './log-menu.tsx';

export function SummaryScreen({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <WithRow entity="workoutLogs" id={logId}>
      {(log) => (
        <Screen
          eyebrow={log.title}
          title={t('workouts.done')}
          actions={<LogMenu log={log} />}
          footer={
            <Button label={t('app.done')} kind="primary" large onPress={() => go.toTab('Today')} />
          }
        >
          <LogDetails log={log} />
        </Screen>
      )}
    </WithRow>
  );
}
