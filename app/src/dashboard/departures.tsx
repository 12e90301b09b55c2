import { defineDraft } from '@coached/client/store/drafts';
import type { Dashboard } from '@coached/domain/dashboard/routes';
import type { Instant } from '@coached/domain/time/instant';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { useDraft } from '../sync/use-client.ts';
import { useCommand } from '../sync/use-command.ts';
import { Banner } from '../ui/banner.tsx';

const dismissedThrough = defineDraft<Instant>('departures dismissed');

/** Names those who have lately left, since one row fewer in a long list goes unnoticed. */
export function Departures({ left = [] }: Partial<Pick<Dashboard, 'left'>>): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const seen = useDraft(dismissedThrough) ?? '';
  const unseen = left.filter(({ endedAt }) => endedAt > seen);
  const [newest] = unseen;
  return (
    newest && (
      <Banner
        icon={UserMinus}
        text={t('dashboard.left', {
          names: facts(...unseen.map(({ displayName }) => displayName)),
        })}
        onDismiss={() => run((command) => command.setDraft(dismissedThrough, newest.endedAt))}
      />
    )
  );
}
