import type { HabitMark } from '@coached/domain/habits/standing';
import Check from 'lucide-react-native/icons/check';
import CircleSmall from 'lucide-react-native/icons/circle-small';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { RADIUS, TARGET, useColors } from '../ui/theme.ts';

const LOOKS = {
  done: { glyph: Check, ink: 'accent', surface: 'accentSoft' },
  missed: { glyph: X, ink: 'red', surface: 'redSoft' },
  due: { glyph: CircleSmall, ink: 'muted', surface: 'fill' },
  off: { glyph: undefined, ink: 'muted', surface: 'card' },
} as const;

const styles = StyleSheet.create({
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});

export function DayMark({
  label,
  mark,
  isToday,
}: {
  label: string;
  mark: HabitMark;
  isToday: boolean;
}): ReactNode {
  const colors = useColors();
  const { glyph, ink, surface } = LOOKS[mark];
  return (
    <Box
      style={[
        styles.day,
        { backgroundColor: colors[surface], borderColor: colors[isToday ? 'text' : surface] },
      ]}
    >
      <Text variant="tag" color={ink} figures>
        {label}
      </Text>
      {glyph && <Icon glyph={glyph} color={ink} size={14} />}
    </Box>
  );
}
