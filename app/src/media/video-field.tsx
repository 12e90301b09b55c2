import { faultIn } from '@coached/domain/contract/validate';
import { isBundled } from '@coached/domain/media/bundled';
import { linkFrom, videoSource } from '@coached/domain/media/video';
import type { Message } from '@coached/domain/strings/message';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../sync/use-client.ts';
import { IconButton } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { TextField } from '../ui/input.tsx';
import { VideoSources } from './sources.tsx';
import { UploadProgress } from './upload-state.tsx';
import { VideoPlayer } from './video-player.tsx';

interface Props {
  label: string;
  value: string | null;
  onChange: (source: string | null) => unknown;
}

/** A video of a stored row: one that is filmed or chosen, and uploads in the background, or a link. */
export function VideoField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { uploads } = useClient();
  const [link, setLink] = useState('');
  const [fault, setFault] = useState<Message>();
  function saveLink(): void {
    const found = link.trim() ? faultIn(videoSource, linkFrom(link)) : undefined;
    setFault(found);
    if (found || !link.trim()) return;
    onChange(linkFrom(link));
    setLink('');
  }
  const isOwn = value !== null && !isBundled(value);
  return (
    <Card
      title={label}
      aside={
        isOwn && (
          <IconButton
            label={t('app.remove', { name: label })}
            icon={Trash}
            onPress={() => onChange(null)}
          />
        )
      }
    >
      {isOwn ? (
        <>
          <VideoPlayer mediaKey={value} />
          <UploadProgress mediaKey={value} />
        </>
      ) : (
        <>
          <VideoSources onPicked={async ({ uri }) => onChange(await uploads.add(uri, 'video'))} />
          <TextField
            label={t('media.link')}
            inputMode="url"
            autoCapitalize="none"
            value={link}
            error={fault}
            onChangeText={setLink}
            onSubmitEditing={saveLink}
            onBlur={saveLink}
          />
        </>
      )}
    </Card>
  );
}
