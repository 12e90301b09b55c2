import { noAccess, type Problem } from '@coached/domain/contract/problem';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../strings/use-say.ts';
import { Awaited } from '../sync/awaited.tsx';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { Screen } from '../ui/screen.tsx';
import { DetailScreen } from './detail-screen.tsx';
import { useGo } from './use-go.ts';
import { HOME_TABS, useRole } from './use-role.ts';

/** Stands in for a screen that cannot be shown. */
export function DeadEnd({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const role = useRole();
  return (
    <Screen title={t('app.unavailable')}>
      <Empty
        icon={problem === noAccess ? Lock : SearchX}
        tone="neutral"
        title={useSay()(problem.message)}
      >
        <Button label={t('app.home')} onPress={() => go.toTab(HOME_TABS[role])} />
      </Empty>
    </Screen>
  );
}

/** Stands in for a screen whose rows have yet to arrive. */
export function AwaitedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('app.loading')}>
      <Awaited />
    </DetailScreen>
  );
}
