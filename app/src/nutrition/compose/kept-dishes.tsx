import { recentDishes } from '@coached/domain/nutrition/day';
import type { Dish } from '@coached/domain/nutrition/dish';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { sortBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { useDeleteRow } from '../../sync/use-command.ts';
import { useRows } from '../../sync/use-rows.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption } from '../../ui/text.tsx';
import { DishChoices } from '../dish-choices.tsx';
import { useFoodWords } from '../use-food-words.ts';

const RECENT_DISHES = 15;

export function KeptDishes({ onPick }: { onPick: (dish: Dish) => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const words = useFoodWords();
  const account = accountScope(client.userId);
  const saved = sortBy(useRows(account, 'savedMeals'), [({ dish }) => dish.name]);
  const recent = recentDishes(useRows(clientScope(client.userId), 'foodEntries'), RECENT_DISHES);
  const remove = useDeleteRow(account, 'savedMeals');

  if (saved.length + recent.length === 0)
    return <Caption>{t('nutrition.compose.nothingKept')}</Caption>;
  return (
    <>
      {saved.length > 0 && (
        <Card flush title={t('nutrition.compose.savedMeals')}>
          {saved.map((meal) => (
            <Row key={meal.id} gap={0}>
              <Stack grow>
                <ListRow
                  title={meal.dish.name}
                  detail={words.dish(meal.dish)}
                  trailing={null}
                  onPress={() => onPick(meal.dish)}
                />
              </Stack>
              <IconButton
                label={t('app.remove', { name: meal.dish.name })}
                icon={Trash}
                onPress={() => remove(meal, meal.dish.name)}
              />
            </Row>
          ))}
        </Card>
      )}
      <DishChoices title={t('nutrition.compose.recent')} dishes={recent} onPick={onPick} />
    </>
  );
}
