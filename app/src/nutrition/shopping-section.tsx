import { defineDraft } from '@coached/client/store/drafts';
import { nutritionDay } from '@coached/domain/nutrition/day';
import { shoppingList } from '@coached/domain/nutrition/shopping';
import { addDays, type Day, daysFrom, startOfWeek } from '@coached/domain/time/day';
import { pick, xor } from 'es-toolkit';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useClient, useDraft } from '../sync/use-client.ts';
import { Card } from '../ui/card.tsx';
import { ChooseOne } from '../ui/chips.tsx';
import { Empty } from '../ui/empty.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { useDiary } from './use-diary.ts';
import { useFoodWords } from './use-food-words.ts';

/** The ids of the foods that are in the basket, by their week's first day. */
const baskets = defineDraft<Partial<Record<Day, string[]>>>('shopping-baskets');

export function ShoppingSection(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const words = useFoodWords();
  const diary = useDiary();
  const { today, firstWeekday } = usePerson();
  const [daysAhead, setDaysAhead] = useState(0);
  const thisWeek = startOfWeek(today, firstWeekday);
  const week = addDays(thisWeek, daysAhead);
  const meals = daysFrom(week, 7).flatMap((date) =>
    date >= today ? nutritionDay(diary, date).meals : [],
  );
  const basket = useDraft(baskets)?.[week] ?? [];

  function toggle(foodId: string): Promise<void> {
    return client.command(async (command) => {
      const kept = pick((await command.readDraft(baskets)) ?? {}, [thisWeek, addDays(thisWeek, 7)]);
      command.setDraft(baskets, { ...kept, [week]: xor(kept[week] ?? [], [foodId]) });
    });
  }

  const periods = [
    { value: 0, label: t('nutrition.shopping.thisWeek') },
    { value: 7, label: t('nutrition.shopping.nextWeek') },
  ];
  return (
    <List
      spaced
      header={
        <ChooseOne
          label={t('nutrition.shopping.period')}
          options={periods}
          value={daysAhead}
          onChange={setDaysAhead}
        />
      }
      items={shoppingList(meals.map(({ dish }) => dish)).map(({ aisle, items }) => ({
        id: aisle,
        items,
      }))}
      empty={
        <Empty
          icon={ShoppingBasket}
          title={t('nutrition.shopping.empty')}
          text={t('nutrition.shopping.emptyHint')}
        />
      }
      renderItem={({ id, items }) => (
        <Card flush title={t(`nutrition.aisles.${id}`)}>
          {items.map((item) => (
            <ListRow
              key={item.food.id}
              title={item.food.name}
              detail={words.amount(item)}
              checked={basket.includes(item.food.id)}
              onPress={() => attempt(toggle(item.food.id))}
            />
          ))}
        </Card>
      )}
    />
  );
}
