import type { Exercise } from '@coached/domain/exercises/exercise';
import type { Enrollment } from '@coached/domain/programs/enrollment';
import { accountScope } from '@coached/domain/sync/scope';
import { sortBy, uniq } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ExercisePicker } from '../../exercises/exercise-picker.tsx';
import { ExerciseRows } from '../../exercises/exercise-rows.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useOwnExercises } from '../../exercises/use-own-exercises.ts';
import { useClient } from '../../sync/use-client.ts';
import { useAct } from '../../sync/use-command.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { toast } from '../../ui/toast';
import { useAttempt } from '../../ui/use-attempt.ts';
import { usePlan } from './use-plan.ts';

export function PlanSwapDialog({
  enrollmentId,
  onClose,
}: {
  enrollmentId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { userId } = useClient();
  const { scope, today } = usePerson();
  const act = useAct(scope);
  const known = useExercises(scope);
  const offered = useOwnExercises();
  const [out, setOut] = useState<Exercise>();
  const coming = usePlan().workouts.filter(
    (each) => each.enrollmentId === enrollmentId && each.date >= today && !each.done,
  );
  const planned = uniq(
    coming.flatMap(({ items }) => items.flatMap(({ exerciseId }) => known.get(exerciseId) ?? [])),
  );
  const alternatives = [...(out?.easierIds ?? []), ...(out?.harderIds ?? [])].flatMap(
    (id) => offered.get(id) ?? [],
  );

  function finish(swap: Enrollment['swaps'][number]): void {
    attempt(
      act('swapInPlan', { enrollmentId, from: today, swap }).then(() =>
        toast(t('programs.tailor.swapped')),
      ),
    );
    onClose();
  }
  return (
    <Dialog title={t('programs.tailor.swap')} tall onClose={onClose}>
      <Caption>{t('programs.tailor.swapHint')}</Caption>
      <ExerciseRows
        title={t('programs.tailor.swapFrom')}
        exercises={out ? [out] : sortBy(planned, ['name'])}
        trailing={out && <Icon glyph={X} color="muted" />}
        onPress={(exercise) => setOut(out ? undefined : exercise)}
      />
      {out && (
        <>
          <Text variant="label" level={3}>
            {t('programs.tailor.swapTo')}
          </Text>
          <ExercisePicker
            scope={accountScope(userId)}
            label={t('workouts.ownExercise.search')}
            suggestions={[{ exercises: alternatives }]}
            onPick={({ id: toId }) => finish({ fromId: out.id, toId })}
          />
        </>
      )}
    </Dialog>
  );
}
