import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { Row } from './layout.tsx';
import { Caption, Text } from './text.tsx';

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  stat: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 12 },
});

/** A row of big numbers. */
export function Stats({
  stats,
}: {
  stats: readonly { label: string; value: string }[];
}): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card key={label} role="group" aria-label={label} gap={2} style={styles.stat}>
          <Caption>{label}</Caption>
          <Text variant="heading" figures>
            {value}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
