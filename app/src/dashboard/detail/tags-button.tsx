import { setTags } from '@coached/client/dashboard/tags';
import { faultIn } from '@coached/domain/contract/validate';
import { clientTag, spelledAsUsed } from '@coached/domain/dashboard/private';
import { union } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ChooseMany } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { TextField } from '../../ui/input.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useTags } from '../use-tags.ts';

export function TagsDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const { all, of } = useTags();
  // A tag that loses its last client stays on offer while this is open.
  const [offered] = useState(all);
  const [typed, setTyped] = useState('');
  const fault = faultIn(clientTag, typed.trim());
  const save = (tags: string[]): void => attempt(setTags(client, id, tags));

  function add(): void {
    if (fault) return;
    save(union(of(id), [spelledAsUsed(typed, all)]));
    setTyped('');
  }

  function finish(): void {
    add();
    onClose();
  }

  return (
    <Dialog
      title={t('dashboard.tags.title')}
      onClose={onClose}
      actions={<Button label={t('app.done')} kind="primary" grow onPress={finish} />}
    >
      <TextField
        label={t('dashboard.tags.new')}
        hint={t('dashboard.tags.hint')}
        error={typed.trim() === '' ? undefined : fault}
        value={typed}
        submitBehavior="submit"
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      <ChooseMany
        label={t('dashboard.tags.title')}
        options={union(offered, all).map((value) => ({ value, label: value }))}
        value={of(id)}
        onChange={save}
      />
    </Dialog>
  );
}

export function TagsButton({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t('dashboard.tags.title')} icon={Tag} onPress={() => setOpen(true)} />
      {isOpen && <TagsDialog id={clientId} onClose={() => setOpen(false)} />}
    </>
  );
}
