import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Color, RADIUS, type Tone, TONES, useColors } from './theme.ts';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: Color;
  size?: number;
}

/** Decoration only: what it means is said by the text or label beside it. */
export function Icon({ glyph: Drawing, color = 'text', size = 20 }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  );
}

export function IconTile({
  glyph,
  tone = 'neutral',
  size = 44,
}: Omit<Props, 'color'> & { tone?: Tone }): ReactNode {
  const { ink, surface } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor: useColors()[surface],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} color={ink} size={Math.round(size * 0.46)} />
    </View>
  );
}
