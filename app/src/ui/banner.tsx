import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounced } from './announce';
import { Button, IconButton } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, TONES, useColors } from './theme.ts';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  /** A running clock. Screen readers pass over it, or they would read out every second. */
  clock?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** It has just come up, so a screen reader says it at once. */
  isNews?: boolean;
}

export function Banner({
  text,
  tone = 'neutral',
  icon = CircleAlert,
  clock,
  action,
  onDismiss,
  isNews = tone === 'red',
}: Props): ReactNode {
  const { t } = useTranslation();
  const { ink, surface } = TONES[tone];
  const backgroundColor = useColors()[surface];
  useAnnounced(isNews && text);
  return (
    <Row
      role={isNews ? 'alert' : 'status'}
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
      {clock !== undefined && (
        <Text variant="label" color={ink} figures aria-hidden>
          {clock}
        </Text>
      )}
      {action && <Button kind="bare" {...action} />}
      {onDismiss && <IconButton label={t('app.dismiss')} icon={X} onPress={onDismiss} />}
    </Row>
  );
}
