import type { CalendarWorkout } from '@coached/domain/programs/overview';
import { estimatedMinutes } from '@coached/domain/programs/prescription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { TARGET } from '../../ui/theme.ts';
import { StartButton } from '../../workouts/start-button.tsx';
import { ItemLines } from '../item-lines.tsx';
import { MarkPill } from './mark-pill.tsx';
import { WatchButton } from './watch-button.tsx';
import { WorkoutMenu } from './workout-menu.tsx';

// As tall with the menu as without it.
const styles = StyleSheet.create({ title: { minHeight: TARGET } });

export function WorkoutCard({ workout }: { workout: CalendarWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, isViewer, clientId } = usePerson();
  const { title, time, week, notes, items, enrollment, logId } = workout;
  return (
    <Card role="group" aria-label={title}>
      <Stack gap={2}>
        <Caption>
          {facts(
            useDates().time(time),
            enrollment.title,
            t('programs.weekOf', { week, weeks: enrollment.weeks }),
            workout.tailored && t('programs.tailor.tag'),
          )}
        </Caption>
        <Row style={styles.title}>
          <Text variant="heading" level={2} grow>
            {title}
          </Text>
          {logId !== undefined && <SyncPill entity="workoutLogs" id={logId} quiet />}
          <MarkPill workout={workout} />
          <WorkoutMenu workout={workout} />
        </Row>
      </Stack>
      <ItemLines items={items} scope={scope} />
      <Caption>{facts(t('programs.takes', { minutes: estimatedMinutes(items) }), notes)}</Caption>
      <WatchButton workout={workout} />
      {logId === undefined ? (
        isViewer && <StartButton workout={workout} />
      ) : (
        <Button
          label={t('workouts.viewLog')}
          onPress={() => go.to('WorkoutLog', { logId, clientId })}
        />
      )}
    </Card>
  );
}
