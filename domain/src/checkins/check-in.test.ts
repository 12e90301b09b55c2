import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDay } from '../time/day.ts';
import { readFilling } from './answer.ts';
import { roundOn } from './check-in.ts';
import { formQuestionOf, positionAfterMove, questionsOf } from './form.ts';

const question = (id: string, position: number, bodyFields = []) =>
  formQuestionOf({ id, formId: 'f', position }, { kind: 'measurements', label: id, bodyFields });

test('a check-in stays due until the next one comes, and one that is asked once stays for good', () => {
  const dueOn = (everyWeeks: number, date: string) =>
    roundOn(
      { id: 'f', title: 'Form', everyWeeks, startDate: toDay('2027-03-05'), questions: [] },
      toDay(date),
    )?.dueDate;
  assert.equal(dueOn(1, '2027-03-04'), undefined);
  assert.equal(dueOn(1, '2027-03-11'), '2027-03-05');
  assert.equal(dueOn(1, '2027-03-12'), '2027-03-12');
  assert.equal(dueOn(2, '2027-03-18'), '2027-03-05');
  assert.equal(dueOn(0, '2028-01-01'), '2027-03-05');
});

test("measurements are read in the client's units, and one out of range is named", () => {
  const { values, faults } = readFilling(
    [question('a', 0, ['weightKg', 'waistCm', 'hipCm'])],
    { weightKg: '2000', waistCm: '32,5', hipCm: ' ' },
    'imperial',
  );
  assert.deepEqual(values, { waistCm: 82.55 });
  assert.deepEqual(Object.keys(faults), ['weightKg']);
});

test('a question moves one place at a time', () => {
  const questions = [question('a', 0), question('b', 1), question('c', 2)];
  function moved(index: number, step: -1 | 1) {
    const position = positionAfterMove(questions, index, step);
    return questionsOf(questions.with(index, { ...questions[index], position }), 'f')
      .map(({ id }) => id)
      .join('');
  }
  assert.deepEqual(
    [moved(0, 1), moved(1, 1), moved(1, -1), moved(2, -1)],
    ['bac', 'acb', 'bac', 'acb'],
  );
});
