import { type RunningSet, withSet } from '@coached/domain/workouts/running/workout';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ChooseOne } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Touchable } from '../../ui/elements';
import { Text } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useSetStyles } from './set-styles.ts';
import { useChange } from './use-workout.ts';

const RATINGS = [3, 4, 5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export function RpeCell({ set }: { set: RunningSet }): ReactNode {
  const { t } = useTranslation();
  const styles = useSetStyles();
  const amounts = useAmounts();
  const change = useChange();
  const [isOpen, setOpen] = useState(false);
  const label = t('workouts.terms.rpe.name');
  const value = amounts.bare(set.rpe, 'reps') || t('app.none');

  function rate(rpe: number | undefined): void {
    setOpen(false);
    change((workout) => withSet(workout, set.id, () => ({ rpe })));
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('app.labelled', { label, value })}
        onPress={() => setOpen(true)}
        style={[styles.square, !set.doneAt && styles.filled]}
      >
        <Text variant="label" color={set.rpe ? 'text' : 'muted'} figures>
          {value}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <Text>{t('workouts.terms.rpe.text')}</Text>
          <ChooseOne
            label={label}
            options={RATINGS.map((rating) => ({
              value: rating,
              label: amounts.bare(rating, 'reps'),
            }))}
            value={set.rpe}
            onChange={rate}
          />
          {set.rpe !== undefined && (
            <Button label={t('workouts.player.noRpe')} onPress={() => rate(undefined)} />
          )}
        </Dialog>
      )}
    </>
  );
}
