import type { Exercise } from '@coached/domain/exercises/exercise';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../media/use-media-url.ts';
import { IconTile } from '../ui/icon.tsx';
import { RADIUS } from '../ui/theme.ts';

const GLYPHS = { reps: Dumbbell, time: Timer, distance: Footprints };

function Poster({ posterKey }: { posterKey: string }): ReactNode {
  return (
    <Image
      source={{ uri: useMediaUrl(posterKey) }}
      alt=""
      style={[StyleSheet.absoluteFill, { borderRadius: RADIUS.control }]}
    />
  );
}

/** The poster lies over an icon, which shows when there is none or it cannot be fetched. */
export function ExerciseThumbnail({ exercise }: { exercise: Exercise }): ReactNode {
  return (
    <View aria-hidden>
      <IconTile glyph={GLYPHS[exercise.measure]} />
      {exercise.posterKey !== null && <Poster posterKey={exercise.posterKey} />}
    </View>
  );
}
