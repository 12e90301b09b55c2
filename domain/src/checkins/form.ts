import { sortBy, uniq } from 'es-toolkit';
import {
  choice,
  decimal,
  type Infer,
  integer,
  list,
  record,
  requiredText,
  rowId,
  text,
  uuid,
} from '../contract/fields.ts';
import { linesIn } from '../contract/lines.ts';
import { BODY_FIELDS } from '../progress/measurement.ts';
import { defineEntity } from '../sync/entity.ts';

export const QUESTION_KINDS = ['scale', 'choice', 'text', 'measurements', 'photos'] as const;
export const MAX_QUESTIONS = 50;
export const SCALE = ['1', '2', '3', '4', '5'] as const;
/** 0 is a form that is asked once. */
export const REPEAT_WEEKS = [0, 1, 2, 4] as const;

export const formFields = { title: requiredText(100), everyWeeks: integer(0, 4) };

export const questionFields = {
  id: rowId,
  kind: choice(QUESTION_KINDS),
  label: requiredText(200),
  /** What the two ends of a scale mean. */
  low: text(30),
  high: text(30),
  /** One to a line. */
  choices: text(1000),
  bodyFields: list(choice(BODY_FIELDS), BODY_FIELDS.length),
};

export const askedQuestion = record(questionFields);
const form = record({ id: uuid, ...formFields });
const formQuestion = record({ ...questionFields, formId: uuid, position: decimal(-1e9, 1e9) });

export type Question = Infer<typeof askedQuestion>;
export type CheckInForm = Infer<typeof form>;
export type FormQuestion = Infer<typeof formQuestion>;

export const checkInForms = defineEntity({
  schema: form,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: ['title', 'everyWeeks'],
    delete: true,
  },
});

export const checkInQuestions = defineEntity({
  schema: formQuestion,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: ['position', 'label', 'low', 'high', 'choices', 'bodyFields'],
    delete: true,
  },
  parent: { entity: checkInForms, field: 'formId' },
});

/** A question as it is first written: whatever does not suit its kind is left out. */
export type QuestionSketch = Pick<Question, 'kind' | 'label'> & Partial<Question>;

export function formQuestionOf(
  place: Pick<FormQuestion, 'id' | 'formId' | 'position'>,
  sketch: QuestionSketch,
): FormQuestion {
  return { low: '', high: '', choices: '', bodyFields: [], ...sketch, ...place };
}

export function questionsOf(questions: readonly FormQuestion[], formId: string): FormQuestion[] {
  return sortBy(
    questions.filter((each) => each.formId === formId),
    ['position', 'id'],
  );
}

/** The position that moves a question one place, with no write to any other. */
export function positionAfterMove(
  ordered: readonly FormQuestion[],
  index: number,
  step: -1 | 1,
): number {
  const passed = ordered[index + step]?.position ?? 0;
  return (passed + (ordered[index + 2 * step]?.position ?? passed + 2 * step)) / 2;
}

export function choicesOf({ choices }: Pick<Question, 'choices'>): string[] {
  return uniq(linesIn(choices));
}
