import {
  activitySeries,
  type DailyActivity,
  dailyAverage,
  type Metric,
  METRICS,
} from '@coached/domain/activity/activity';
import { lastDays } from '@coached/domain/devices/span';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { KIND_GLYPHS } from '../devices/glyphs.ts';
import { useGo } from '../navigation/use-go.ts';
import { facts } from '../strings/facts.ts';
import { sourceName } from '../strings/source-name.ts';
import { useOptions } from '../strings/use-say.ts';
import { Awaited } from '../sync/awaited.tsx';
import { useHistory, useShelf } from '../sync/use-rows.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { LineChart } from '../ui/chart/line-chart.tsx';
import { Empty } from '../ui/empty.tsx';
import { Row } from '../ui/layout.tsx';
import { Section } from '../ui/screen.tsx';
import { Segmented } from '../ui/segmented.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useActivityWords } from './use-activity-words.ts';
import { useMetricAmount } from './use-metric-amount.ts';

const RANGES = ['week', 'month', 'quarter', 'year'] as const;
const RANGE_DAYS = { week: 7, month: 30, quarter: 91, year: 365 };
/** Sleep is charted in hours. */
const AXIS_UNITS = { steps: 1, sleepMinutes: 60 };

function MetricCard({
  metric,
  rows,
}: {
  metric: Metric;
  rows: readonly DailyActivity[];
}): ReactNode {
  const { t } = useTranslation();
  const amountOf = useMetricAmount();
  const describe = useActivityWords();
  const series = activitySeries(rows, metric);
  const average = dailyAverage(series, metric, usePerson().today);
  const title = t(`activity.metrics.${metric}`);
  const sources = uniq(series.map(({ source }) => source)).map(sourceName);
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      gap={8}
      aside={<Caption>{facts(...sources)}</Caption>}
    >
      <Row style={{ alignItems: 'baseline' }}>
        <Text variant="title" figures>
          {average === undefined ? t('app.none') : amountOf(metric, average)}
        </Text>
        <Caption>{t(average === undefined ? 'activity.noReading' : 'activity.average')}</Caption>
      </Row>
      <LineChart
        bars
        label={title}
        points={series.map((reading) => ({
          reading,
          date: reading.date,
          value: reading.value / AXIS_UNITS[metric],
        }))}
        describe={({ reading }) =>
          facts(describe(metric, reading.value), sourceName(reading.source))
        }
      />
    </Card>
  );
}

export function ActivitySection(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, today, isViewer } = usePerson();
  const [range, setRange] = useState<(typeof RANGES)[number]>('month');
  const ranges = useOptions(RANGES, (each) => `progress.ranges.${each}`);
  const { from } = lastDays(RANGE_DAYS[range], today);
  useShelf(scope, 'dailyActivities', from);
  const { rows, isComplete } = useHistory(scope, 'dailyActivities');
  const shown = rows.filter(({ date }) => date >= from);

  if (rows.length === 0 && !isComplete) return <Awaited />;
  return (
    <Section>
      {rows.length === 0 ? (
        <Empty icon={KIND_GLYPHS.steps} title={t('activity.none')} text={t('activity.noneHint')}>
          {isViewer && (
            <Button label={t('activity.connect')} kind="primary" onPress={() => go.to('Devices')} />
          )}
        </Empty>
      ) : (
        <>
          <Segmented
            label={t('progress.range')}
            options={ranges}
            value={range}
            onChange={setRange}
          />
          {METRICS.map((metric) => (
            <MetricCard key={metric} metric={metric} rows={shown} />
          ))}
        </>
      )}
    </Section>
  );
}
