import type { LoggedExercise } from '@coached/domain/workouts/log';
import { numbered } from '@coached/domain/workouts/set';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useSetText } from '../use-set-text.ts';

export function LoggedSets({ exercise }: { exercise: LoggedExercise }): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const setText = useSetText();
  return (
    <Stack gap={4}>
      {numbered(exercise.sets).map(({ set, series, number }) => (
        <Row key={set.id}>
          <Caption grow>
            {facts(
              t(`workouts.setNames.${series}`, { number }),
              set.kind === 'failure' && t('workouts.terms.failure.name'),
              set.rpe !== undefined &&
                t('programs.atRpe', { amount: amounts.bare(set.rpe, 'reps') }),
            )}
          </Caption>
          <Text figures color={series === 'warmup' ? 'muted' : 'text'}>
            {setText(set, exercise)}
          </Text>
        </Row>
      ))}
      {exercise.note !== undefined && <Text>{exercise.note}</Text>}
    </Stack>
  );
}
