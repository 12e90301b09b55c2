import { planOverview, type PlanOverview } from '@coached/domain/programs/overview';
import { PLAN_TABLES } from '@coached/domain/programs/plan';
import { weakMapMemoize } from 'reselect';
import { usePerson } from '../../accounts/person.tsx';
import { useTables } from '../../sync/use-rows.ts';

// Several parts of one screen ask, and share the answer.
const overviewOf = weakMapMemoize(planOverview);

export function usePlan(): PlanOverview {
  const { scope, today } = usePerson();
  return overviewOf(useTables(scope, PLAN_TABLES), today);
}
