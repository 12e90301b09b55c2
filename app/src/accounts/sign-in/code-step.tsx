import { type Applicant, codeForm } from '@coached/domain/accounts/forms';
import { ROLES } from '@coached/domain/accounts/profile';
import { type Account, noAccount, wrongCode } from '@coached/domain/accounts/routes';
import { CODE_MINUTES } from '@coached/domain/accounts/sign-in-code';
import { isRefusal } from '@coached/domain/contract/problem';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormChoice, FormText, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { toast } from '../../ui/toast';
import { Doorway } from '../doorway.tsx';
import { Trouble } from './trouble.tsx';
import { useDoor } from './use-door.ts';

interface Props {
  applicant: Applicant;
  onVerified: (account: Account) => void;
  onBack: () => void;
}

export function CodeStep({ applicant, onVerified, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const door = useDoor();
  const { control, handleSubmit } = useSchemaForm(codeForm, { code: '', role: applicant.role });
  const [needsRole, setNeedsRole] = useState(false);
  const enter = useMutation({
    mutationFn: door.enterWithCode,
    onSuccess: onVerified,
    onError: (error) => isRefusal(error, noAccount) && setNeedsRole(true),
  });
  const resend = useMutation({
    mutationFn: door.sendCode,
    onSuccess: () => toast.success(t('accounts.code.resent')),
  });
  const submit = (): void =>
    void handleSubmit((values) => enter.mutate({ ...applicant, ...values }))();
  const roles = useOptions(ROLES, (each) => `accounts.roleChoice.${each}`);
  const isWrong = isRefusal(enter.error, wrongCode);

  return (
    <Doorway
      title={t('accounts.code.title')}
      text={t('accounts.code.sentTo', { email: applicant.email, minutes: CODE_MINUTES })}
    >
      <FormText
        control={control}
        name="code"
        label={t('accounts.code.label')}
        error={isWrong ? wrongCode.message : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChange={isWrong ? enter.reset : undefined}
        onSubmitEditing={submit}
      />
      {needsRole && (
        <>
          <Banner isNews text={t('accounts.noAccount')} />
          <FormChoice control={control} name="role" label={t('accounts.role')} options={roles} />
        </>
      )}
      {!isWrong && !isRefusal(enter.error, noAccount) && (
        <Trouble error={enter.error} onRetry={submit} />
      )}
      <Trouble error={resend.error} onRetry={() => resend.mutate(applicant)} />
      <Button
        label={t('app.continue')}
        kind="primary"
        large
        busy={enter.isPending}
        onPress={submit}
      />
      <Row wrap gap={0}>
        <Button
          label={t('accounts.code.resend')}
          kind="plain"
          grow
          busy={resend.isPending}
          onPress={() => resend.mutate(applicant)}
        />
        <Button label={t('accounts.code.otherAddress')} kind="plain" grow onPress={onBack} />
      </Row>
    </Doorway>
  );
}
