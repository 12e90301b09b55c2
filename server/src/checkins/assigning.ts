import { emptyForm } from '@coached/domain/checkins/check-in';
import { askedQuestion, MAX_QUESTIONS, questionsOf } from '@coached/domain/checkins/form';
import { list } from '@coached/domain/contract/fields';
import { Refusal } from '@coached/domain/contract/problem';
import { validate } from '@coached/domain/contract/validate';
import { createRow, deleteRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { omit } from 'es-toolkit';
import type { Template } from '../coaching/template.ts';
import type { Database } from '../database/schema.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow, readRows } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

export async function readCheckInForm(
  db: Database,
  coachId: string,
  id: string,
): Promise<Template | undefined> {
  const account = accountScope(coachId);
  const form = await readRow(db, account, 'checkInForms', id);
  if (!form) return undefined;
  const rows = await readRows(db, account, 'checkInQuestions', { field: 'formId', anyOf: [id] });
  if (rows.length === 0) throw new Refusal(emptyForm);
  const questions = validate(
    list(askedQuestion, MAX_QUESTIONS),
    questionsOf(rows, id).map((question) => omit(question, ['formId', 'position'])),
  );
  return {
    title: form.title,
    give: (writer, clientId, startDate) =>
      commitChanges(writer, clientScope(clientId), [
        createRow('checkIns', { ...form, startDate, questions }),
      ]),
  };
}

export async function stopCheckIns(writer: Writer, clientId: string): Promise<void> {
  const scope = clientScope(clientId);
  const asked = await readRows(writer.db, scope, 'checkIns');
  await commitChanges(
    writer,
    scope,
    asked.map(({ id }) => deleteRow('checkIns', id)),
  );
}
