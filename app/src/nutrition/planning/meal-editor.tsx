import type { TemplateEditor } from '@coached/client/nutrition/templates';
import type { Dish } from '@coached/domain/nutrition/dish';
import type { Needs } from '@coached/domain/nutrition/needs';
import type { Meal } from '@coached/domain/nutrition/plan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useAttempt, useUndoable } from '../../ui/use-attempt.ts';
import { ComposeDialog } from '../compose/compose-dialog.tsx';
import { DishDetails } from '../dish-details.tsx';
import { SwapDialog } from '../recipes/swap-dialog.tsx';

interface Props extends Omit<Meal, 'dish'> {
  /** Undefined for a meal that is being added. */
  dish: Dish | undefined;
  needs: Needs;
  editor: TemplateEditor;
  onClose: () => void;
}

/** The dialogs in which one meal of a plan is read, changed, swapped or removed. */
export function MealEditor({ weekday, slot, dish, needs, editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const [doing, setDoing] = useState<'edit' | 'swap'>();

  function put(next?: Dish): Promise<void> {
    return editor.changeMeals((meals) => [
      ...meals.filter((meal) => meal.weekday !== weekday || meal.slot !== slot),
      ...(next ? [{ weekday, slot, dish: next }] : []),
    ]);
  }

  if (!dish || doing === 'edit')
    return (
      <ComposeDialog
        title={t(`nutrition.slots.${slot}`)}
        from={dish}
        onDone={put}
        onClose={onClose}
      />
    );
  if (doing === 'swap')
    return (
      <SwapDialog
        meal={{ slot, dish }}
        needs={[needs]}
        onPick={(next) => attempt(put(next).then(onClose))}
        onClose={onClose}
      />
    );

  const remove = (): void => {
    onClose();
    undoable(put(), t('app.removed', { name: dish.name }), () => put(dish));
  };
  return (
    <Dialog
      title={dish.name}
      onClose={onClose}
      actions={
        <>
          <Button label={t('nutrition.plan.removeMeal')} kind="danger" onPress={remove} />
          <Button label={t('app.edit')} grow onPress={() => setDoing('edit')} />
          <Button label={t('nutrition.dish.swap')} grow onPress={() => setDoing('swap')} />
        </>
      }
    >
      <DishDetails dish={dish} />
    </Dialog>
  );
}
