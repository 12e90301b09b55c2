import { randomUUID } from 'node:crypto';
import { formQuestionOf } from '@coached/domain/checkins/form';
import { assignTemplate, type TemplateKind } from '@coached/domain/coaching/assignment';
import type { HabitTemplate } from '@coached/domain/habits/template';
import { createRow } from '@coached/domain/sync/change';
import { toDay, WEEKDAYS } from '@coached/domain/time/day';
import { omit } from 'es-toolkit';
import type { TestPerson } from './people.ts';

export function sampleHabitTemplate(rest: Partial<HabitTemplate> = {}): HabitTemplate {
  return {
    id: randomUUID(),
    title: 'Drink water',
    weekdays: [...WEEKDAYS],
    reminderTime: null,
    goal: null,
    ...rest,
  };
}

/** A weekly form of one scale, with an answer to it. */
export function sampleCheckIn(id = randomUUID(), date = toDay('2027-03-01')) {
  const title = 'Weekly';
  const question = formQuestionOf(
    { id: `${id}:q`, formId: id, position: 0 },
    { kind: 'scale', label: 'Energy' },
  );
  const entries = [{ ...omit(question, ['formId', 'position']), reply: '4' }];
  return {
    form: { id, title, everyWeeks: 1 },
    question,
    answer: {
      id: `${id}:${date}`,
      checkInId: id,
      title,
      date,
      entries,
      measurementId: null,
      photoIds: [],
    },
  };
}

export async function saveForm(coach: TestPerson, everyWeeks = 1) {
  const { form, question, answer } = sampleCheckIn(randomUUID(), coach.today());
  await coach.write(coach.account, createRow('checkInForms', { ...form, everyWeeks }));
  await coach.write(coach.account, createRow('checkInQuestions', question));
  return { formId: form.id, answer };
}

export function giveTemplate(
  coach: TestPerson,
  kind: TemplateKind,
  templateId: string,
  to: { clientIds?: string[]; inviteIds?: string[] },
) {
  return coach.api.call(assignTemplate, {
    kind,
    templateId,
    startDate: coach.today(),
    clientIds: [],
    ...to,
  });
}
