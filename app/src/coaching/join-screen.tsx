import { acceptInvite, joinForm } from '@coached/domain/coaching/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useCall } from '../sync/use-call.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { useSchemaForm } from '../ui/form.tsx';
import { toast } from '../ui/toast';
import { CoachCard } from './coach-card.tsx';
import { InviteField } from './invite-field.tsx';

export function JoinScreen({ code = '' }: { code?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { coachId } = useViewer();
  const { control, handleSubmit } = useSchemaForm(joinForm, { code });
  const joining = useCall(acceptInvite, () => {
    toast.success(t('coaching.join.done'));
    if (code) go.toTab('Today');
    else go.back();
  });
  const submit = (): void => void handleSubmit((values) => joining.mutate(values))();

  return (
    <DetailScreen title={t('coaching.join.title')} width="form">
      {coachId && joining.isIdle ? (
        <>
          <Banner text={t('coaching.join.taken')} />
          <CoachCard />
        </>
      ) : (
        <Card>
          <InviteField control={control} name="code" onSubmit={submit} />
          <ErrorBanner error={joining.error} />
          <Button
            label={t('coaching.join.accept')}
            kind="primary"
            large
            busy={joining.isPending}
            onPress={submit}
          />
        </Card>
      )}
    </DetailScreen>
  );
}
