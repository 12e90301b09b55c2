import { createProgram } from '@coached/client/programs/editor';
import { NEW_PROGRAM, newProgramForm } from '@coached/domain/programs/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

export function NewProgramDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const { control, handleSubmit } = useSchemaForm(newProgramForm, { title: '' });
  const create = handleSubmit(async ({ title }) => {
    const programId = await createProgram(client, { ...NEW_PROGRAM, title });
    onClose();
    go.to('ProgramEditor', { programId });
  });
  const submit = (): void => attempt(create());
  return (
    <Dialog
      title={t('programs.new')}
      onClose={onClose}
      actions={<Button label={t('programs.create')} kind="primary" grow onPress={submit} />}
    >
      <FormText
        control={control}
        name="title"
        label={t('programs.editor.name')}
        autoFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
