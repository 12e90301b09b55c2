import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';

/** Numbered instructions. */
export function Steps({ steps }: { steps: readonly string[] | Record<string, string> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="list" gap={8}>
      {Object.values(steps).map((step, index) => (
        <Row key={index} role="listitem" top gap={12}>
          <Text variant="label" color="accent" figures>
            {t('app.number', { number: index + 1 })}
          </Text>
          <Text grow>{step}</Text>
        </Row>
      ))}
    </Stack>
  );
}
