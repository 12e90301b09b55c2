import assert from 'node:assert/strict';
import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { english } from '@coached/domain/strings/english';
import { createTranslator } from '@coached/domain/strings/translator';
import { flattenObject, uniq } from 'es-toolkit';

const root = join(import.meta.dirname, '../..');
const strings: Record<string, string> = flattenObject(english);
const files = glob('{app,client,domain,server}/src/**/*.{ts,tsx}', {
  cwd: root,
  exclude: ['**/*strings.ts', '**/strings/app.ts', '**/*.test*.ts'],
});
const source = (await Array.fromAsync(files, (file) => readFile(join(root, file), 'utf8'))).join();

/** What a `${…}` in a key can be: either arm of a choice between two words, or else any one word. */
function patternFor(expression: string) {
  const [, first, second] = /\? '(\w+)' : '(\w+)'/.exec(expression) ?? [];
  return first ? `(?:${first}|${second})` : '([^.]+)';
}

test('every string is used', () => {
  const key = String.raw`(?:${Object.keys(english).join('|')})\.(?:[\w.]|\$\{[^}]+\})+`;
  const uses = uniq(source.match(new RegExp(`(?<=['\`"]|english\\.)${key}`, 'g')) ?? []).map(
    (use) => new RegExp(`^${use.replaceAll(/\$\{[^}]+\}/g, patternFor)}(?:$|[._])`),
  );
  const words = new Set(source.match(/[\w-]+/g));
  const isUsed = (name: string) =>
    uses.some((use) =>
      use
        .exec(name)
        ?.slice(1)
        .every((word) => words.has(word)),
    );
  assert.deepEqual(
    Object.keys(strings).filter((name) => !isUsed(name.replace(/_(zero|one|other)$/, ''))),
    [],
  );
});

test('every plural has both its forms, and every count is written as the locale writes numbers', () => {
  const faulty = Object.entries(strings).filter(([name, words]) => {
    const [, stem] = /^(.+)_(?:one|other)$/.exec(name) ?? [];
    return (
      words.includes('{{count}}') || (stem && !(strings[`${stem}_one`] && strings[`${stem}_other`]))
    );
  });
  assert.deepEqual(faulty, []);
});

test("a count takes the locale's digits, and the plural of the language that it is said in", () => {
  const said = (locale: string) =>
    [0, 1, 1.5, 1200].map((count) => createTranslator(locale).t('programs.weeks', { count }));
  assert.deepEqual(said('en-US'), ['0 weeks', '1 week', '1.5 weeks', '1,200 weeks']);
  assert.deepEqual(said('de-DE'), ['0 weeks', '1 week', '1,5 weeks', '1.200 weeks']);
  // In French, nought and one and a half are singular.
  assert.deepEqual(said('fr-FR'), ['0 weeks', '1 week', '1,5 weeks', '1\u202f200 weeks']);
});
