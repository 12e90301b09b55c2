import { dayDiary } from '@coached/client/nutrition/diary';
import type { DayMeal, NutritionDay } from '@coached/domain/nutrition/day';
import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { DishDetails } from '../dish-details.tsx';
import { SwapDialog } from '../recipes/swap-dialog.tsx';
import { useNutritionProfile } from '../use-diary.ts';

interface Props {
  day: NutritionDay;
  meal: DayMeal;
  onClose: () => void;
}

export function MealDialog({ day, meal, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const diary = dayDiary(useClient(), day);
  const needs = compact([day.plan, useNutritionProfile()]);
  const canSwap = usePerson().isViewer && !meal.eaten;
  const [isSwapping, setSwapping] = useState(false);

  if (isSwapping) {
    return (
      <SwapDialog
        meal={meal}
        needs={needs}
        onPick={(dish) => attempt(diary.swap(meal, dish).then(onClose))}
        onClose={() => setSwapping(false)}
      />
    );
  }
  const actions = (
    <>
      {meal.swapped && (
        <Button label={t('nutrition.dish.unswap')} grow onPress={() => attempt(diary.swap(meal))} />
      )}
      <Button
        label={t('nutrition.dish.swap')}
        icon={ArrowLeftRight}
        grow
        onPress={() => setSwapping(true)}
      />
    </>
  );
  return (
    <Dialog title={meal.dish.name} onClose={onClose} actions={canSwap ? actions : undefined}>
      <DishDetails dish={meal.dish} />
    </Dialog>
  );
}
