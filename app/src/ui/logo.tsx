import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect, Svg } from 'react-native-svg';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  const { accent, onAccent } = useColors();
  return (
    <Row>
      <Svg aria-hidden width={32} height={32} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={accent} />
        <Path
          d="M38 17.2A16 16 0 1 0 47.7 35M26 31l6 6 15-15"
          fill="none"
          stroke={onAccent}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading">{t('app.name')}</Text>
    </Row>
  );
}
