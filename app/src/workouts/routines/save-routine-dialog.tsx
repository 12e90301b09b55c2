import { type Routine, routineForm } from '@coached/domain/workouts/routine';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { toast } from '../../ui/toast';

export function SaveRoutineDialog({
  items,
  onClose,
  ...named
}: Omit<Routine, 'id'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { scope } = usePerson();
  const form = useSchemaForm(routineForm, named);
  const typed = useWatch({ control: form.control, name: 'title' });
  const namesake = useRows(scope, 'routines').find(({ title }) => title === typed.trim());

  async function save({ title }: Pick<Routine, 'title'>): Promise<void> {
    const id = namesake?.id ?? client.newId();
    await client.command((command) => command.create(scope, 'routines', { id, title, items }));
    toast(t('workouts.routines.saved'));
  }

  return (
    <SaveDialog title={t('workouts.routines.save')} form={form} onSave={save} onClose={onClose}>
      <FormText
        control={form.control}
        name="title"
        label={t('workouts.details.name')}
        hint={namesake && t('workouts.routines.replaces')}
        selectTextOnFocus
      />
    </SaveDialog>
  );
}
