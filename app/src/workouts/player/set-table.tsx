import { ownSettings } from '@coached/client/workouts/settings';
import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { linesOf } from '@coached/domain/workouts/running/lines';
import { addSet } from '@coached/domain/workouts/running/sets';
import type { RunningExercise } from '@coached/domain/workouts/running/workout';
import { quantityOf, type SetField, setFields } from '@coached/domain/workouts/set';
import { termsOf } from '@coached/domain/workouts/terms';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Box } from '../../ui/elements';
import { Row } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { PlatesButton } from './plates.tsx';
import { type Columns, SetRow } from './set-row.tsx';
import { useSetStyles } from './set-styles.ts';
import { useChange, useRunningExercise, useWorkout } from './use-workout.ts';

function FieldHeading({ field, exercise }: { field: SetField; exercise: ExerciseKind }): ReactNode {
  const { t } = useTranslation();
  const unit = useAmounts().symbol(quantityOf(field, exercise).dimension);
  const { load } = exercise;
  if (field === 'reps' || field === 'seconds') return t(`workouts.player.fields.${field}`);
  return field === 'weightKg' && (load === 'added' || load === 'assisted')
    ? t(`workouts.player.loads.${load}`, { unit })
    : unit;
}

function Rows(columns: Columns): ReactNode {
  const { units } = useViewer();
  const lines = useRunningExercise(columns.itemId, (running) => linesOf(running, units));
  return lines?.map((line) => <SetRow key={line.set.id} line={line} {...columns} />);
}

export function SetTable({
  exercise,
  prescription,
}: Pick<RunningExercise, 'exercise' | 'prescription'>): ReactNode {
  const { t } = useTranslation();
  const styles = useSetStyles();
  const { newId } = useClient();
  const change = useChange();
  const itemId = prescription.id;
  const isLive = useWorkout(({ mode }) => mode) !== 'correction';
  const logsRpe = useSelected((client) => ownSettings(client).logsRpe);
  const holdsRpe = useRunningExercise(itemId, ({ sets, lastSets }) =>
    [...sets, ...lastSets].some(({ rpe }) => rpe),
  );
  const hasRpe = holdsRpe || logsRpe || termsOf(prescription).includes('rpe');
  const hasTimer = isLive && exercise.measure === 'time';
  return (
    <>
      <Row aria-hidden gap={4} style={styles.row}>
        <Caption centered style={styles.narrow}>
          {t('workouts.player.set')}
        </Caption>
        <Caption grow>{isLive && t('workouts.player.lastTime')}</Caption>
        {hasTimer && <Box style={styles.narrow} />}
        {setFields(exercise).map((field) => (
          <Caption key={field} centered style={styles[field]}>
            <FieldHeading field={field} exercise={exercise} />
          </Caption>
        ))}
        {hasRpe && (
          <Caption centered style={styles.narrow}>
            {t('workouts.terms.rpe.name')}
          </Caption>
        )}
        <Box style={styles.narrow} />
      </Row>
      <Rows
        itemId={itemId}
        exercise={exercise}
        hasRpe={hasRpe}
        hasTimer={hasTimer}
        hasTargets={isLive && prescription.perSet !== undefined}
      />
      <Row wrap gap={0} style={styles.foot}>
        <Button
          label={t('workouts.player.addSet')}
          kind="plain"
          icon={Plus}
          onPress={() => change((workout) => addSet(workout, itemId, newId()))}
        />
        {isLive && exercise.equipment === 'barbell' && <PlatesButton itemId={itemId} />}
      </Row>
    </>
  );
}
