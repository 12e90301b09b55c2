import { answerTo } from '@coached/client/api';
import { beginImport } from '@coached/domain/transfer/routes';
import { useMutation } from '@tanstack/react-query';
import { pick } from 'es-toolkit';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { documents } from '../platform/documents';
import type { ChosenDocument } from '../platform/documents-port.ts';
import { usePlatform } from '../platform/platform.ts';
import { useClient } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Caption } from '../ui/text.tsx';
import { useAttempt } from '../ui/use-attempt.ts';

export function FileChooser(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { api } = useClient();
  const { serverUrl } = usePlatform().network;
  const [share, setShare] = useState(0);

  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn({ file, stop }: { file: ChosenDocument; stop: AbortController }) {
      setShare(0);
      const { id, path } = await api.call(beginImport, pick(file, ['name', 'bytes']));
      await answerTo(file.upload(serverUrl + path, { signal: stop.signal, onProgress: setShare }));
      return id;
    },
  });
  const attempt = useAttempt();

  async function chooseAndSend(): Promise<void> {
    const file = await documents.choose();
    if (file)
      mutate({ file, stop: new AbortController() }, { onSuccess: (id) => go.to('Import', { id }) });
  }

  if (isPending) {
    return (
      <Card title={t('transfer.states.uploading')}>
        <Caption>{variables.file.name}</Caption>
        <ProgressBar label={t('transfer.states.uploading')} value={share} max={1} />
        <Button label={t('app.cancel')} onPress={() => variables.stop.abort()} />
      </Card>
    );
  }
  return (
    <>
      {!variables?.stop.signal.aborted && <ErrorBanner error={error} />}
      <Empty icon={FileUp} title={t('transfer.invitation')} text={t('transfer.invitationHint')}>
        <Button
          label={t('transfer.choose')}
          kind="primary"
          large
          onPress={() => attempt(chooseAndSend())}
        />
      </Empty>
    </>
  );
}
