import {
  deleteAccountWithCode,
  deleteAccountWithPasskey,
} from '@coached/domain/accounts/deletion-routes';
import { beginPasskeySignIn, requestCode } from '@coached/domain/accounts/routes';
import { listWaysIn } from '@coached/domain/accounts/security-routes';
import { beginExport } from '@coached/domain/transfer/routes';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { usePlatform } from '../platform/platform.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { useClient } from '../sync/use-client.ts';
import { useDownload } from '../transfer/use-download.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Text } from '../ui/text.tsx';
import { useViewer } from './person.tsx';
import { CodeDialog } from './security/code-dialog.tsx';
import { useSession } from './session.ts';

function Consequences(): ReactNode {
  const { t } = useTranslation();
  const download = useDownload();
  const isCoach = useViewer().roles.includes('coach');
  return (
    <Card title={t('accounts.deletion.whatGoes')}>
      <Text>{t('accounts.deletion.records')}</Text>
      <Text>{t('accounts.deletion.devices')}</Text>
      {isCoach && <Text>{t('accounts.deletion.coach')}</Text>}
      <Button
        label={t('transfer.export.title')}
        icon={FileDown}
        onPress={() => download(beginExport, {})}
      />
    </Card>
  );
}

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { email } = useSession();
  const { passkeys } = usePlatform();
  const hasPasskey = Boolean(useAnswer(listWaysIn, {}).data?.passkeys.length);

  // The sync that follows a deletion wipes this device, as it does every other.
  const mailing = useMutation({ mutationFn: () => client.api.call(requestCode, { email }) });
  const prompting = useMutation({
    async mutationFn() {
      const { challengeId, options } = await client.api.call(beginPasskeySignIn, {});
      const response = await passkeys?.get(options);
      if (response)
        await client.api
          .call(deleteAccountWithPasskey, { challengeId, response })
          .then(client.sync);
    },
  });

  return (
    <DetailScreen title={t('accounts.deletion.title')} subtitle={email} width="form">
      <Banner tone="red" text={t('accounts.deletion.warning')} />
      <Consequences />
      <Card title={t('accounts.deletion.prove')}>
        <ErrorBanner error={prompting.error ?? mailing.error} />
        {passkeys && hasPasskey && (
          <Button
            label={t('accounts.deletion.withPasskey')}
            kind="danger"
            busy={prompting.isPending}
            onPress={prompting.mutate}
          />
        )}
        <Button
          label={t('accounts.deletion.withCode')}
          kind="danger"
          busy={mailing.isPending}
          onPress={mailing.mutate}
        />
      </Card>
      {mailing.isSuccess && (
        <CodeDialog
          email={email}
          confirm={t('accounts.deletion.forGood')}
          destructive
          onCode={(code) => client.api.call(deleteAccountWithCode, { code }).then(client.sync)}
          onClose={mailing.reset}
        />
      )}
    </DetailScreen>
  );
}
