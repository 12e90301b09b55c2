import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { toShown, unitOf } from '@coached/domain/units/units';
import {
  type Session,
  type Trend,
  TRENDS,
  trendsOf,
  trendValue,
} from '@coached/domain/workouts/sessions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { LineChart } from '../../ui/chart/line-chart.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

export function TrendChart({
  exercise,
  sessions,
}: {
  exercise: ExerciseKind;
  sessions: readonly Session[];
}): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const trends = trendsOf(exercise).filter((each) =>
    sessions.some((session) => trendValue(each, session) !== undefined),
  );
  const options = useOptions(trends, (each) => `workouts.exercise.trends.${each}`);
  const [chosen, setChosen] = useState<Trend>();
  const trend = trends.find((each) => each === chosen) ?? trends[0];
  if (!trend) return null;

  const dimension = TRENDS[trend];
  const points = sessions.flatMap((session) => {
    const stored = trendValue(trend, session);
    return stored === undefined
      ? []
      : { date: session.date, stored, value: toShown(stored, unitOf(dimension, amounts.system)) };
  });
  return (
    <>
      <Segmented
        label={t('workouts.exercise.chart')}
        options={options}
        value={trend}
        onChange={setChosen}
      />
      <LineChart
        label={t(`workouts.exercise.trends.${trend}`)}
        points={points}
        describe={({ stored }) => amounts.full(stored, dimension, trend === 'estOneRepMax' ? 1 : 2)}
      />
    </>
  );
}
