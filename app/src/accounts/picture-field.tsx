import { editProfile } from '@coached/client/accounts/profile';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureSources } from '../media/sources.tsx';
import type { Picture } from '../platform/platform.ts';
import { useClient } from '../sync/use-client.ts';
import { Button, IconButton } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Row } from '../ui/layout.tsx';
import { useUndoable } from '../ui/use-attempt.ts';
import { useViewer } from './person.tsx';
import { Portrait } from './portrait.tsx';

export function PictureField(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const undoable = useUndoable();
  const viewer = useViewer();
  const { pictureKey } = viewer;
  const [isOpen, setOpen] = useState(false);
  const title = t(pictureKey ? 'accounts.picture.change' : 'accounts.picture.add');

  async function save({ uri }: Picture): Promise<void> {
    await editProfile(client, { pictureKey: await client.uploads.add(uri, 'image') });
    setOpen(false);
  }
  const remove = (): void =>
    undoable(editProfile(client, { pictureKey: null }), t('accounts.picture.removed'), () =>
      editProfile(client, { pictureKey }),
    );

  return (
    <Row gap={12}>
      <Portrait of={viewer} size={64} />
      <Button label={title} onPress={() => setOpen(true)} />
      {pictureKey !== null && (
        <IconButton label={t('accounts.picture.remove')} icon={Trash} onPress={remove} />
      )}
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <PictureSources onPicked={save} />
        </Dialog>
      )}
    </Row>
  );
}
