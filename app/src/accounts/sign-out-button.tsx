import { isUnsent } from '@coached/client/sync/unsent';
import { runningWorkout } from '@coached/client/workouts/player';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelected } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { useSession } from './session.ts';

/** Signing out wipes the device, so it asks first if anything exists only here. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const attempt = useAttempt();
  const count = useSelected(
    (client) =>
      client.outbox().filter(isUnsent).length +
      client.uploads.waiting().length +
      (client.draft(runningWorkout) ? 1 : 0),
  );
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t('accounts.signOut.action')}
        icon={LogOut}
        onPress={() => (count > 0 ? setAsking(true) : attempt(signOut()))}
      />
      {isAsking && (
        <Confirm
          title={t('accounts.signOut.title')}
          text={t('accounts.signOut.unsent', { count })}
          confirm={t('accounts.signOut.anyway')}
          destructive
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
