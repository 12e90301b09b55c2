import { macrosOf } from '@coached/domain/nutrition/dish';
import { type Food, portionGrams } from '@coached/domain/nutrition/food';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Caption } from '../../ui/text.tsx';
import { useFound } from '../../ui/use-found.ts';
import { useFoodWords } from '../use-food-words.ts';
import { OwnFoodDialog } from './own-food-dialog.tsx';
import { useFoodSearch } from './use-food-search.ts';

interface Props {
  autoFocus?: boolean;
  onPick: (food: Food) => void;
}

export function FoodFinder({ autoFocus, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<Food | 'new'>();
  const { foods, own, state } = useFoodSearch(query);
  useFound(query, state === 'waiting' ? undefined : foods.length);

  function pick(food: Food): void {
    setQuery('');
    onPick(food);
  }

  return (
    <Stack gap={8}>
      <SearchField
        label={t('nutrition.compose.searchFoods')}
        value={query}
        autoFocus={autoFocus}
        onChangeText={setQuery}
      />
      {state === 'offline' && <Caption>{t('nutrition.compose.offline')}</Caption>}
      {state === 'answered' && foods.length === 0 && (
        <Caption>{t('nutrition.compose.noFood')}</Caption>
      )}
      {foods.length > 0 && (
        <Card flush>
          {foods.map((food) => {
            const portion = { food, grams: portionGrams(food) };
            return (
              <Row key={food.id} gap={0}>
                <Stack grow>
                  <ListRow
                    title={food.name}
                    detail={facts(
                      words.amount(portion),
                      words.kcal(macrosOf({ ingredients: [portion] })),
                    )}
                    trailing={<Icon glyph={Plus} color="accent" />}
                    onPress={() => pick(food)}
                  />
                </Stack>
                {own.includes(food) && (
                  <IconButton
                    label={t('nutrition.ownFood.edit', { name: food.name })}
                    icon={Pencil}
                    onPress={() => setEditing(food)}
                  />
                )}
              </Row>
            );
          })}
        </Card>
      )}
      {query.trim() !== '' && (
        <>
          <Button
            label={t('nutrition.ownFood.add')}
            kind="plain"
            icon={Plus}
            onPress={() => setEditing('new')}
          />
          <Caption>{t('nutrition.credit')}</Caption>
        </>
      )}
      {editing && (
        <OwnFoodDialog
          food={editing === 'new' ? undefined : editing}
          name={query}
          onSaved={pick}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}
