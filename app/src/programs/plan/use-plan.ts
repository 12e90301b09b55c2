import { planOverview, type PlanOverview } from '@coached/domain/programs/overview';
import type { Plan } from '@coached/domain/programs/plan';
import type { Day } from '@coached/domain/time/day';
import { weakMapMemoize } from 'reselect';
import { usePerson } from '../../accounts/person.tsx';
import { useRows } from '../../sync/use-rows.ts';

// Several parts of one screen ask, and share the answer.
const overviewOf = weakMapMemoize(
  (
    enrollments: Plan['enrollments'],
    scheduledWorkouts: Plan['scheduledWorkouts'],
    workoutLogs: Plan['workoutLogs'],
    today: Day,
  ) => planOverview({ enrollments, scheduledWorkouts, workoutLogs }, today),
);

export function usePlan(): PlanOverview {
  const { scope, today } = usePerson();
  return overviewOf(
    useRows(scope, 'enrollments'),
    useRows(scope, 'scheduledWorkouts'),
    useRows(scope, 'workoutLogs'),
    today,
  );
}
