import {
  type CheckInForm,
  type FormQuestion,
  formQuestionOf,
  type QuestionSketch,
} from '@coached/domain/checkins/form';
import type { FormSketch } from '@coached/domain/checkins/ready-made';
import type { Edit, EntityName, Row } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import { pickBy } from 'es-toolkit';
import type { Client } from '../client.ts';

/** Takes an edit back. */
type Reverse = () => Promise<void>;

function restore(
  client: Client,
  questions: readonly FormQuestion[],
  form?: CheckInForm,
): Promise<void> {
  const account = accountScope(client.userId);
  return client.command((command) => {
    if (form) command.create(account, 'checkInForms', form);
    for (const question of questions) command.create(account, 'checkInQuestions', question);
  });
}

export async function createForm(
  client: Client,
  { questions, ...fields }: FormSketch,
): Promise<string> {
  const formId = client.newId();
  const rows = questions.map((sketch, position) =>
    formQuestionOf({ id: client.newId(), formId, position }, sketch),
  );
  await restore(client, rows, { ...fields, id: formId });
  return formId;
}

export interface FormEditor {
  edit(fields: Edit<'checkInForms'>): Promise<Reverse>;
  remove(): Promise<void>;
  restore(): Promise<void>;
  addQuestion(sketch: QuestionSketch): Promise<Reverse>;
  editQuestion(question: FormQuestion, fields: Edit<'checkInQuestions'>): Promise<Reverse>;
  removeQuestion(question: FormQuestion): Promise<Reverse>;
}

/** Each edit works offline, and gives the way to take it back. */
export function formEditor(
  client: Client,
  form: CheckInForm,
  questions: readonly FormQuestion[],
): FormEditor {
  const account = accountScope(client.userId);
  const remove = (entity: EntityName, id: string): Promise<void> =>
    client.command((command) => command.delete(account, entity, id));

  async function edit<Name extends 'checkInForms' | 'checkInQuestions'>(
    entity: Name,
    row: Row<Name>,
    fields: Edit<Name>,
  ): Promise<Reverse> {
    const write = (values: Edit<Name>): Promise<void> =>
      client.command((command) => command.edit(account, entity, row.id, values));
    await write(fields);
    return () => write({ ...fields, ...pickBy(row, (_, field) => field in fields) });
  }

  return {
    edit: (fields) => edit('checkInForms', form, fields),
    remove: () => remove('checkInForms', form.id),
    restore: () => restore(client, questions, form),
    async addQuestion(sketch) {
      const place = {
        id: client.newId(),
        formId: form.id,
        position: (questions.at(-1)?.position ?? 0) + 1,
      };
      await restore(client, [formQuestionOf(place, sketch)]);
      return () => remove('checkInQuestions', place.id);
    },
    editQuestion: (question, fields) => edit('checkInQuestions', question, fields),
    async removeQuestion(question) {
      await remove('checkInQuestions', question.id);
      return () => restore(client, [question]);
    },
  };
}
