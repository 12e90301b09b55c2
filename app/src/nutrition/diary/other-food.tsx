import { dayDiary } from '@coached/client/nutrition/diary';
import type { NutritionDay } from '@coached/domain/nutrition/day';
import type { Dish } from '@coached/domain/nutrition/dish';
import { accountScope } from '@coached/domain/sync/scope';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Menu, type MenuItem } from '../../ui/menu.tsx';
import { toast } from '../../ui/toast';
import { useAttempt, useUndoable } from '../../ui/use-attempt.ts';
import { ComposeDialog } from '../compose/compose-dialog.tsx';
import { useFoodWords } from '../use-food-words.ts';

/** What was eaten outside the plan, and the ways to log more. */
export function OtherFood({
  day,
  dayBefore,
}: {
  day: NutritionDay;
  dayBefore: NutritionDay;
}): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const words = useFoodWords();
  const diary = dayDiary(client, day);
  const { isViewer } = usePerson();
  const [isLogging, setLogging] = useState(false);

  async function keep(dish: Dish): Promise<void> {
    await client.command((command) =>
      command.create(accountScope(client.userId), 'savedMeals', { id: client.newId(), dish }),
    );
    toast.success(t('nutrition.dish.saved'));
  }

  const menuFor = (id: string, dish: Dish): MenuItem[] => [
    {
      label: t('app.edit'),
      icon: Pencil,
      dialog: (close) => (
        <ComposeDialog
          title={dish.name}
          from={dish}
          onDone={(edited) => diary.putEntry(id, edited)}
          onClose={close}
        />
      ),
    },
    { label: t('nutrition.dish.save'), icon: Bookmark, onPress: () => attempt(keep(dish)) },
    {
      label: t('app.delete'),
      icon: Trash,
      destructive: true,
      onPress: () =>
        undoable(diary.removeEntry(id), t('app.removed', { name: dish.name }), () =>
          diary.putEntry(id, dish),
        ),
    },
  ];

  return (
    <>
      {day.entries.length > 0 && (
        <Card flush title={t('nutrition.diary.otherFood')}>
          {day.entries.map(({ id, dish }) => (
            <ListRow
              key={id}
              title={dish.name}
              detail={words.dish(dish)}
              trailing={
                isViewer && (
                  <Menu
                    label={t('nutrition.diary.actionsFor', { name: dish.name })}
                    title={dish.name}
                    items={menuFor(id, dish)}
                  />
                )
              }
            />
          ))}
        </Card>
      )}
      {isViewer && (
        <Row wrap>
          <Button
            label={t('nutrition.diary.logFood')}
            icon={Plus}
            grow
            onPress={() => setLogging(true)}
          />
          {day.entries.length === 0 && dayBefore.entries.length > 0 && (
            <Button
              label={t('nutrition.diary.copyYesterday')}
              icon={Copy}
              grow
              onPress={() => attempt(diary.log(dayBefore.entries.map(({ dish }) => dish)))}
            />
          )}
        </Row>
      )}
      {isLogging && (
        <ComposeDialog
          title={t('nutrition.diary.logFood')}
          onDone={(dish) => diary.log([dish])}
          onClose={() => setLogging(false)}
        />
      )}
    </>
  );
}
