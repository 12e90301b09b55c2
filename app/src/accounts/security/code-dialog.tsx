import { codeForm } from '@coached/domain/accounts/forms';
import { CODE_MINUTES } from '@coached/domain/accounts/sign-in-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  email: string;
  confirm: string;
  destructive?: boolean;
  onCode: (code: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the code that was just mailed to an address. */
export function CodeDialog({ email, onCode, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(codeForm, { code: '' });
  return (
    <SaveDialog
      {...props}
      title={t('accounts.code.title')}
      form={form}
      onSave={({ code }) => onCode(code)}
    >
      <Text>{t('accounts.code.sentTo', { email, minutes: CODE_MINUTES })}</Text>
      <FormText
        control={form.control}
        name="code"
        label={t('accounts.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
    </SaveDialog>
  );
}
