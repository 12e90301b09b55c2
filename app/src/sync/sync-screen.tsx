import { hasFailed, isUnsent } from '@coached/client/sync/unsent';
import { sortBy } from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadRow } from '../media/upload-row.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { Empty } from '../ui/empty.tsx';
import { List } from '../ui/list.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { UnsentRow } from './unsent-row.tsx';
import { useClient, useSelected } from './use-client.ts';
import { useSyncSummary } from './use-sync-summary.ts';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const { label, advice, icon, tone } = useSyncSummary();
  const writes = sortBy(useSelected(() => client.outbox()).filter(isUnsent), ['sequence']);
  const unsent = [
    ...writes.map((entry) => ({ ...entry, id: entry.write.writeId })),
    ...useSelected(() => client.uploads.waiting()).map((upload) => ({ ...upload, id: upload.key })),
  ];
  const [discarding, setDiscarding] = useState<(typeof unsent)[number]>();
  const anyFailed = unsent.some(hasFailed);

  return (
    <DetailScreen
      title={t('sync.title')}
      fill
      actions={
        <Button
          label={anyFailed ? t('app.retry') : t('sync.now')}
          kind={anyFailed ? 'primary' : 'secondary'}
          icon={RefreshCw}
          onPress={() => attempt(client.retryFailed())}
        />
      }
    >
      <List
        items={unsent}
        header={unsent.length > 0 && <Banner text={advice} icon={icon} tone={tone} />}
        renderItem={(item) =>
          'write' in item ? (
            <UnsentRow entry={item} onDiscard={() => setDiscarding(item)} />
          ) : (
            <UploadRow upload={item} onDiscard={() => setDiscarding(item)} />
          )
        }
        empty={<Empty icon={icon} tone={tone} title={label} text={advice} />}
      />
      {discarding !== undefined && (
        <Confirm
          title={t('sync.discard.title')}
          text={t('sync.discard.text')}
          confirm={t('app.discard')}
          destructive
          onClose={() => setDiscarding(undefined)}
          onConfirm={() => ('write' in discarding ? client : client.uploads).discard(discarding.id)}
        />
      )}
    </DetailScreen>
  );
}
