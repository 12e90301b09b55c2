import { secondsBetween } from '@coached/domain/time/instant';
import { setCount, volumeKg, type WorkoutLog } from '@coached/domain/workouts/log';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LogAchievements } from '../achievements/log-achievements.tsx';
import { Card } from '../ui/card.tsx';
import { Row } from '../ui/layout.tsx';
import { Stats } from '../ui/stats.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useAmounts } from '../units/use-amounts.ts';
import { useSetText } from './use-set-text.ts';

export function LogDetails({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const setText = useSetText();
  const volume = volumeKg(log);
  return (
    <>
      <Stats
        stats={compact([
          {
            label: t('workouts.duration'),
            value: amounts.minutes(secondsBetween(log.startedAt, log.endedAt)),
          },
          volume > 0 && { label: t('workouts.volume'), value: amounts.full(volume, 'weight', 0) },
          { label: t('workouts.sets'), value: amounts.bare(setCount(log), 'sets') },
        ])}
      />
      <LogAchievements log={log} />
      {log.exercises.map((exercise) => (
        <Card
          key={exercise.id}
          title={exercise.name}
          role="group"
          aria-label={exercise.name}
          gap={8}
        >
          {exercise.sets.map((set, index) => (
            <Row key={set.id}>
              <Caption grow>{t('workouts.setNumber', { number: index + 1 })}</Caption>
              <Text figures>{setText(set, exercise)}</Text>
            </Row>
          ))}
        </Card>
      ))}
    </>
  );
}
