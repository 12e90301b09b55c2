import { endCoachLink } from '@coached/domain/coaching/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useCall } from '../sync/use-call.ts';
import { Confirm } from '../ui/dialog.tsx';

/** The coach's way to end the link with the client on screen. */
export function EndCoachingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id: clientId, displayName: name } = usePerson();
  const end = useCall(endCoachLink, () => go.toTab('Clients'));
  return (
    <Confirm
      title={t('coaching.link.endTitle', { name })}
      text={t('coaching.link.endForCoach', { name })}
      confirm={t('coaching.link.end')}
      destructive
      onConfirm={() => end.mutateAsync({ clientId })}
      onClose={onClose}
    />
  );
}
