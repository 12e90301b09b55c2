import type { Route } from '@coached/domain/contract/route';
import { useTranslation } from 'react-i18next';
import { documents } from '../platform/documents';
import { usePlatform } from '../platform/platform.ts';
import { useClient } from '../sync/use-client.ts';
import { toast } from '../ui/toast';
import { useAttempt } from '../ui/use-attempt.ts';

/** Gives a function that asks for a signed path, and has the browser save what it serves. */
export function useDownload(): <Input extends object>(
  route: Route<Input, { path: string }, unknown>,
  input: NoInfer<Input>,
) => void {
  const { t } = useTranslation();
  const client = useClient();
  const { serverUrl } = usePlatform().network;
  const attempt = useAttempt();
  return (route, input) =>
    attempt(
      // So that it holds what has only just been logged.
      client
        .sync()
        .then(() => client.api.call(route, input))
        .then(({ path }) => documents.download(serverUrl + path))
        .then(() => toast(t('transfer.export.begun'))),
    );
}
