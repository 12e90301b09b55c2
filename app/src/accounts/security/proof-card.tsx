import { beginPasskeySignIn, requestCode } from '@coached/domain/accounts/routes';
import { listWaysIn } from '@coached/domain/accounts/security-routes';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform.ts';
import { useAnswer } from '../../sync/use-answer.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Text } from '../../ui/text.tsx';
import { useSession } from '../session.ts';
import { CodeDialog } from './code-dialog.tsx';

interface Props {
  labels: { withPasskey: string; withCode: string; confirm: string };
  text?: string;
  destructive?: boolean;
  onPasskey: (answer: { challengeId: string; response: { id: string } }) => Promise<unknown>;
  onCode: (code: string) => Promise<unknown>;
}

/** Has the user show that the account is theirs, by a passkey or a mailed code. */
export function ProofCard({ labels, text, destructive, onPasskey, onCode }: Props): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const { email } = useSession();
  const { passkeys } = usePlatform();
  const hasPasskey = Boolean(useAnswer(listWaysIn, {}).data?.passkeys.length);
  const mailing = useMutation({ mutationFn: () => api.call(requestCode, { email }) });
  const prompting = useMutation({
    async mutationFn() {
      const { challengeId, options } = await api.call(beginPasskeySignIn, {});
      const response = await passkeys?.get(options);
      if (response) await onPasskey({ challengeId, response });
    },
  });
  const kind = destructive ? 'danger' : 'secondary';
  return (
    <Card title={t('accounts.proof.title')}>
      {text !== undefined && <Text>{text}</Text>}
      <ErrorBanner error={prompting.error ?? mailing.error} />
      {passkeys && hasPasskey && (
        <Button
          label={labels.withPasskey}
          kind={kind}
          busy={prompting.isPending}
          onPress={prompting.mutate}
        />
      )}
      <Button
        label={labels.withCode}
        kind={kind}
        busy={mailing.isPending}
        onPress={mailing.mutate}
      />
      {mailing.isSuccess && (
        <CodeDialog
          email={email}
          confirm={labels.confirm}
          destructive={destructive}
          onCode={onCode}
          onClose={mailing.reset}
        />
      )}
    </Card>
  );
}
