import { type PlanOverview, planOverview } from '@coached/domain/programs/overview';
import { useMemo } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useRows } from '../../sync/use-rows.ts';

export function usePlan(): PlanOverview {
  const { scope, today } = usePerson();
  const enrollments = useRows(scope, 'enrollments');
  const scheduledWorkouts = useRows(scope, 'scheduledWorkouts');
  const workoutLogs = useRows(scope, 'workoutLogs');
  return useMemo(
    () => planOverview({ enrollments, scheduledWorkouts, workoutLogs }, today),
    [enrollments, scheduledWorkouts, workoutLogs, today],
  );
}
