import type { BodyField } from '@coached/domain/progress/measurement';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { Touchable } from '../../ui/elements';
import { Row } from '../../ui/layout.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useBodyWords } from '../use-body-words.ts';
import { FieldChart } from './field-chart.tsx';
import { useCharted } from './use-charted.ts';

const RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
const RANGE_DAYS = { month: 30, quarter: 91, halfYear: 182, year: 365, all: undefined };

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 100 }, snug: { padding: 12 } });

/** One field's chart, over a tile for each of the others. */
export function Overview(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useBodyWords();
  const { today } = usePerson();
  const [range, setRange] = useState<(typeof RANGES)[number]>('quarter');
  const [chosen, setChosen] = useState<BodyField>();
  const ranges = useOptions(RANGES, (each) => `progress.ranges.${each}`);
  const all = useCharted(RANGE_DAYS[range]);
  const charted = all.find(({ field }) => field === chosen) ?? all[0];
  const others = all.filter((each) => each !== charted);
  if (!charted) return null;
  return (
    <>
      <Card>
        <FieldChart {...charted} />
        <Segmented label={t('progress.range')} options={ranges} value={range} onChange={setRange} />
      </Card>
      {others.length > 0 && (
        <Row wrap>
          {others.map(({ field, latest }) => (
            <Touchable
              key={field}
              role="button"
              style={styles.tile}
              onPress={() => setChosen(field)}
            >
              <Card gap={0} style={styles.snug}>
                <Caption>{words.name(field)}</Caption>
                <Text variant="strong" figures>
                  {words.amount(field, latest.value, 1)}
                </Text>
                <Caption>{dates.ago(latest.date, today)}</Caption>
              </Card>
            </Touchable>
          ))}
        </Row>
      )}
      <Text variant="strong" level={2}>
        {t('progress.entries')}
      </Text>
    </>
  );
}
