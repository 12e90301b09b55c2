import type { ProgressPhoto } from '@coached/domain/progress/photo';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { Discussion } from '../../chat/discussion.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { MediaImage } from '../../media/media-image.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { WithRow } from '../../sync/with-row.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { Menu } from '../../ui/menu.tsx';
import { useBodyWords } from '../use-body-words.ts';
import { DetailsDialog } from './details-dialog.tsx';
import { usePhotoName, useWeightKgNear } from './use-photo-facts.ts';

function PhotoMenu({ photo }: { photo: ProgressPhoto }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const { scope } = usePerson();
  const { id, date, pose } = photo;
  const name = usePhotoName(photo);

  async function erase(): Promise<void> {
    await client.command((command) => command.delete(scope, 'progressPhotos', id));
    go.back();
    await client.uploads.discard(photo.storageKey);
  }

  const editing = (close: () => void): ReactNode => (
    <DetailsDialog
      title={t('progress.photos.edit')}
      date={date}
      pose={pose}
      onSave={(details) =>
        client.command((command) => command.edit(scope, 'progressPhotos', id, details))
      }
      onClose={close}
    />
  );
  const deleting = (close: () => void): ReactNode => (
    <Confirm
      title={t('progress.photos.deleteTitle')}
      text={t('progress.photos.deleteText')}
      confirm={t('app.delete')}
      destructive
      onConfirm={erase}
      onClose={close}
    />
  );
  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={[
        { label: t('app.edit'), icon: Pencil, dialog: editing },
        { label: t('app.delete'), icon: Trash, destructive: true, dialog: deleting },
      ]}
    />
  );
}

function PhotoDetail({ photo }: { photo: ProgressPhoto }): ReactNode {
  const { t } = useTranslation();
  const words = useBodyWords();
  const name = usePhotoName(photo);
  const weightKg = useWeightKgNear(photo.date);
  return (
    <DetailScreen
      title={name}
      subtitle={weightKg && words.amount('weightKg', weightKg, 1)}
      width="form"
      actions={usePerson().isViewer && <PhotoMenu photo={photo} />}
    >
      <MediaImage
        mediaKey={photo.storageKey}
        label={name}
        aspectRatio={photo.width / photo.height}
      />
      <Discussion
        topic={{
          kind: 'photo',
          id: photo.id,
          title: t('progress.photos.photo'),
          date: photo.date,
          part: null,
        }}
      />
    </DetailScreen>
  );
}

export function PhotoScreen({
  photoId,
  clientId,
}: {
  photoId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <WithRow entity="progressPhotos" id={photoId}>
        {(photo) => <PhotoDetail photo={photo} />}
      </WithRow>
    </ForPerson>
  );
}
