import { ownSettings } from '@coached/client/workouts/settings';
import { standingsOf } from '@coached/client/workouts/standings';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { isOwnExercise } from '@coached/domain/exercises/own';
import { likeExercises } from '@coached/domain/exercises/swaps';
import { MAX_EXERCISES_PER_WORKOUT } from '@coached/domain/workouts/log';
import { addExercise, swapExercise } from '@coached/domain/workouts/running/exercises';
import type { RunningExercise } from '@coached/domain/workouts/running/workout';
import { difference, orderBy, union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useAchievements } from '../../achievements/use-achievements.ts';
import { PickerDialog } from '../../exercises/picker-dialog.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { useChange } from './use-workout.ts';

const SUGGESTED = 8;
const RECENT = 15;

function AddDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const change = useChange();
  const all = useExercises(usePerson().scope);
  const recent = orderBy(useAchievements().records, ['lastStartedAt'], ['desc'])
    .slice(0, RECENT)
    .flatMap(({ id }) => all.get(id) ?? []);
  const exercises = union(recent, [...all.values()].filter(isOwnExercise));
  return (
    <PickerDialog
      title={t('exercises.add')}
      suggestions={[{ title: t('workouts.ownExercise.recent'), exercises }]}
      onPick={(exercise) =>
        change((workout) => addExercise(workout, client.newId(), standingsOf(client)(exercise)))
      }
      onClose={onClose}
    />
  );
}

export function AddExercise({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('exercises.add')}
        kind={count === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        disabled={count >= MAX_EXERCISES_PER_WORKOUT}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AddDialog onClose={() => setOpen(false)} />}
    </>
  );
}

type SwapProps = Pick<RunningExercise, 'exercise' | 'prescription'> & { onClose: () => void };

export function SwapDialog({ exercise, prescription, onClose }: SwapProps): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const change = useChange();
  const all = useExercises(usePerson().scope);
  const { missingEquipment } = useSelected(ownSettings);
  const named = prescription.alternativeIds?.flatMap((id) => all.get(id) ?? []) ?? [];
  const like = difference(likeExercises(exercise, [...all.values()], missingEquipment), named);
  const swap = (other: Exercise): void =>
    change((workout) =>
      swapExercise(workout, prescription.id, client.newId(), standingsOf(client)(other)),
    );
  return (
    <PickerDialog
      title={t('workouts.player.swap.title', { name: exercise.name })}
      suggestions={[
        {
          title: t('workouts.player.swap.coach'),
          exercises: named.filter(({ id }) => id !== exercise.id),
        },
        { title: t('workouts.player.swap.like'), exercises: like.slice(0, SUGGESTED) },
      ]}
      onPick={swap}
      onClose={onClose}
    />
  );
}
