import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import { type Color, RADIUS, type Tone, TONES, useColors, useSurfaces } from './theme.ts';

export type Glyph = LucideIcon;

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});

interface Props {
  glyph: Glyph;
  color?: Color;
  size?: number;
}

/** Decoration only: what it means is said by the text or label beside it. */
export function Icon({ glyph: Drawing, color = 'text', size = 20 }: Props): ReactNode {
  return <Drawing aria-hidden color={useColors()[color]} size={size} />;
}

export function IconTile({
  glyph,
  tone = 'neutral',
  size = 44,
}: Omit<Props, 'color'> & { tone?: Tone }): ReactNode {
  const { ink, surface } = TONES[tone];
  return (
    <Box style={[styles.tile, useSurfaces()[surface], { width: size, height: size }]}>
      <Icon glyph={glyph} color={ink} size={Math.round(size * 0.46)} />
    </Box>
  );
}
