import type { Enrollment } from '@coached/domain/programs/enrollment';
import { accountScope } from '@coached/domain/sync/scope';
import { sortBy, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ExercisePicker } from '../../exercises/exercise-picker.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useClient } from '../../sync/use-client.ts';
import { useAct } from '../../sync/use-command.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { Select } from '../../ui/select.tsx';
import { Caption } from '../../ui/text.tsx';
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
  const [fromId, setFromId] = useState<string>();
  const coming = usePlan().workouts.filter(
    (each) => each.enrollmentId === enrollmentId && each.date >= today && !each.done,
  );
  const planned = uniq(
    coming.flatMap(({ items }) => items.flatMap(({ exerciseId }) => known.get(exerciseId) ?? [])),
  );
  const options = sortBy(planned, ['name']).map(({ id, name }) => ({ value: id, label: name }));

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
      <Row>
        <Select<string | undefined>
          label={t('programs.tailor.swapFrom')}
          options={options}
          value={fromId}
          onChange={setFromId}
        />
      </Row>
      {fromId !== undefined && (
        <ExercisePicker
          scope={accountScope(userId)}
          label={t('programs.tailor.swapTo')}
          onPick={({ id: toId }) => finish({ fromId, toId })}
        />
      )}
    </Dialog>
  );
}
