import type { Prescription } from '@coached/domain/programs/prescription';
import type { Scope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useExercises } from '../exercises/use-exercises.ts';
import { Row, Stack } from '../ui/layout.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useBlockTags } from './use-block-tags.ts';
import { usePrescriptionText } from './use-prescription-text.ts';

/** A day's exercises, one to a line. `scope` is where the exercises are kept. */
export function ItemLines({
  items,
  scope,
}: {
  items: readonly Prescription[];
  scope: Scope;
}): ReactNode {
  const exercises = useExercises(scope);
  const tags = useBlockTags(items);
  const textOf = usePrescriptionText();
  return (
    <Stack gap={4}>
      {items.map((item) => (
        <Row key={item.id}>
          {tags.has(item.id) && (
            <Text variant="tag" color="muted" figures>
              {tags.get(item.id)?.mark}
            </Text>
          )}
          <Text grow>{exercises.get(item.exerciseId)?.name}</Text>
          <Caption figures>{textOf(item)}</Caption>
        </Row>
      ))}
    </Stack>
  );
}
