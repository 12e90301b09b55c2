import { type Meal, type MealTemplate, templateMealOf } from '@coached/domain/nutrition/plan';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import { differenceBy, differenceWith, isEqual } from 'es-toolkit';
import type { Client } from '../client.ts';

/** The edits that a user can make to one of their meal plans. Each works offline. */
export interface TemplateEditor {
  edit(fields: Edit<'mealTemplates'>): Promise<void>;
  delete(): Promise<void>;
  /** Writes only the meals that differ. Of two for one weekday and slot, the later stays. */
  changeMeals(change: (meals: Meal[]) => Meal[]): Promise<void>;
}

/** Gives the new template's id. */
export async function createTemplate(
  client: Client,
  template: Omit<MealTemplate, 'id'>,
  meals: readonly Meal[] = [],
): Promise<string> {
  const scope = accountScope(client.userId);
  const id = client.newId();
  await client.command((command) => {
    command.create(scope, 'mealTemplates', { ...template, id });
    for (const meal of meals) command.create(scope, 'templateMeals', templateMealOf(id, meal));
  });
  return id;
}

/** The template's meals must be loaded. */
export function templateEditor(client: Client, templateId: string): TemplateEditor {
  const scope = accountScope(client.userId);
  return {
    edit: (fields) =>
      client.command((command) => command.edit(scope, 'mealTemplates', templateId, fields)),
    delete: () => client.command((command) => command.delete(scope, 'mealTemplates', templateId)),
    changeMeals: (change) =>
      client.command((command) => {
        const before = client
          .rows(scope, 'templateMeals')
          .filter((meal) => meal.templateId === templateId);
        const after = change(before).map((meal) => templateMealOf(templateId, meal));
        for (const { id } of differenceBy(before, after, (meal) => meal.id))
          command.delete(scope, 'templateMeals', id);
        for (const meal of differenceWith(after, before, isEqual))
          command.create(scope, 'templateMeals', meal);
      }),
  };
}
