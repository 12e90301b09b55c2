import { ownRack } from '@coached/client/workouts/settings';
import { isSameWeight, loadBar, type Loading } from '@coached/domain/workouts/rack';
import { SET_QUANTITIES } from '@coached/domain/workouts/set';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useSelected } from '../../sync/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { LoadedBar } from './loaded-bar.tsx';
import { useRunningExercise } from './use-workout.ts';

/** How to load a weight, in words too. `nearest` is there when the plates cannot make it. */
function useLoading(weightKg = 0): Loading & { text: string; nearest: string | undefined } {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const rack = useSelected(ownRack);
  const loading = useMemo(() => loadBar(weightKg, rack), [weightKg, rack]);
  const plates = loading.platesKg.map((kg) => amounts.bare(kg, 'weight')).join(' + ');
  return {
    ...loading,
    text: plates
      ? t('workouts.player.plates.eachSide', { plates })
      : t('workouts.player.plates.emptyBar'),
    nearest: isSameWeight(weightKg, loading.totalKg)
      ? undefined
      : t('workouts.player.plates.nearest', { weight: amounts.full(loading.totalKg, 'weight') }),
  };
}

function Calculator({ startKg, onClose }: { startKg: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const unit = useAmounts().symbol('weight');
  const [weightKg, setWeightKg] = useState<number | undefined>(startKg);
  const { platesKg, text, nearest } = useLoading(weightKg);

  function changeRack(): void {
    onClose();
    go.to('WorkoutSettings');
  }

  return (
    <Dialog
      title={t('workouts.player.plates.title')}
      onClose={onClose}
      actions={<Button label={t('workouts.player.plates.change')} grow onPress={changeRack} />}
    >
      <Row>
        <QuantityField
          label={t('workouts.player.fields.weightKg', { unit })}
          quantity={SET_QUANTITIES.weightKg}
          value={weightKg}
          optional
          onChange={setWeightKg}
        />
      </Row>
      <LoadedBar barKg={useSelected(ownRack).barKg} platesKg={platesKg} />
      <Text variant="strong" centered figures>
        {text}
      </Text>
      {nearest !== undefined && <Banner tone="gold" text={nearest} />}
    </Dialog>
  );
}

/** Says how to load the bar for the next set, and opens the calculator. */
export function PlatesButton({ itemId }: { itemId: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const weightKg = useRunningExercise(
    itemId,
    ({ sets }) =>
      (sets[sets.findLastIndex(({ doneAt }) => doneAt) + 1] ?? sets.at(-1))?.values.weightKg,
  );
  const { text, nearest } = useLoading(weightKg);
  if (!weightKg) return null;
  return (
    <>
      <Button label={nearest ?? text} kind="quiet" onPress={() => setOpen(true)} />
      {isOpen && <Calculator startKg={weightKg} onClose={() => setOpen(false)} />}
    </>
  );
}
