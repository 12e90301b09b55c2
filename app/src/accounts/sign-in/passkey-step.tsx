import type { Account } from '@coached/domain/accounts/routes';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Doorway } from '../doorway.tsx';
import { Trouble } from './trouble.tsx';
import { useDoor } from './use-door.ts';

export function PasskeyStep({
  account,
  onDone,
}: {
  account: Account;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useMutation({
    mutationFn: useDoor().addPasskey,
    onSuccess: onDone,
  });
  const create = (): void => mutate(account);
  return (
    <Doorway title={t('accounts.passkey.title')} text={t('accounts.passkey.why')}>
      <Trouble error={error} onRetry={create} />
      <Button
        label={t('accounts.passkey.create')}
        kind="primary"
        icon={KeyRound}
        large
        busy={isPending}
        onPress={create}
      />
      <Button label={t('app.notNow')} kind="plain" onPress={onDone} />
    </Doorway>
  );
}
