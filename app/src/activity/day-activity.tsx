import { activitySeries, METRICS } from '@coached/domain/activity/activity';
import type { Day } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../accounts/person.tsx';
import { KIND_GLYPHS } from '../devices/glyphs.ts';
import { useGo } from '../navigation/use-go.ts';
import { sourceName } from '../strings/source-name.ts';
import { useRows } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { Touchable } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { RADIUS } from '../ui/theme.ts';
import { useMetricAmount } from './use-metric-amount.ts';

const GLYPHS = { steps: KIND_GLYPHS.steps, sleepMinutes: KIND_GLYPHS.sleep };

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 140, borderRadius: RADIUS.card },
  snug: { paddingVertical: 12 },
});

/** The steps and sleep on Today. It stays away until some source has either. */
export function DayActivity({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const amountOf = useMetricAmount();
  const rows = useRows(usePerson().scope, 'dailyActivities').filter(({ date }) => date === day);
  if (rows.length === 0) return null;
  return (
    <Row wrap gap={12}>
      {METRICS.map((metric) => {
        const [reading] = activitySeries(rows, metric);
        return (
          <Touchable
            key={metric}
            role="button"
            style={styles.tile}
            onPress={() => go.toTab('Progress', { section: 'activity' })}
          >
            <Card gap={2} style={styles.snug}>
              <Row gap={4}>
                <Icon glyph={GLYPHS[metric]} color="accent" size={16} />
                <Text variant="tag">{t(`activity.metrics.${metric}`)}</Text>
              </Row>
              <Text variant="heading" figures>
                {reading ? amountOf(metric, reading.value) : t('app.none')}
              </Text>
              <Caption>{reading ? sourceName(reading.source) : t('activity.noReading')}</Caption>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}
