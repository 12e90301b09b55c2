import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, TONES, useColors } from './theme.ts';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function Banner({ text, tone = 'neutral', icon = CircleAlert, action }: Props): ReactNode {
  const { ink, surface } = TONES[tone];
  const backgroundColor = useColors()[surface];
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      style={{
        backgroundColor,
        borderRadius: RADIUS.control,
        paddingLeft: 12,
        paddingRight: action ? 0 : 12,
      }}
    >
      <Icon glyph={icon} color={ink} size={18} />
      <Text grow style={{ paddingVertical: 12 }}>
        {text}
      </Text>
      {action && <Button kind="bare" {...action} />}
    </Row>
  );
}
