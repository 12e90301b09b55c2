import assert from 'node:assert/strict';
import { test } from 'node:test';
import { day, instant, requiredText, text, timezone } from './fields.ts';
import { faultIn } from './validate.ts';

test('length is counted in characters as a person sees them', () => {
  assert.equal(faultIn(text(3), '👩🏽‍🦱👨‍👩‍👧‍👦é'), undefined);
  assert.deepEqual(faultIn(text(3), 'abcd'), { key: 'form.tooLong', values: { max: 3 } });
  assert.deepEqual(faultIn(requiredText(3), '  '), { key: 'form.required' });
});

test('days, instants and zones must exist, and are not taken for each other', () => {
  const accepted = (schema: typeof timezone, values: string[]) =>
    values.filter((value) => !faultIn(schema, value));
  const values = [
    '2028-02-29',
    '2027-02-29',
    '2027-3-1',
    '2027-03-01T12:00:00.000Z',
    '2027-02-30T12:00:00.000Z',
    'Asia/Kolkata',
    'Mars/Olympus',
    '+01:00',
  ];
  assert.deepEqual(accepted(day, values), ['2028-02-29']);
  assert.deepEqual(accepted(instant, values), ['2027-03-01T12:00:00.000Z']);
  assert.deepEqual(accepted(timezone, values), ['Asia/Kolkata']);
});
