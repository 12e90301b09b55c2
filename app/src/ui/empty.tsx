import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { type Glyph, IconTile } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { type Tone, useColors } from './theme.ts';

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 24 },
  text: { maxWidth: 360 },
  actions: { justifyContent: 'center', marginTop: 4 },
  loading: { flexGrow: 1, padding: 32 },
});

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text?: string;
  /** The next step. */
  children?: ReactNode;
}

export function Empty({ icon, tone = 'accent', title, text, children }: Props): ReactNode {
  return (
    <Card style={styles.empty}>
      <IconTile glyph={icon} tone={tone} size={56} />
      <Text variant="strong" centered style={styles.text}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="muted" centered style={styles.text}>
          {text}
        </Text>
      )}
      {Boolean(children) && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Card>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('app.loading')}
      color={useColors().muted}
      style={styles.loading}
    />
  );
}
