import type { DashboardClient } from '@coached/domain/dashboard/routes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { IconButton } from '../../ui/button.tsx';
import { useShortcut } from '../../ui/use-shortcut';
import type { OpenClient } from '../roster/compact-row.tsx';

/** J and K step through the listed clients, staying on the same section. Gives buttons that do so too. */
export function useStepper(clients: readonly DashboardClient[], open: OpenClient): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const index = clients.findIndex(({ id }) => id === open.clientId);
  const [previous, next] = [clients[index - 1], clients[index + 1]];
  const show = (client: DashboardClient | undefined): void =>
    client && go.to('Client', { ...open, clientId: client.id });
  useShortcut('k', () => show(previous));
  useShortcut('j', () => show(next));
  return (
    <>
      <IconButton
        label={t('dashboard.previous')}
        icon={ChevronUp}
        disabled={!previous}
        onPress={() => show(previous)}
      />
      <IconButton
        label={t('dashboard.next')}
        icon={ChevronDown}
        disabled={!next}
        onPress={() => show(next)}
      />
    </>
  );
}
