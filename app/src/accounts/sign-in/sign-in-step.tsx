import { type Applicant, signInForm } from '@coached/domain/accounts/forms';
import type { Account } from '@coached/domain/accounts/routes';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { Doorway } from '../doorway.tsx';
import { EMAIL_INPUT } from './email-input.ts';
import { Trouble } from './trouble.tsx';
import { useDoor } from './use-door.ts';

interface Props {
  email: string;
  onCodeSent: (applicant: Applicant) => void;
  onSignedIn: (account: Account) => void;
  onSignUp: (email: string) => void;
}

export function SignInStep({ email, onCodeSent, onSignedIn, onSignUp }: Props): ReactNode {
  const { t } = useTranslation();
  const { passkeys } = usePlatform();
  const door = useDoor();
  const form = useSchemaForm(signInForm, { email });
  const passkey = useMutation({ mutationFn: door.enterWithPasskey, onSuccess: onSignedIn });
  const code = useMutation({ mutationFn: door.sendCode, onSuccess: onCodeSent });

  function enterWithPasskey(): void {
    code.reset();
    passkey.mutate();
  }
  function sendCode(): void {
    passkey.reset();
    void form.handleSubmit((values) => code.mutate(values))();
  }

  return (
    <Doorway title={t('accounts.signIn')} text={t('app.tagline')}>
      <Trouble error={passkey.error} onRetry={enterWithPasskey} />
      <Trouble error={code.error} onRetry={sendCode} />
      {passkeys && (
        <Button
          label={t('accounts.passkey.signIn')}
          kind="primary"
          icon={KeyRound}
          large
          busy={passkey.isPending}
          onPress={enterWithPasskey}
        />
      )}
      <Card title={passkeys && t('accounts.noPasskey')}>
        <FormText
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('accounts.email')}
          onSubmitEditing={sendCode}
        />
        <Button
          label={t('accounts.code.send')}
          kind={passkeys ? 'secondary' : 'primary'}
          icon={Mail}
          busy={code.isPending}
          onPress={sendCode}
        />
      </Card>
      <Button
        label={t('accounts.createAccount')}
        kind="plain"
        onPress={() => onSignUp(form.getValues('email'))}
      />
    </Doorway>
  );
}
