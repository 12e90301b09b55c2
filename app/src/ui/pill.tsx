import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, TONES, useSurfaces } from './theme.ts';

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.round, paddingHorizontal: 10, paddingVertical: 4 },
});

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, surface } = TONES[tone];

  return (
    <Row gap={4} style={[styles.pill, useSurfaces()[surface]]}>
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
