import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { replacePlans } from '@coached/domain/nutrition/assign';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { pick, uniq } from 'es-toolkit';
import { profileOf } from '../accounts/users.ts';
import { requireNotPast } from '../programs/calendar.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow, readRows, readWorkingSet } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

interface Assigning {
  templateId: string;
  planId: string;
  clientIds: string[];
  startDate: Day;
}

/** Copies one of the author's templates, recipes and all, into each client's scope. */
export async function assignTemplate(
  writer: Writer,
  authorId: string,
  { templateId, planId, clientIds, startDate }: Assigning,
): Promise<void> {
  const { db, now } = writer;
  const template = await readRow(db, accountScope(authorId), 'mealTemplates', templateId);
  if (!template) throw new Refusal(noAccess);
  const rows = await readRows(db, accountScope(authorId), 'templateMeals', {
    field: 'templateId',
    anyOf: [templateId],
  });
  const meals = rows.map((row) => pick(row, ['weekday', 'slot', 'dish']));

  for (const clientId of uniq(clientIds)) {
    const scope = clientScope(clientId);
    requireNotPast(startDate, await profileOf(db, clientId), now);
    const { mealPlans } = await readWorkingSet(db, scope, ['mealPlans'], startDate);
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
  }
}
