import { canFollowAlong, followAlong } from '@coached/domain/workouts/running/follow-along';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useHasPainted } from '../../ui/use-first-screen.ts';
import { FollowAlong } from '../follow-along/follow-along.tsx';
import { CountdownBar } from './countdown-bar.tsx';
import { Elapsed } from './elapsed.tsx';
import { ExerciseList } from './exercise-list.tsx';
import { DiscardButton, FinishButton } from './finish-buttons.tsx';
import { SetsDone } from './sets-done.tsx';
import { useStayOpen } from './use-stay-open.ts';
import { useChange, useWorkout } from './use-workout.ts';

function Opening(): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const notes = useWorkout((workout) => workout.notes);
  const isPaced = useWorkout(canFollowAlong);
  return (
    <>
      {notes ? <Banner icon={MessageSquareText} text={notes} /> : null}
      {isPaced && (
        <Button
          label={t('workouts.player.along.start')}
          icon={Play}
          onPress={() => change(followAlong)}
        />
      )}
    </>
  );
}

function Closing(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Row wrap>
      <Button
        label={t('workouts.settings.title')}
        kind="quiet"
        grow
        onPress={() => go.to('WorkoutSettings')}
      />
      <DiscardButton />
    </Row>
  );
}

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const workout = useWorkout(({ title, startedAt, mode }) => ({ title, startedAt, mode }));
  const hasPainted = useHasPainted();
  useStayOpen(workout !== undefined);

  if (!workout) {
    return (
      <DetailScreen title={t('workouts.workout')}>
        <Empty icon={Dumbbell} title={t('workouts.noneRunning')}>
          <Button label={t('today.go')} kind="primary" onPress={() => go.toTab('Today')} />
        </Empty>
      </DetailScreen>
    );
  }
  if (workout.mode === 'followAlong') return <FollowAlong />;
  return (
    <Stack gap={0} grow>
      <Screen
        title={workout.title}
        subtitle={<Elapsed since={workout.startedAt} />}
        leading={
          <IconButton
            label={t('workouts.player.minimise')}
            kind="bare"
            icon={ChevronDown}
            onPress={go.back}
          />
        }
        actions={<FinishButton />}
        toolbar={<SetsDone />}
        width="form"
        fill
      >
        <ExerciseList header={<Opening />} footer={<Closing />} />
      </Screen>
      {hasPainted && <CountdownBar />}
    </Stack>
  );
}
