import type { ReactNode } from 'react';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, TONES, useColors } from './theme.ts';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, surface } = TONES[tone];
  const backgroundColor = useColors()[surface];
  return (
    <Row
      gap={4}
      style={{
        backgroundColor,
        borderRadius: RADIUS.round,
        paddingHorizontal: 10,
        paddingVertical: 4,
      }}
    >
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
