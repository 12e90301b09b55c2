import { createInvite, inviteForm, listInvites } from '@coached/domain/coaching/routes';
import { changesRoster } from '@coached/domain/sync/live';
import { pickBy } from 'es-toolkit';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT } from '../accounts/sign-in/email-input.ts';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { UnsavedGuard } from '../navigation/unsaved-guard.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { useCall } from '../sync/use-call.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { FormText, useSchemaForm } from '../ui/form.tsx';
import { PendingRow } from './pending/pending-row.tsx';

function RecentInvites(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const invites =
    useAnswer(listInvites, {}, { live: changesRoster, remember: true }).data?.invites ?? [];
  if (invites.length === 0) return null;
  return (
    <Card flush title={t('coaching.invite.recent')}>
      {invites.map((each) => (
        <PendingRow
          key={each.id}
          invite={each}
          onPress={() => go.to('PendingClient', { inviteId: each.id })}
        />
      ))}
    </Card>
  );
}

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { control, handleSubmit, formState } = useSchemaForm(inviteForm, { name: '', email: '' });
  const create = useCall(createInvite, ({ id }) => go.instead('PendingClient', { inviteId: id }));
  const submit = (): void => void handleSubmit((typed) => create.mutate(pickBy(typed, Boolean)))();
  return (
    <DetailScreen
      actions={
        <Button label={t('coaching.invite.importRoster')} onPress={() => go.to('Imports')} />
      }
      title={t('coaching.invite.title')}
      width="form"
    >
      <Card>
        <FormText
          control={control}
          name="name"
          label={t('coaching.invite.name')}
          hint={t('coaching.invite.nameHint')}
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
        <FormText
          {...EMAIL_INPUT}
          autoComplete="off"
          control={control}
          name="email"
          label={t('coaching.invite.email')}
          onSubmitEditing={submit}
        />
        <ErrorBanner error={create.error} />
        <Button
          label={t('coaching.invite.create')}
          kind="primary"
          icon={Ticket}
          large
          busy={create.isPending}
          onPress={submit}
        />
      </Card>
      <RecentInvites />
      <UnsavedGuard when={formState.isDirty} saving={create} />
    </DetailScreen>
  );
}
