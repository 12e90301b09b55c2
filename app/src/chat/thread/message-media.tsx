import { attachmentOf, type ChatMessage } from '@coached/domain/chat/message';
import { thumbnailOf } from '@coached/domain/media/key';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from '../../media/media-image.tsx';
import { UploadProgress } from '../../media/upload-state.tsx';
import { VideoPlayer } from '../../media/video-player.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Caption } from '../../ui/text.tsx';
import { makeStyles, RADIUS } from '../../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  frame: { width: 220, maxWidth: '100%' },
  clip: {
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));

/** A message's photo or video, which a tap opens large. */
export function MessageMedia({ of, name }: { of: ChatMessage; name: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const attachment = attachmentOf(of);
  if (!attachment) return null;
  const { kind, key } = attachment;
  const label = t(`chat.from.${kind}`, { name });
  const image = { mediaKey: key, label, aspectRatio: of.aspectRatio ?? 1 };
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        style={styles.frame}
        onPress={() => setOpen(true)}
      >
        {kind === 'image' ? (
          <MediaImage {...image} mediaKey={thumbnailOf(key)} />
        ) : (
          <Box style={styles.clip}>
            <Icon glyph={CirclePlay} color="accent" size={40} />
            <Caption>{t('media.kinds.video')}</Caption>
          </Box>
        )}
      </Touchable>
      <UploadProgress mediaKey={key} />
      {isOpen && (
        <Dialog title={label} large={image.aspectRatio > 1} onClose={() => setOpen(false)}>
          {kind === 'image' ? (
            <MediaImage {...image} fit="contain" />
          ) : (
            <VideoPlayer mediaKey={key} />
          )}
        </Dialog>
      )}
    </>
  );
}
