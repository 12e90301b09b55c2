import {
  listWaysIn,
  proveWithCode,
  proveWithPasskey,
} from '@coached/domain/accounts/security-routes';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { usePlatform } from '../../platform/platform.ts';
import { Unanswered } from '../../sync/answered.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { useClient } from '../../sync/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { PromptRefused, registerPasskey } from '../sign-in/use-door.ts';
import { EmailCard } from './email-card.tsx';
import { ProofCard } from './proof-card.tsx';
import { WayInRow } from './way-in-row.tsx';

function AddPasskey({ onAdded }: { onAdded: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const { passkeys } = usePlatform();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => registerPasskey(api, passkeys),
    onSuccess: onAdded,
  });
  return (
    <Stack style={{ padding: 16, paddingTop: 4 }}>
      <Caption>{t('accounts.passkey.why')}</Caption>
      {error instanceof PromptRefused ? (
        <Banner text={t('accounts.passkey.refused')} />
      ) : (
        <ErrorBanner error={error} />
      )}
      {passkeys && (
        <Button
          label={t('accounts.passkey.create')}
          icon={Plus}
          busy={isPending}
          onPress={mutate}
        />
      )}
    </Stack>
  );
}

function WaysIn(): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const { data, error, refetch } = useAnswer(listWaysIn, {});
  if (!data) return <Unanswered error={error} refetch={refetch} />;
  if (!data.isProved)
    return (
      <ProofCard
        text={t('accounts.proof.why')}
        labels={{
          withPasskey: t('accounts.proof.withPasskey'),
          withCode: t('accounts.code.send'),
          confirm: t('app.continue'),
        }}
        onPasskey={(answer) => api.call(proveWithPasskey, answer).then(refetch)}
        onCode={(code) => api.call(proveWithCode, { code }).then(refetch)}
      />
    );
  return (
    <>
      <EmailCard />
      <Card flush title={t('accounts.security.passkeys')}>
        {data.passkeys.map((each) => (
          <WayInRow key={each.id} {...each} kind="passkey" onChanged={refetch} />
        ))}
        <AddPasskey onAdded={refetch} />
      </Card>
      <Card flush title={t('accounts.security.sessions')}>
        {data.sessions.map((each) => (
          <WayInRow key={each.id} {...each} kind="session" onChanged={refetch} />
        ))}
      </Card>
    </>
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('accounts.security.title')} width="form">
      <WaysIn />
    </DetailScreen>
  );
}
