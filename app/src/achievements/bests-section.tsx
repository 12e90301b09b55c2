import type { ExerciseRecord } from '@coached/domain/achievements/record';
import { orderBy } from 'es-toolkit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useDates } from '../time/use-dates.ts';
import { IconButton } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Touchable } from '../ui/elements';
import { Empty } from '../ui/empty.tsx';
import { Row } from '../ui/layout.tsx';
import { List } from '../ui/list.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useAchievements } from './use-achievements.ts';
import { useBestWords } from './use-best-words.ts';

const styles = StyleSheet.create({ best: { flexGrow: 1, flexBasis: 90 } });

function RecordCard({ record }: { record: ExerciseRecord }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const words = useBestWords();
  const { today, clientId } = usePerson();
  return (
    <Card
      title={record.name}
      role="group"
      aria-label={record.name}
      gap={8}
      aside={
        <IconButton
          label={t('achievements.chartsOf', { name: record.name })}
          icon={ChartLine}
          onPress={() => go.to('Exercise', { exerciseId: record.id, clientId })}
        />
      }
    >
      <Row wrap top>
        {record.bests.map(({ kind, value, date, workoutLogId: logId }) => (
          <Touchable
            key={kind}
            role="button"
            style={styles.best}
            onPress={() => go.to('WorkoutLog', { logId, clientId })}
          >
            <Caption>{words.kind(kind, record)}</Caption>
            <Text variant="strong">{words.value(kind, value)}</Text>
            <Caption>{dates.near(date, today)}</Caption>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

export function BestsSection(): ReactNode {
  const { t } = useTranslation();
  const records = useAchievements().records.filter(({ bests }) => bests.length > 0);
  return (
    <List
      spaced
      items={orderBy(records, ['lastStartedAt', 'name'], ['desc', 'asc'])}
      renderItem={(record) => <RecordCard record={record} />}
      empty={
        <Empty
          icon={Trophy}
          tone="gold"
          title={t('achievements.noBests')}
          text={t('achievements.noBestsHint')}
        />
      }
    />
  );
}
