import type { Dish } from '@coached/domain/nutrition/dish';
import { swapsFor } from '@coached/domain/nutrition/helpings';
import type { Needs } from '@coached/domain/nutrition/needs';
import type { Meal } from '@coached/domain/nutrition/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui/dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { DishChoices } from '../dish-choices.tsx';
import { useRecipes } from './use-recipes.tsx';

const OFFERED_SWAPS = 12;

interface Props {
  meal: Pick<Meal, 'slot' | 'dish'>;
  needs: Needs[];
  onPick: (dish: Dish) => void;
  onClose: () => void;
}

export function SwapDialog({ meal, needs, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { recipes, waiting } = useRecipes();
  const swaps = recipes && swapsFor(meal, recipes, needs).slice(0, OFFERED_SWAPS);
  return (
    <Dialog title={t('nutrition.dish.swapTitle')} onClose={onClose}>
      {swaps ? <DishChoices dishes={swaps} onPick={onPick} /> : waiting}
      {swaps?.length === 0 && <Text>{t('nutrition.dish.noSwaps')}</Text>}
    </Dialog>
  );
}
