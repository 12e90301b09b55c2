import type { MuscleSets } from '@coached/domain/workouts/muscles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

const styles = StyleSheet.create({
  name: { width: 104 },
  count: { minWidth: 36, textAlign: 'right' },
});

export function MuscleBars({ muscles }: { muscles: readonly MuscleSets[] }): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const title = t('workouts.muscles.worked');
  return (
    <Card
      title={title}
      role="group"
      aria-label={title}
      aside={<Caption>{t('workouts.sets')}</Caption>}
      gap={8}
    >
      {muscles.map(({ muscle, sets }) => (
        <Row key={muscle}>
          <Text style={styles.name}>{t(`exercises.muscles.${muscle}`)}</Text>
          <Stack grow aria-hidden>
            <ProgressBar label={t('workouts.sets')} value={sets} max={muscles[0]?.sets ?? sets} />
          </Stack>
          <Text variant="label" figures style={styles.count}>
            {amounts.bare(sets, 'sets')}
          </Text>
        </Row>
      ))}
      <Caption>{t('workouts.muscles.method')}</Caption>
    </Card>
  );
}
