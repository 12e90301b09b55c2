import { acceptInvite, joinForm } from '@coached/domain/coaching/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useCall } from '../sync/use-call.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { useSchemaForm } from '../ui/form.tsx';
import { CoachCard } from './coach-card.tsx';
import { InviteField } from './invite-field.tsx';

export function JoinScreen({ code = '' }: { code?: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(joinForm, { code });
  const accept = useCall(acceptInvite);
  const submit = (): void => void handleSubmit((values) => accept.mutate(values))();
  return (
    <DetailScreen title={t('coaching.join.title')} width="form">
      {useViewer().coachId ? (
        <CoachCard />
      ) : (
        <Card>
          <InviteField control={control} name="code" onSubmit={submit} />
          <ErrorBanner error={accept.error} />
          <Button
            label={t('coaching.join.accept')}
            kind="primary"
            large
            busy={accept.isPending}
            onPress={submit}
          />
        </Card>
      )}
    </DetailScreen>
  );
}
