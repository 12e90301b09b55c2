import { BODY_QUANTITIES } from '@coached/domain/progress/measurement';
import type { BodyReading } from '@coached/domain/progress/series';
import { toShown, unitOf } from '@coached/domain/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson, useViewer } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { LineChart } from '../../ui/chart/line-chart.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useBodyWords } from '../use-body-words.ts';
import type { Charted } from './use-charted.ts';

export function FieldChart({ field, readings, trend, latest }: Charted): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useBodyWords();
  const { today } = usePerson();
  const unit = unitOf(BODY_QUANTITIES[field].dimension, useViewer().units);
  const shown = (reading: BodyReading): BodyReading & { stored: number } => ({
    ...reading,
    stored: reading.value,
    value: toShown(reading.value, unit),
  });
  const line = trend ?? readings;
  const [first = latest, last = latest] = [line[0], line.at(-1)];
  const label = trend ? t('progress.weightTrend') : words.name(field);
  return (
    <>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Stack gap={0}>
          <Caption level={2}>{label}</Caption>
          <Text variant="title" figures>
            {words.amount(field, last.value, 1)}
          </Text>
        </Stack>
        {first !== last && (
          <Pill
            tone="accent"
            label={t('progress.changeSince', {
              change: words.change(field, last.value - first.value),
              date: dates.near(first.date, today),
            })}
          />
        )}
      </Row>
      {readings.length === 0 && <Text color="muted">{t('progress.nothingInRange')}</Text>}
      <LineChart
        label={label}
        points={readings.map(shown)}
        trend={trend?.map(shown)}
        describe={(point) => facts(words.amount(field, point.stored), words.source(point))}
      />
    </>
  );
}
