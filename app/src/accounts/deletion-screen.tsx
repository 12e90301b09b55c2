import {
  deleteAccountWithCode,
  deleteAccountWithPasskey,
} from '@coached/domain/accounts/deletion-routes';
import { beginExport } from '@coached/domain/transfer/routes';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useClient } from '../sync/use-client.ts';
import { useDownload } from '../transfer/use-download.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Text } from '../ui/text.tsx';
import { useViewer } from './person.tsx';
import { ProofCard } from './security/proof-card.tsx';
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
  // The sync that follows a deletion wipes this device, as it does every other.
  return (
    <DetailScreen title={t('accounts.deletion.title')} subtitle={email} width="form">
      <Banner tone="red" text={t('accounts.deletion.warning')} />
      <Consequences />
      <ProofCard
        destructive
        labels={{
          withPasskey: t('accounts.deletion.withPasskey'),
          withCode: t('accounts.deletion.withCode'),
          confirm: t('accounts.deletion.forGood'),
        }}
        onPasskey={(answer) => client.api.call(deleteAccountWithPasskey, answer).then(client.sync)}
        onCode={(code) => client.api.call(deleteAccountWithCode, { code }).then(client.sync)}
      />
    </DetailScreen>
  );
}
