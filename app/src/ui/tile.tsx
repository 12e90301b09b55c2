import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { Touchable } from './elements';
import { Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { RADIUS } from './theme.ts';

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.card },
  words: { padding: 12 },
});

interface Props {
  picture: ReactNode;
  title: string;
  details: readonly string[];
  onPress: () => void;
}

/** A card that leads somewhere, with a picture over its words. */
export function Tile({ picture, title, details, onPress }: Props): ReactNode {
  return (
    <Touchable role="button" onPress={onPress} style={styles.tile}>
      <Card flush style={styles.tile}>
        {picture}
        <Stack gap={2} style={styles.words}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          {details.map((detail) => (
            <Caption key={detail}>{detail}</Caption>
          ))}
        </Stack>
      </Card>
    </Touchable>
  );
}
