import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { ErrorBanner } from './failure.tsx';

interface Props<Values extends FieldValues> {
  title: string;
  confirm?: string;
  destructive?: boolean;
  form: UseFormReturn<Values>;
  /** The dialog closes when this is done, or stays to say why it failed. */
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog. */
export function SaveDialog<Values extends FieldValues>({
  confirm,
  destructive,
  form,
  onSave,
  children,
  ...props
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onSave,
    onSuccess: () => props.onClose(),
  });
  const submit = form.handleSubmit((values) => mutate(values));
  return (
    <Dialog
      {...props}
      actions={
        <Button
          label={confirm ?? t('app.save')}
          kind={destructive ? 'danger' : 'primary'}
          grow
          busy={isPending}
          onPress={() => void submit()}
        />
      }
    >
      {children}
      <ErrorBanner error={error} />
    </Dialog>
  );
}
