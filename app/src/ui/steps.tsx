import type { ReactNode } from 'react';
import { Row, Stack } from './layout.tsx';
import { Pill } from './pill.tsx';
import { Text } from './text.tsx';

/** Numbered instructions. */
export function Steps({ steps }: { steps: Record<string, string> }): ReactNode {
  return (
    <Stack role="list">
      {Object.values(steps).map((step, index) => (
        <Row key={step} role="listitem" gap={12}>
          <Pill tone="accent" label={String(index + 1)} />
          <Text grow>{step}</Text>
        </Row>
      ))}
    </Stack>
  );
}
