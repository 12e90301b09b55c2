import type { Exercise } from '@coached/domain/exercises/exercise';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../ui/elements';
import { IconTile } from '../ui/icon.tsx';
import { RADIUS } from '../ui/theme.ts';
import { Poster } from './poster.tsx';

const GLYPHS = { reps: Dumbbell, time: Timer, distance: Footprints };

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.control },
  filling: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});

interface Props {
  exercise: Exercise;
  /** A square as wide as its parent. */
  fill?: boolean;
}

/** The poster lies over an icon, which shows when there is none or it cannot be fetched. */
export function ExerciseThumbnail({ exercise: { measure, posterKey }, fill }: Props): ReactNode {
  return (
    <Box aria-hidden style={fill && styles.filling}>
      <IconTile glyph={GLYPHS[measure]} />
      {posterKey !== null && (
        <Poster posterKey={posterKey} style={fill ? undefined : styles.rounded} />
      )}
    </Box>
  );
}
