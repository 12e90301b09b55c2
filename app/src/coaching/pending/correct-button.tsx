import { correctPendingClient, pendingClientForm } from '@coached/domain/coaching/pending';
import type { Invite } from '@coached/domain/coaching/routes';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT } from '../../accounts/sign-in/email-input.ts';
import { useCall } from '../../sync/use-call.ts';
import { IconButton } from '../../ui/button.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';

interface Props {
  invite: Invite;
  onChange: () => void;
}

function CorrectDialog({ invite, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(pendingClientForm, {
    name: invite.name ?? '',
    email: invite.email ?? '',
  });
  const call = useCall(correctPendingClient, onChange);
  return (
    <SaveDialog
      title={t('coaching.pending.correct')}
      form={form}
      onSave={({ name, email }) =>
        call.mutateAsync({ inviteId: invite.id, name, email: email || null })
      }
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('coaching.pending.name')}
        autoCapitalize="words"
      />
      <FormText
        {...EMAIL_INPUT}
        autoComplete="off"
        control={form.control}
        name="email"
        label={t('coaching.invite.email')}
        hint={invite.email ? t('coaching.pending.newCode') : undefined}
      />
    </SaveDialog>
  );
}

export function CorrectButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('coaching.pending.correct')}
        icon={Pencil}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CorrectDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
