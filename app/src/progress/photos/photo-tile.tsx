import { thumbnailOf } from '@coached/domain/media/key';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from '../../media/media-image.tsx';
import { UploadState } from '../../media/upload-state.tsx';
import { CheckMark } from '../../ui/check-mark.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Caption } from '../../ui/text.tsx';
import { makeStyles, RADIUS } from '../../ui/theme.ts';
import { usePhotoName } from './use-photo-facts.ts';

export const PORTRAIT = 3 / 4;

const useStyles = makeStyles((colors) => ({
  tile: { flexBasis: '30%', flexGrow: 1, maxWidth: '32.5%', gap: 4 },
  check: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  state: { position: 'absolute', bottom: 28, alignSelf: 'center' },
}));

interface Props {
  photo: ProgressPhoto;
  /** Makes it a check box. */
  checked: boolean | undefined;
  onPress: () => void;
}

export function PhotoTile({ photo, checked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = usePhotoName(photo);
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={name}
      aria-checked={checked}
      style={styles.tile}
      onPress={onPress}
    >
      <MediaImage mediaKey={thumbnailOf(photo.storageKey)} label={name} aspectRatio={PORTRAIT} />
      <Caption centered>{t(`progress.photos.poses.${photo.pose}`)}</Caption>
      <Box style={styles.state}>
        <UploadState mediaKey={photo.storageKey} />
      </Box>
      {checked !== undefined && (
        <Box style={styles.check}>
          <CheckMark checked={checked} />
        </Box>
      )}
    </Touchable>
  );
}
