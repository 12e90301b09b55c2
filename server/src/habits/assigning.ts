import { habitFromTemplate } from '@coached/domain/habits/template';
import { createRow, editRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { later } from '@coached/domain/time/instant';
import { todayOf } from '../accounts/users.ts';
import type { Template } from '../coaching/template.ts';
import type { Database } from '../database/schema.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow } from '../sync/read.ts';

export async function readHabitTemplate(
  db: Database,
  coachId: string,
  id: string,
): Promise<Template | undefined> {
  const template = await readRow(db, accountScope(coachId), 'habitTemplates', id);
  if (!template) return undefined;
  return {
    title: template.title,
    async give(writer, clientId, startDate) {
      const scope = clientScope(clientId);
      // Days that are over cannot be ticked, so they must not come due.
      const from = later(startDate, await todayOf(writer.db, clientId, writer.now));
      const current = await readRow(writer.db, scope, 'habits', id);
      const habit = { ...habitFromTemplate(template, from, current), assignedBy: coachId };
      await commitChanges(writer, scope, [
        current ? editRow('habits', id, habit) : createRow('habits', habit),
      ]);
    },
  };
}
