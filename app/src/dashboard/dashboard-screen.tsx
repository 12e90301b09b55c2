import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { useIsWide } from '../ui/theme.ts';
import { ClientList } from './client-list.tsx';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  return (
    <TabScreen
      title={t('dashboard.title')}
      width="full"
      fill
      actions={
        <Button
          label={t('coaching.invite.title')}
          kind="primary"
          icon={UserPlus}
          iconOnly={!isWide}
          onPress={() => go.to('Invite')}
        />
      }
    >
      <ClientList asTable={isWide} />
    </TabScreen>
  );
}
