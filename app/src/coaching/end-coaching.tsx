import { endCoachLink } from '@coached/domain/coaching/routes';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useCall } from '../sync/use-call.ts';
import { IconButton } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';

/** The coach's way to end the link with the client on screen. */
export function EndCoaching(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id: clientId, displayName: name } = usePerson();
  const end = useCall(endCoachLink, () => go.toTab('Clients'));
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton label={t('coaching.link.end')} icon={UserMinus} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('coaching.link.endTitle', { name })}
          text={t('coaching.link.endForCoach', { name })}
          confirm={t('coaching.link.end')}
          destructive
          onConfirm={() => end.mutateAsync({ clientId })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
