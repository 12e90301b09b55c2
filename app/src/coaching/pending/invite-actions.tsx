import { INVITE_DAYS } from '@coached/domain/coaching/invite';
import { mailInvite, renewInvite, revokeInvite } from '@coached/domain/coaching/pending';
import type { Invite } from '@coached/domain/coaching/routes';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useCall } from '../../sync/use-call.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Row } from '../../ui/layout.tsx';
import { toast } from '../../ui/toast';

export function InviteActions({
  invite: { id: inviteId, email },
  onChange,
}: {
  invite: Invite;
  onChange: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [isRevoking, setRevoking] = useState(false);

  function report(outcome: string): void {
    toast.success(outcome);
    onChange();
  }

  const mail = useCall(mailInvite, () => report(t('coaching.pending.mailed', { email })));
  const renew = useCall(renewInvite, () =>
    report(t('coaching.pending.renewed', { days: INVITE_DAYS })),
  );
  const revoke = useCall(revokeInvite, () => go.toTab('Clients'));
  return (
    <>
      <Row wrap>
        {email !== null && (
          <Button
            label={t('coaching.pending.mail')}
            icon={Mail}
            grow
            busy={mail.isPending}
            onPress={() => mail.mutate({ inviteId })}
          />
        )}
        <Button
          label={t('coaching.pending.renew')}
          icon={RefreshCw}
          grow
          busy={renew.isPending}
          onPress={() => renew.mutate({ inviteId })}
        />
        <Button
          label={t('coaching.pending.revoke')}
          kind="danger"
          grow
          onPress={() => setRevoking(true)}
        />
      </Row>
      <ErrorBanner error={mail.error ?? renew.error} />
      {isRevoking && (
        <Confirm
          title={t('coaching.pending.revokeTitle')}
          text={t('coaching.pending.revokeText')}
          confirm={t('coaching.pending.revoke')}
          destructive
          onConfirm={() => revoke.mutateAsync({ inviteId })}
          onClose={() => setRevoking(false)}
        />
      )}
    </>
  );
}
