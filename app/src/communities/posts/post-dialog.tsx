import type { Attachment } from '@coached/client/media/attachment';
import { postText, type Shared } from '@coached/domain/communities/post';
import { faultIn } from '@coached/domain/contract/validate';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { Attached } from '../../media/attached.tsx';
import { PictureSources } from '../../media/sources.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { TextField } from '../../ui/input.tsx';
import { ShareDialog } from './share-dialog.tsx';
import { SharedCard } from './shared-card.tsx';
import { usePosting } from './use-posting.ts';

export function PostDialog({
  communityId,
  onClose,
}: {
  communityId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const trains = useViewer().roles.includes('client');
  const { text, setText, sending } = usePosting({ communityId, parentId: null }, onClose);
  const [attachment, setAttachment] = useState<Attachment>();
  const [shared, setShared] = useState<Shared>();
  const [isSharing, setSharing] = useState(false);
  const fault = faultIn(postText, text.trim());

  function share(chosen?: Shared): void {
    setShared(chosen);
    setSharing(false);
  }
  if (isSharing) return <ShareDialog onChoose={share} />;
  return (
    <Dialog
      title={t('communities.write')}
      onClose={onClose}
      actions={
        <Button
          label={t('communities.post')}
          kind="primary"
          grow
          disabled={fault !== undefined}
          busy={sending.isPending}
          onPress={() => sending.mutate({ attachment, shared })}
        />
      }
    >
      <TextField
        label={t('communities.field')}
        multiline
        autoFocus
        value={text}
        error={fault}
        onChangeText={setText}
      />
      {attachment ? (
        <Attached attachment={attachment} onRemove={() => setAttachment(undefined)} />
      ) : (
        <PictureSources onPicked={(picture) => setAttachment({ ...picture, kind: 'image' })} />
      )}
      {shared ? (
        <SharedCard
          shared={shared}
          trailing={
            <IconButton label={t('communities.share.remove')} icon={X} onPress={() => share()} />
          }
        />
      ) : (
        trains && (
          <Button
            label={t('communities.share.action')}
            icon={Trophy}
            onPress={() => setSharing(true)}
          />
        )
      )}
      <ErrorBanner error={sending.error} />
    </Dialog>
  );
}
