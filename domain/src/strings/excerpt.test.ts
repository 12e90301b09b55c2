import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excerpt } from './excerpt.ts';

test('a text that just fits stays whole, on one line', () => {
  assert.equal(excerpt(' Two\n days ', 8), 'Two days');
});

test('the ellipsis touches the last word, so that it never wraps alone', () => {
  assert.equal(excerpt('Two days a week', 10), 'Two days…');
});
