import { isArchived } from '@coached/domain/habits/schedule';
import { habitMark, type HabitStanding } from '@coached/domain/habits/standing';
import { addDays, daysFrom } from '@coached/domain/time/day';
import { sortBy } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useDates } from '../time/use-dates.ts';
import { Card } from '../ui/card.tsx';
import { Touchable } from '../ui/elements';
import { Empty } from '../ui/empty.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { List } from '../ui/list.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { DueHabits } from './day-habits.tsx';
import { DayMark } from './day-mark.tsx';
import { AddHabitButton } from './habit-dialog.tsx';
import { StreakCount } from './streak.tsx';
import { useHabitFacts } from './use-habit-facts.ts';
import { useHabits } from './use-habits.ts';

function HabitCard({ habit }: { habit: HabitStanding }): ReactNode {
  const go = useGo();
  const dates = useDates();
  const { today, clientId } = usePerson();
  const isActive = !isArchived(habit);
  return (
    <Touchable role="button" onPress={() => go.to('Habit', { habitId: habit.id, clientId })}>
      <Card>
        <Row>
          <Stack gap={0} grow>
            <Text variant="label">{habit.title}</Text>
            <Caption>{useHabitFacts()(habit)}</Caption>
          </Stack>
          {isActive && <StreakCount count={habit.streak.current} />}
        </Row>
        {isActive && (
          <Row gap={4} aria-hidden>
            {daysFrom(addDays(today, -6), 7).map((day) => (
              <Stack key={day} grow>
                <DayMark
                  label={dates.day(day, 'weekdayLetter')}
                  mark={habitMark(habit, day, today)}
                  isToday={day === today}
                />
              </Stack>
            ))}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

/** Each habit with its last week. The owner can tick them here, and a coach can add one. */
export function HabitsSection(): ReactNode {
  const { t } = useTranslation();
  const { today, isViewer } = usePerson();
  const habits = sortBy(useHabits(), [isArchived]);
  const hasAny = habits.length > 0;
  return (
    <List
      spaced
      items={habits}
      // The owner's check boxes come first, and two are about as tall as a card.
      firstScreenItems={Math.max(1, 6 - (isViewer ? Math.ceil(habits.length / 2) : 0))}
      header={hasAny && isViewer && <DueHabits title={t('app.today')} day={today} />}
      renderItem={(habit) => <HabitCard habit={habit} />}
      footer={hasAny && <AddHabitButton />}
      empty={
        <Empty icon={ListChecks} title={t('habits.none')} text={t('habits.noneHint')}>
          <AddHabitButton />
        </Empty>
      }
    />
  );
}
