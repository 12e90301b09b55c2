import type { ExerciseRecord } from '@coached/domain/achievements/record';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { addDays } from '@coached/domain/time/day';
import { sessionsOf } from '@coached/domain/workouts/sessions';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useBestWords } from '../../achievements/use-best-words.ts';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useOptions } from '../../strings/use-say.ts';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { ChooseOne } from '../../ui/chips.tsx';
import { Loading } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { Stats } from '../../ui/stats.tsx';
import { Text } from '../../ui/text.tsx';
import { LoggedSets } from '../../workouts/log/logged-sets.tsx';
import { PinnedNoteField, TrainingMaxField } from './standing-fields.tsx';
import { TrendChart } from './trend-chart.tsx';

const PERIOD_DAYS = { quarter: 91, year: 365, all: 36_500 };

export function ExerciseHistory({
  exercise,
  record,
}: {
  exercise: Exercise;
  record: ExerciseRecord | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const words = useBestWords();
  const { scope, today, clientId } = usePerson();
  const periods = useOptions(
    ['quarter', 'year', 'all'],
    (each) => `workouts.exercise.periods.${each}`,
  );
  const [period, setPeriod] = useState<keyof typeof PERIOD_DAYS>('quarter');
  const since = addDays(today, -PERIOD_DAYS[period]);
  const isLoaded = useShelf(scope, 'workoutLogs', since);
  const logs = useRows(scope, 'workoutLogs');
  const sessions = useMemo(
    () =>
      sessionsOf(
        logs.filter(({ date }) => date >= since),
        exercise.id,
      ),
    [logs, since, exercise.id],
  );
  const nothing = (
    <Text color="muted" centered>
      {t(`workouts.exercise.${record ? 'noneInPeriod' : 'neverLogged'}`)}
    </Text>
  );

  return (
    <List
      items={[...sessions].reverse()}
      firstScreenItems={1}
      renderItem={(session) => (
        <ListRow
          title={facts(dates.near(session.date, today), session.title)}
          detail={<LoggedSets exercise={session.exercise} />}
          onPress={() => go.to('WorkoutLog', { logId: session.id, clientId })}
        />
      )}
      empty={isLoaded ? nothing : <Loading />}
      header={
        <>
          {record && (
            <>
              <Stats
                stats={record.bests.map(({ kind, value }) => ({
                  label: words.kind(kind, record),
                  value: words.value(kind, value),
                }))}
              />
              <Card>
                <TrendChart exercise={exercise} sessions={sessions} />
                <ChooseOne
                  label={t('workouts.exercise.period')}
                  even
                  options={periods}
                  value={period}
                  onChange={setPeriod}
                />
              </Card>
            </>
          )}
          <Card>
            {exercise.load === 'weighted' && exercise.measure === 'reps' && (
              <TrainingMaxField exerciseId={exercise.id} />
            )}
            <PinnedNoteField exerciseId={exercise.id} />
          </Card>
        </>
      }
    />
  );
}
