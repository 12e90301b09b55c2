import { explain } from '@coached/client/explain';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { facts } from '../strings/facts.ts';
import { useSay } from '../strings/use-say.ts';
import { Box } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Caption } from '../ui/text.tsx';
import { makeStyles, RADIUS } from '../ui/theme.ts';
import { useMedia } from './use-media.ts';

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));

interface Props {
  mediaKey: string;
  label: string;
  aspectRatio: number;
  fit?: 'cover' | 'contain';
}

/** A user's picture, or the reason that it cannot be shown. */
export function MediaImage({ mediaKey, label, aspectRatio, fit }: Props): ReactNode {
  const say = useSay();
  const { uri, error } = useMedia(mediaKey);
  const trouble = error && say(explain(error));
  return (
    <Box
      accessible
      role="img"
      aria-label={facts(label, trouble)}
      style={[useStyles().frame, { aspectRatio }]}
    >
      {uri !== undefined && (
        <Image source={{ uri }} alt="" resizeMode={fit} style={StyleSheet.absoluteFill} />
      )}
      {error && (
        <>
          <Icon glyph={ImageOff} color="muted" />
          <Caption centered>{trouble}</Caption>
        </>
      )}
    </Box>
  );
}
