import {
  nameForm,
  removePasskey,
  removeSession,
  renamePasskey,
  renameSession,
  type WayIn,
} from '@coached/domain/accounts/security-routes';
import { dayIn } from '@coached/domain/time/day';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useDates } from '../../time/use-dates.ts';
import { Confirm } from '../../ui/dialog.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Menu } from '../../ui/menu.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { useViewer } from '../person.tsx';

const KINDS = {
  passkey: { glyph: KeyRound, rename: renamePasskey, remove: removePasskey },
  session: { glyph: MonitorSmartphone, rename: renameSession, remove: removeSession },
};

function RenameDialog({
  name,
  ...props
}: {
  name: string;
  onSave: (values: { name: string }) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(nameForm, { name });
  return (
    <SaveDialog {...props} title={t('accounts.security.rename')} form={form}>
      <FormText
        control={form.control}
        name="name"
        label={t('accounts.security.name')}
        autoFocus
        selectTextOnFocus
      />
    </SaveDialog>
  );
}

interface Props extends WayIn {
  kind: keyof typeof KINDS;
  isCurrent?: boolean;
  onChanged: () => void;
}

export function WayInRow({
  kind,
  id,
  createdAt,
  isCurrent,
  onChanged,
  ...given
}: Props): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const { glyph, rename, remove } = KINDS[kind];
  const name = given.name || t(`accounts.security.${kind}.unnamed`);
  const date = useDates().day(dayIn(useViewer().timezone, createdAt), 'withYear');
  const removeLabel = t(`accounts.security.${kind}.remove`);

  const renaming = (close: () => void): ReactNode => (
    <RenameDialog
      name={name}
      onSave={(values) => api.call(rename, { id, ...values }).then(onChanged)}
      onClose={close}
    />
  );
  const removing = (close: () => void): ReactNode => (
    <Confirm
      title={t(`accounts.security.${kind}.removeTitle`, { name })}
      text={t(`accounts.security.${kind}.removeText`)}
      confirm={removeLabel}
      destructive
      onConfirm={() => api.call(remove, { id }).then(onChanged)}
      onClose={close}
    />
  );
  return (
    <ListRow
      leading={<IconTile glyph={glyph} size={40} />}
      title={name}
      detail={facts(
        isCurrent && t('accounts.security.thisDevice'),
        t(`accounts.security.${kind}.since`, { date }),
      )}
      trailing={
        <Menu
          label={t(`accounts.security.${kind}.options`, { name })}
          title={name}
          items={[
            { label: t('accounts.security.rename'), icon: Pencil, dialog: renaming },
            // Signing out here also wipes the device, and has its own button.
            !isCurrent && { label: removeLabel, icon: Trash, destructive: true, dialog: removing },
          ]}
        />
      }
    />
  );
}
