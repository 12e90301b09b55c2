import { notFound } from '@coached/domain/contract/problem';
import { bareExercise, isOwnExercise } from '@coached/domain/exercises/own';
import { kindOf, LIBRARY } from '@coached/domain/sync/scope';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useAchievements } from '../../achievements/use-achievements.ts';
import { ForPerson } from '../../coaching/for-person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useOptions } from '../../strings/use-say.ts';
import { useSelected } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { useExercises } from '../use-exercises.ts';
import { useExerciseScope } from '../use-own-exercises.ts';
import { ExerciseHistory } from './exercise-history.tsx';
import { HowTo } from './how-to.tsx';
import { OwnExerciseMenu } from './own-exercise-menu.tsx';

interface Props {
  exerciseId: string;
  section?: string;
}

function Page({ exerciseId, section }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const scope = useExerciseScope();
  const { roles, isViewer, displayName, clientId } = usePerson();
  const record = useAchievements().records.find(({ id }) => id === exerciseId);
  const known = useExercises(scope).get(exerciseId);
  const isAwaited = useSelected((client) =>
    ([LIBRARY, scope] as const).some((each) => client.arrived(each) === 'nothing'),
  );
  const sections = useOptions(['history', 'howTo'], (each) => `workouts.exercise.sections.${each}`);
  // History outlives an exercise that was deleted.
  const exercise = known ?? (record && bareExercise(record));
  if (!exercise) return isAwaited ? <AwaitedScreen /> : <DeadEnd problem={notFound} />;

  const trains = roles.includes('client');
  const shown = (section ?? (record && 'history')) === 'history' && trains ? 'history' : 'howTo';
  return (
    <DetailScreen
      title={exercise.name}
      subtitle={facts(
        !isViewer && displayName,
        known && t(`exercises.equipment.${known.equipment}`),
        ...exercise.muscleGroups.map((muscle) => t(`exercises.muscles.${muscle}`)),
      )}
      actions={
        kindOf(scope) === 'account' ? (
          <Button
            label={t('app.edit')}
            icon={Pencil}
            onPress={() => go.to('ExerciseEditor', { exerciseId })}
          />
        ) : (
          isViewer && known && isOwnExercise(known) && <OwnExerciseMenu exercise={known} />
        )
      }
      toolbar={
        trains && (
          <Segmented
            label={t('app.sections')}
            options={sections}
            value={shown}
            onChange={(next) => go.to('Exercise', { exerciseId, clientId, section: next })}
          />
        )
      }
      fill
    >
      {shown === 'history' ? (
        <ExerciseHistory key={exerciseId} exercise={exercise} record={record} />
      ) : (
        <HowTo key={exerciseId} exercise={exercise} />
      )}
    </DetailScreen>
  );
}

export function ExerciseScreen({ clientId, ...props }: Props & { clientId?: string }): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <Page {...props} />
    </ForPerson>
  );
}
