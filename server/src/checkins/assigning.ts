import { type CheckIn, emptyForm, roundOn } from '@coached/domain/checkins/check-in';
import { askedQuestion, MAX_QUESTIONS, questionsOf } from '@coached/domain/checkins/form';
import { list } from '@coached/domain/contract/fields';
import { Refusal } from '@coached/domain/contract/problem';
import { validate } from '@coached/domain/contract/validate';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { isEqual, omit } from 'es-toolkit';
import { type CopyUpdate, readCopies } from '../coaching/copies.ts';
import type { Template } from '../coaching/template.ts';
import type { Database } from '../database/schema.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow, readRows } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

/** A form as its clients get it. */
async function readAsked(
  db: Database,
  coachId: string,
  id: string,
): Promise<Omit<CheckIn, 'startDate'> | undefined> {
  const account = accountScope(coachId);
  const form = await readRow(db, account, 'checkInForms', id);
  const rows = await readRows(db, account, 'checkInQuestions', { field: 'formId', anyOf: [id] });
  const questions = validate(
    list(askedQuestion, MAX_QUESTIONS),
    questionsOf(rows, id).map((question) => omit(question, ['formId', 'position'])),
  );
  return form && { ...form, questions };
}

export async function readCheckInForm(
  db: Database,
  coachId: string,
  id: string,
): Promise<Template | undefined> {
  const asked = await readAsked(db, coachId, id);
  if (!asked) return undefined;
  if (asked.questions.length === 0) throw new Refusal(emptyForm);
  return {
    title: asked.title,
    give: (writer, clientId, startDate) =>
      commitChanges(writer, clientScope(clientId), [
        createRow('checkIns', { ...asked, startDate }),
      ]),
  };
}

/** Each client keeps their weekday, and a round that they have answered stays answered. */
export async function checkInUpdates(
  reader: Pick<Writer, 'db' | 'now'>,
  coachId: string,
  id: string,
): Promise<CopyUpdate[]> {
  const asked = await readAsked(reader.db, coachId, id);
  if (!asked?.questions.length) return [];
  return (await readCopies(reader, coachId, 'checkIns', id)).map(({ clientId, row, today }) => {
    const startDate = roundOn(row, today)?.dueDate ?? row.startDate;
    const isCurrent = isEqual(row, { ...row, ...asked });
    return {
      clientId,
      changes: isCurrent ? [] : [editRow('checkIns', id, { ...asked, startDate })],
    };
  });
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
