import { createRow, deleteRow } from '@coached/domain/sync/change';
import { sampleCheckIn } from '../../../harness/templates.ts';
import { type AccessCase, coachsOwnCases, writeCase } from '../case.ts';

const { form, question, answer } = sampleCheckIn();

export const cases: AccessCase[] = [
  ...coachsOwnCases('checkInForms', form, { everyWeeks: 2 }),
  ...coachsOwnCases('checkInQuestions', question, { label: 'Sleep' }),
  writeCase('delete checkIns', ['coach'], ({ owner }) => [
    owner.scope,
    deleteRow('checkIns', form.id),
  ]),
  writeCase('create checkInAnswers', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('checkInAnswers', answer),
  ]),
];
