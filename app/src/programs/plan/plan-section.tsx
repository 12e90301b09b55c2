import { addDays } from '@coached/domain/time/day';
import { earlier } from '@coached/domain/time/instant';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useShelf } from '../../sync/use-rows.ts';
import { List } from '../../ui/list.tsx';
import { EnrollmentCard } from './enrollment-card.tsx';
import { NoPlan } from './no-plan.tsx';
import { usePlan } from './use-plan.ts';
import { WorkoutRow } from './workout-row.tsx';

const SHOWN_STANDINGS = ['active', 'upcoming', 'paused'];
const DAYS_BACK = 7;

/** The programs that a person is on or can return to, and their workouts from a week ago onwards. */
export function PlanSection(): ReactNode {
  const { scope, today } = usePerson();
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
  const from = addDays(today, -DAYS_BACK);
  return (
    <List
      items={workouts.filter(({ date }) => date >= from)}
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
        </>
      }
    />
  );
}
