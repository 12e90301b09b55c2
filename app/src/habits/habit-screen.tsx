import { notFound } from '@coached/domain/contract/problem';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivityWords } from '../activity/use-activity-words.ts';
import { ForPerson } from '../coaching/for-person.tsx';
import { DeadEnd } from '../navigation/dead-end.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { Banner } from '../ui/banner.tsx';
import { Stats } from '../ui/stats.tsx';
import { HabitCalendar } from './habit-calendar.tsx';
import { HabitMenu } from './habit-menu.tsx';
import { useHabitFacts } from './use-habit-facts.ts';
import { useHabits } from './use-habits.ts';

function HabitDetail({ habitId }: { habitId: string }): ReactNode {
  const { t } = useTranslation();
  const describe = useHabitFacts();
  const words = useActivityWords();
  const habit = useHabits().find(({ id }) => id === habitId);
  if (!habit) return <DeadEnd problem={notFound} />;
  const { title, goal, streak } = habit;
  return (
    <DetailScreen
      title={title}
      subtitle={describe(habit)}
      width="form"
      actions={<HabitMenu habit={habit} />}
    >
      <Stats
        stats={[
          {
            label: t('habits.currentStreak'),
            value: t('habits.streakDays', { count: streak.current }),
          },
          {
            label: t('habits.longestStreak'),
            value: t('habits.streakDays', { count: streak.longest }),
          },
        ]}
      />
      <HabitCalendar habit={habit} />
      {goal && (
        <Banner
          icon={Watch}
          text={t('habits.ticksItself', { amount: words(goal.metric, goal.atLeast) })}
        />
      )}
    </DetailScreen>
  );
}

export function HabitScreen({
  habitId,
  clientId,
}: {
  habitId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <HabitDetail habitId={habitId} />
    </ForPerson>
  );
}
