import { nameForm } from '@coached/domain/nutrition/forms';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button.tsx';
import { FormText, useSchemaForm } from '../ui/form.tsx';
import { SaveDialog } from '../ui/save-dialog.tsx';

/** A button that asks for a name, and then makes something of that name. */
export function NewButton({
  label,
  onCreate,
}: {
  label: string;
  onCreate: (name: string) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(nameForm, { name: '' });
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={label} icon={Plus} grow onPress={() => setOpen(true)} />
      {isOpen && (
        <SaveDialog
          title={label}
          confirm={t('programs.create')}
          form={form}
          onSave={({ name }) => onCreate(name).then(() => form.reset())}
          onClose={() => setOpen(false)}
        >
          <FormText
            control={form.control}
            name="name"
            label={t('nutrition.compose.name')}
            autoFocus
          />
        </SaveDialog>
      )}
    </>
  );
}
