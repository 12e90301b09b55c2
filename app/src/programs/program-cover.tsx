import type { Goal } from '@coached/domain/accounts/profile';
import type { Program } from '@coached/domain/programs/program';
import { LIBRARY } from '@coached/domain/sync/scope';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Poster } from '../exercises/poster.tsx';
import { useExercises } from '../exercises/use-exercises.ts';
import { Box } from '../ui/elements';
import type { Glyph } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { COVERS, RADIUS } from '../ui/theme.ts';

const LOOKS: Record<Goal, { Emblem: Glyph; surface: string; ink: string }> = {
  strength: { Emblem: Dumbbell, ...COVERS.blue },
  muscle: { Emblem: BicepsFlexed, ...COVERS.violet },
  fatLoss: { Emblem: Flame, ...COVERS.orange },
  endurance: { Emblem: Footprints, ...COVERS.yellow },
  mobility: { Emblem: PersonStanding, ...COVERS.pink },
  general: { Emblem: HeartPulse, ...COVERS.green },
};

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control, overflow: 'hidden' },
  tile: { height: 168 },
  banner: { height: 200 },
  label: { paddingHorizontal: 12, paddingTop: 10 },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Only what is darker than the cover shows, so the poster's pale backdrop leaves no edge.
  printed: { flex: 1, mixBlendMode: 'darken' },
});

interface Props {
  program: Program;
  size: 'thumbnail' | 'tile' | 'banner';
}

/** One of the program's exercises, on its goal's colour. */
export function ProgramCover({
  program: { goal, coverExerciseId, outline },
  size,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { Emblem, surface, ink } = LOOKS[goal];
  const exercise = useExercises(LIBRARY).get(coverExerciseId ?? '');
  const [unreachableId, setUnreachableId] = useState<string>();
  const posterKey = exercise?.id !== unreachableId && exercise?.posterKey;
  return (
    <Box style={[styles[size], { backgroundColor: surface }]}>
      {size !== 'thumbnail' && (
        <Row gap={4} style={styles.label}>
          <Text variant="tag" grow style={{ color: ink }}>
            {t(`accounts.goals.${goal}`)}
          </Text>
          {outline?.followAlong && <CirclePlay aria-hidden color={ink} size={18} />}
        </Row>
      )}
      <Box aria-hidden style={posterKey ? styles.printed : styles.picture}>
        {posterKey ? (
          <Poster posterKey={posterKey} onError={() => setUnreachableId(exercise?.id)} />
        ) : (
          <Emblem color={ink} size={size === 'thumbnail' ? 24 : 56} />
        )}
      </Box>
    </Box>
  );
}
