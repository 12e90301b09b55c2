import { earlier } from '@coached/domain/time/instant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useShelf } from '../../sync/use-rows.ts';
import { List } from '../../ui/list.tsx';
import { Text } from '../../ui/text.tsx';
import { OwnWorkouts } from '../../workouts/routines/own-workouts.tsx';
import { Calendar } from './calendar.tsx';
import { EnrollmentCard } from './enrollment-card.tsx';
import { NoPlan } from './no-plan.tsx';
import { usePlan } from './use-plan.ts';
import { WorkoutRow } from './workout-row.tsx';

const SHOWN_STANDINGS = ['active', 'upcoming', 'paused'];

/** The programs that a person is on or can return to, their calendar, and what is coming. */
export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const { scope, today, isViewer } = usePerson();
  const { enrollments, workouts } = usePlan();
  const shown = SHOWN_STANDINGS.flatMap((standing) =>
    enrollments.filter((each) => each.standing === standing),
  );
  const since = earlier(
    enrollments.find(({ standing }) => standing === 'active')?.startDate ?? today,
    today,
  );
  useShelf(scope, 'scheduledWorkouts', since);
  useShelf(scope, 'workoutLogs', since);
  const coming = workouts.filter(({ date }) => date > today);
  return (
    <List
      items={coming}
      firstScreenItems={1}
      renderItem={(workout) => <WorkoutRow workout={workout} />}
      empty={null}
      header={
        <>
          {!workouts.some(({ date }) => date >= today) && <NoPlan />}
          {shown.map((enrollment) => (
            <EnrollmentCard
              key={enrollment.id}
              enrollment={enrollment}
              workouts={workouts.filter(({ enrollmentId }) => enrollmentId === enrollment.id)}
            />
          ))}
          {isViewer && <OwnWorkouts />}
          <Calendar />
          {coming.length > 0 && (
            <Text variant="label" level={2}>
              {t('programs.comingUp')}
            </Text>
          )}
        </>
      }
    />
  );
}
