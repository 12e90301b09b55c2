import { replacePlans } from '@coached/domain/nutrition/assign';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { pick } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { profileOf } from '../accounts/users.ts';
import type { Template } from '../coaching/template.ts';
import type { Database } from '../database/schema.ts';
import { requireNotPast } from '../programs/calendar.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow, readRows, readWorkingSet } from '../sync/read.ts';

/** One of the author's templates, which is copied, recipes and all, into each client's scope. */
export async function readMealTemplate(
  db: Database,
  authorId: string,
  templateId: string,
  planId = newId(),
): Promise<Template | undefined> {
  const template = await readRow(db, accountScope(authorId), 'mealTemplates', templateId);
  if (!template) return undefined;
  const rows = await readRows(db, accountScope(authorId), 'templateMeals', {
    field: 'templateId',
    anyOf: [templateId],
  });
  const meals = rows.map((row) => pick(row, ['weekday', 'slot', 'dish']));

  return {
    title: template.title,
    async give(writer, clientId, startDate) {
      const scope = clientScope(clientId);
      requireNotPast(startDate, await profileOf(writer.db, clientId), writer.now);
      const { mealPlans } = await readWorkingSet(writer.db, scope, ['mealPlans'], startDate);
      const assignedBy = clientId === authorId ? null : authorId;
      const plan = {
        ...template,
        id: planId,
        templateId,
        assignedBy,
        startDate,
        endDate: null,
        meals,
      };
      await commitChanges(writer, scope, replacePlans(mealPlans, plan));
    },
  };
}
