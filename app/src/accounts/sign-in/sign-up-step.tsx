import { type Applicant, signUpForm } from '@coached/domain/accounts/forms';
import { ROLES } from '@coached/domain/accounts/profile';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InviteField } from '../../coaching/invite-field.tsx';
import { HomeScreenOffer } from '../../notifications/home-screen-offer.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { Button } from '../../ui/button.tsx';
import { FormChoice, FormText, useSchemaForm } from '../../ui/form.tsx';
import { Doorway } from '../doorway.tsx';
import { EMAIL_INPUT } from './email-input.ts';
import { Trouble } from './trouble.tsx';
import { useDoor } from './use-door.ts';

interface Props {
  applicant: Applicant;
  onCodeSent: (applicant: Applicant) => void;
  onSignIn: (email: string) => void;
}

export function SignUpStep({ applicant, onCodeSent, onSignIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { email, role = 'client', inviteCode = '' } = applicant;
  const { control, handleSubmit, getValues } = useSchemaForm(signUpForm, {
    email,
    role,
    inviteCode,
  });
  const code = useMutation({ mutationFn: useDoor().sendCode, onSuccess: onCodeSent });
  const submit = (): void => void handleSubmit((values) => code.mutate(values))();
  const roles = useOptions(ROLES, (each) => `accounts.roleChoice.${each}`);
  const isClient = useWatch({ control, name: 'role' }) === 'client';

  return (
    <Doorway title={t('accounts.createAccount')} text={t('app.tagline')}>
      <HomeScreenOffer />
      <FormText
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('accounts.email')}
        onSubmitEditing={submit}
      />
      <FormChoice control={control} name="role" label={t('accounts.role')} options={roles} />
      {isClient && <InviteField control={control} name="inviteCode" optional onSubmit={submit} />}
      <Trouble error={code.error} onRetry={submit} />
      <Button
        label={t('app.continue')}
        kind="primary"
        large
        busy={code.isPending}
        onPress={submit}
      />
      <Button
        label={t('accounts.haveAccount')}
        kind="plain"
        onPress={() => onSignIn(getValues('email'))}
      />
    </Doorway>
  );
}
