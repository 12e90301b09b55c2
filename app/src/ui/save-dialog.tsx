import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { announce } from './announce';
import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { Box } from './elements';
import { ErrorBanner } from './failure.tsx';
import { SubmitContext } from './form.tsx';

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

/** A short form in a dialog. Closing it asks before it drops what was typed. */
export function SaveDialog<Values extends FieldValues>({
  confirm,
  destructive,
  form,
  onSave,
  children,
  ...props
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const action = confirm ?? t('app.save');
  const { mutate, isPending, error } = useMutation({
    mutationFn: onSave,
    onSuccess() {
      announce(t('app.finished', { action }));
      props.onClose();
    },
  });
  const submit = (): void => void form.handleSubmit((values) => isPending || mutate(values))();
  const { isDirty } = useFormState({ control: form.control });
  const [isLeaving, setLeaving] = useState(false);
  const saving = (
    <Button
      label={action}
      kind={destructive ? 'danger' : 'primary'}
      grow
      busy={isPending}
      onPress={submit}
    />
  );
  const leaving = (
    <>
      <Box style={{ width: '100%' }}>
        <Banner tone="red" text={t('app.unsaved')} />
      </Box>
      <Button label={t('app.keepEditing')} grow onPress={() => setLeaving(false)} />
      <Button label={t('app.discard')} kind="danger" grow onPress={props.onClose} />
    </>
  );
  return (
    <Dialog
      {...props}
      actions={isLeaving ? leaving : saving}
      onClose={isDirty ? () => setLeaving(true) : props.onClose}
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
      <ErrorBanner error={error} />
    </Dialog>
  );
}
