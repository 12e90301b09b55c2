import { ownRack } from '@coached/client/workouts/settings';
import { workoutTopic } from '@coached/domain/chat/topic';
import {
  insertExercise,
  joinNext,
  moveExercise,
  exerciseIndex,
  removeExercise,
  splitGroup,
} from '@coached/domain/workouts/running/exercises';
import { addWarmup } from '@coached/domain/workouts/running/sets';
import type { RunningExercise } from '@coached/domain/workouts/running/workout';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { TopicDialog } from '../../chat/topic-dialog.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Menu } from '../../ui/menu.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';
import { SwapDialog } from './choose-exercise.tsx';
import { NotesDialog } from './notes-dialog.tsx';
import { useChange, useStore, useWorkout } from './use-workout.ts';

type Props = Pick<RunningExercise, 'exercise' | 'prescription'> & { isGrouped: boolean };

export function ExerciseMenu({ exercise, prescription, isGrouped }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const store = useStore();
  const change = useChange();
  const undoable = useUndoable();
  const { id, group } = prescription;
  const { name } = exercise;
  const position = useWorkout((workout) => exerciseIndex(workout, id)) ?? 0;
  const next = useWorkout(({ exercises }) => exercises[position + 1]?.prescription);

  const topic = useWorkout((workout) => workoutTopic(workout, { id, name }));
  const hasCoach = usePerson().threadId !== null;

  function remove(): void {
    let removed: RunningExercise | undefined;
    undoable(
      store((workout) => {
        removed = workout.exercises[exerciseIndex(workout, id)];
        return removeExercise(workout, id);
      }),
      t('app.removed', { name }),
      () => store((workout) => (removed ? insertExercise(workout, removed, position) : workout)),
    );
  }

  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={[
        {
          label: t('workouts.player.menu.swap'),
          icon: ArrowLeftRight,
          dialog: (close) => (
            <SwapDialog exercise={exercise} prescription={prescription} onClose={close} />
          ),
        },
        {
          label: t('workouts.player.menu.notes'),
          icon: Pencil,
          dialog: (close) => <NotesDialog itemId={id} onClose={close} />,
        },
        hasCoach &&
          topic !== undefined && {
            label: t('chat.formCheck'),
            icon: Video,
            dialog: (close) => <TopicDialog topic={topic} isFormCheck onClose={close} />,
          },
        {
          label: t('workouts.player.menu.about'),
          icon: ChartLine,
          onPress: () => go.to('Exercise', { exerciseId: exercise.id }),
        },
        {
          label: t('workouts.player.menu.addWarmup'),
          icon: Flame,
          onPress: () =>
            change((workout) => addWarmup(workout, id, client.newId(), ownRack(client))),
        },
        next !== undefined &&
          (!group || next.group !== group) && {
            label: t('workouts.player.menu.join'),
            icon: Link,
            onPress: () => change((workout) => joinNext(workout, id, client.newId())),
          },
        isGrouped &&
          group !== undefined && {
            label: t('workouts.player.menu.split'),
            icon: Unlink,
            onPress: () => change((workout) => splitGroup(workout, group)),
          },
        position > 0 && {
          label: t('workouts.player.menu.up'),
          icon: ArrowUp,
          onPress: () => change((workout) => moveExercise(workout, id, -1)),
        },
        next !== undefined && {
          label: t('workouts.player.menu.down'),
          icon: ArrowDown,
          onPress: () => change((workout) => moveExercise(workout, id, 1)),
        },
        {
          label: t('workouts.player.menu.remove'),
          icon: Trash,
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
