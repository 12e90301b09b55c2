import type { CheckInAnswer } from '@coached/domain/checkins/answer';
import { type Round, roundOn } from '@coached/domain/checkins/check-in';
import { choicesOf, formQuestionOf, type Question, SCALE } from '@coached/domain/checkins/form';
import { type FormSketch, readyMadeForm } from '@coached/domain/checkins/ready-made';
import type { Measurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addDays } from '@coached/domain/time/day';
import { readCheckInForm } from '@coached/server/checkins/assigning';
import { readRow, readRows } from '@coached/server/sync/read';
import { writeScopes } from '@coached/server/sync/writer';
import { differenceBy, range, sortBy } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';

const WEEKS_BACK = 5;
const WINS = [
  'Made every session, even the early one.',
  'Cooked on Sunday for the whole week.',
  'The last set finally moved well.',
  'Walked to work four times.',
];
const TROUBLES = [
  'Two late nights at work.',
  'Left knee was stiff on Thursday.',
  'Ate out all weekend.',
  '',
];

async function writeForm(
  { services, coachId }: Demo,
  { questions, ...fields }: FormSketch,
): Promise<string> {
  const account = accountScope(coachId);
  const written = (await readRows(services.db, account, 'checkInForms')).find(
    ({ title }) => title === fields.title,
  );
  if (written) return written.id;
  const formId = newId();
  await commit(services, account, [
    createRow('checkInForms', { ...fields, id: formId }),
    ...questions.map((sketch, position) =>
      createRow('checkInQuestions', formQuestionOf({ id: newId(), formId, position }, sketch)),
    ),
  ]);
  return formId;
}

function answerOf(
  { name }: Member,
  { id, checkIn, dueDate: date }: Round,
  weighIns: Measurement[],
): CheckInAnswer {
  const random = seededRandom(`${name} checks in ${date}`);
  const texts = [WINS, TROUBLES];
  const replies = (question: Question): readonly string[] => {
    if (question.kind === 'text') return texts.shift() ?? [];
    return question.kind === 'scale' ? SCALE.slice(1) : choicesOf(question);
  };
  return {
    id,
    checkInId: checkIn.id,
    title: checkIn.title,
    date,
    entries: checkIn.questions.map((question) => ({
      ...question,
      reply: random.pick(replies(question)) ?? '',
    })),
    measurementId:
      sortBy(weighIns, ['date']).findLast((each) => each.date <= date && each.weightKg)?.id ?? null,
    photoIds: [],
  };
}

/** Three clients check in weekly. The first has one due on the demo's first day. */
export async function answerCheckIns(demo: Demo): Promise<void> {
  const { services, coachId, members } = demo;
  const { db } = services;
  const formId = await writeForm(demo, readyMadeForm('weekly', services.t));
  const form = await readCheckInForm(db, coachId, formId);
  for (const [daysAgo, member] of members.slice(0, 3).entries()) {
    const scope = clientScope(member.id);
    const answered = await readRows(db, scope, 'checkInAnswers');
    if (form && answered.length === 0)
      await writeScopes(services, [scope], (writer) =>
        form.give(writer, member.id, addDays(member.today, -7 * WEEKS_BACK - daysAgo)),
      );
    const checkIn = await readRow(db, scope, 'checkIns', formId);
    if (!checkIn) continue;
    const rounds = range(WEEKS_BACK + 1).flatMap(
      (back) => roundOn(checkIn, addDays(member.today, -1 - 7 * back)) ?? [],
    );
    const weighIns = await readRows(db, scope, 'measurements');
    await commit(
      services,
      scope,
      differenceBy(rounds, answered, ({ id }) => id).map((each) =>
        createRow('checkInAnswers', answerOf(member, each, weighIns)),
      ),
    );
  }
}
