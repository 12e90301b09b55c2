import { isDueOn } from '@coached/domain/habits/schedule';
import type { Day } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { CheckList } from './check-list.tsx';
import { AddHabitButton } from './habit-dialog.tsx';
import { useHabits } from './use-habits.ts';
import { YesterdayOffer } from './yesterday-offer.tsx';

export function DueHabits({
  title,
  day,
  children,
}: {
  title: string;
  day: Day;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = usePerson();
  const habits = useHabits();
  const due = habits.filter((habit) => isDueOn(habit, day));
  const done = due.filter(({ doneDays }) => doneDays.has(day)).length;
  return (
    <Card
      title={title}
      gap={8}
      aside={due.length > 0 && <Caption>{t('app.outOf', { done, total: due.length })}</Caption>}
    >
      {due.length > 0 ? (
        <CheckList habits={due} day={day} />
      ) : (
        <Text color="muted">{t(habits.length > 0 ? 'habits.noneDue' : 'habits.noneHint')}</Text>
      )}
      {day === today && <YesterdayOffer habits={habits} />}
      {children}
    </Card>
  );
}

/** The habits' part of Today. */
export function DayHabits({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <DueHabits title={t('habits.title')} day={day}>
      {useHabits().length > 0 ? (
        <Button label={t('habits.all')} kind="plain" onPress={() => go.to('Habits')} />
      ) : (
        <AddHabitButton kind="secondary" />
      )}
    </DueHabits>
  );
}
