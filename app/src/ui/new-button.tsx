import { record, requiredText } from '@coached/domain/contract/fields';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { FormText, useSchemaForm } from './form.tsx';
import { SaveDialog } from './save-dialog.tsx';
import { useIsWide } from './theme.ts';

const ANY_NAME = requiredText(100);

interface Props {
  label: string;
  schema?: typeof ANY_NAME;
  onCreate: (name: string) => Promise<void>;
}

function NameDialog({
  label,
  schema = ANY_NAME,
  onCreate,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(record({ name: schema.trim() }), { name: '' });
  return (
    <SaveDialog
      title={label}
      confirm={t('app.create')}
      form={form}
      onSave={({ name }) => onCreate(name)}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={t('app.newName')} autoFocus />
    </SaveDialog>
  );
}

/** A button that asks for a name, and then makes something of that name. A header's is `isMain`. */
export function NewButton({ isMain, ...props }: Props & { isMain?: boolean }): ReactNode {
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={props.label}
        icon={Plus}
        {...(isMain ? { kind: 'primary', iconOnly: !isWide } : { grow: true })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <NameDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
