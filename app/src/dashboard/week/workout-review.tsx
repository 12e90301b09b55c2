import { compareWorkout, type ReviewedWorkout } from '@coached/domain/dashboard/comparison';
import type { Prescription } from '@coached/domain/programs/prescription';
import { EFFORTS, type WorkoutLog } from '@coached/domain/workouts/log';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { ItemLines } from '../../programs/item-lines.tsx';
import { MarkPill } from '../../programs/plan/mark-pill.tsx';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pill } from '../../ui/pill.tsx';
import { SetComparison } from './set-comparison.tsx';

const styles = StyleSheet.create({ body: { paddingHorizontal: 16, paddingBottom: 16 } });

function Done({ log, items }: { log: WorkoutLog; items: readonly Prescription[] }): ReactNode {
  const { t } = useTranslation();
  const level = EFFORTS.find((each) => each === log.effort);
  const said = facts(
    level && t('dashboard.week.effort', { effort: t(`workouts.efforts.level${level}`) }),
    log.note,
  );
  return (
    <>
      {said !== '' && <Banner icon={MessageCircle} text={said} />}
      {compareWorkout(items, log.exercises).map((exercise) => (
        <SetComparison key={exercise.id} exercise={exercise} log={log} />
      ))}
    </>
  );
}

export function WorkoutReview({
  workout: { id, title, date, planned, log },
}: {
  workout: ReviewedWorkout;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const { scope, clientId } = usePerson();
  const items = planned?.items ?? [];
  return (
    <Card flush role="group" aria-label={title}>
      <ListRow
        title={title}
        detail={facts(
          dates.day(date, 'short'),
          log &&
            log.date !== date &&
            t('dashboard.week.doneOn', { date: dates.day(log.date, 'short') }),
        )}
        trailing={
          planned ? <MarkPill workout={planned} /> : <Pill label={t('dashboard.week.extra')} />
        }
        onPress={() =>
          log
            ? go.to('WorkoutLog', { clientId, logId: log.id })
            : go.to('PlannedWorkout', { clientId, workoutId: id })
        }
      />
      <Stack style={styles.body}>
        {log ? <Done log={log} items={items} /> : <ItemLines items={items} scope={scope} />}
      </Stack>
    </Card>
  );
}
