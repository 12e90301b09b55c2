import { isArchived } from '@coached/domain/habits/schedule';
import type { Day } from '@coached/domain/time/day';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { AssignedCheckIn } from '../../checkins/assigned-check-in.tsx';
import { AssignButtons, AssignmentIcon } from '../../coaching/assigning/assign-buttons.tsx';
import { useHabitFacts } from '../../habits/use-habit-facts.ts';
import { useHabits } from '../../habits/use-habits.ts';
import { useGo } from '../../navigation/use-go.ts';
import { usePlan } from '../../programs/plan/use-plan.ts';
import { facts } from '../../strings/facts.ts';
import { useRows } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/screen.tsx';

/** All that the client on screen is following, and the ways to assign more. */
export function AssignedSection(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const habitFacts = useHabitFacts();
  const { id: clientId, scope, today } = usePerson();
  const from = (date: Day): string =>
    t('coaching.assign.from', { date: dates.day(date, 'withYear') });

  const programs = usePlan().enrollments.filter(
    ({ standing }) => standing === 'active' || standing === 'upcoming',
  );
  const mealPlans = useRows(scope, 'mealPlans').filter(
    ({ endDate }) => (endDate ?? today) >= today,
  );
  const habits = useHabits().filter((habit) => !isArchived(habit));
  const rows = [
    ...programs.map(({ id, title, startDate }) => (
      <ListRow
        key={id}
        leading={<AssignmentIcon kind="program" />}
        title={title}
        detail={facts(t('coaching.assign.kinds.program'), from(startDate))}
        onPress={() => go.to('Client', { clientId, section: 'plan' })}
      />
    )),
    ...mealPlans.map(({ id, title, startDate }) => (
      <ListRow
        key={id}
        leading={<AssignmentIcon kind="mealPlan" />}
        title={title}
        detail={facts(t('coaching.assign.kinds.mealPlan'), from(startDate))}
        onPress={() => go.to('Client', { clientId, section: 'meals' })}
      />
    )),
    ...habits.map((habit) => (
      <ListRow
        key={habit.id}
        leading={<AssignmentIcon kind="habit" />}
        title={habit.title}
        detail={habitFacts(habit)}
        onPress={() => go.to('Habit', { clientId, habitId: habit.id })}
      />
    )),
    ...useRows(scope, 'checkIns').map((checkIn) => (
      <AssignedCheckIn key={checkIn.id} checkIn={checkIn} />
    )),
  ];
  return (
    <Section>
      <AssignButtons to={clientId} />
      {rows.length > 0 ? (
        <Card flush>{rows}</Card>
      ) : (
        <Empty icon={ListChecks} title={t('dashboard.assigned.none')} />
      )}
    </Section>
  );
}
