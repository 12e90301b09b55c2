import { noAccess } from '@coached/domain/contract/problem';
import type { Meal, MealTemplate } from '@coached/domain/nutrition/plan';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { useRow, useRows, useShelf } from '../../sync/use-rows.ts';

export interface OpenTemplate {
  template: MealTemplate;
  meals: Meal[];
}

/** Shows a screen about one of the viewer's meal plans, once its meals are loaded. */
export function WithTemplate({
  templateId,
  children,
}: {
  templateId: string;
  children: (open: OpenTemplate) => ReactNode;
}): ReactNode {
  const scope = accountScope(useClient().userId);
  const template = useRow(scope, 'mealTemplates', templateId);
  const isLoaded = useShelf(scope, 'templateMeals', templateId, templateId);
  const hasArrived = useSelected((client) => client.arrived(scope) === 'everything');
  const meals = useRows(scope, 'templateMeals').filter((meal) => meal.templateId === templateId);
  if (!isLoaded || !hasArrived) return <AwaitedScreen />;
  return template ? children({ template, meals }) : <DeadEnd problem={noAccess} />;
}
