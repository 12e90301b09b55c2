import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { partition, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from '../harness/browser.ts';
import type { TestServer } from '../harness/server.ts';
import { test } from '../screens/scene.ts';
import { scenes } from '../screens/scenes.ts';
import { clippedInPage, wordsInPage } from './in-page.ts';

/** Capitals alone are initials or a code. */
const PLAIN_PHRASE = /[A-Za-z]+[a-z]( [A-Za-z]+)*/g;
/** A day and its month are joined by a point too. */
const POINTED_NUMBER = /(?<![\d.])\d+\.(?!0\d|1[0-2])\d+/g;

/** The same in every language. */
const NAMES = 'Apple Health, Fitbit, Garmin, MyFitnessPal, Strong, Withings';
/** An empty workout is given this title as it starts, before the language has changed. */
const SAVED_EARLIER = 'Workout';

/** Foods and recipes are read from the library, and are not in the database. */
const library = await Array.fromAsync(
  glob(join(import.meta.dirname, '../../content/{data/*.csv,src/nutrition/**/*.ts}')),
  (file) => readFile(file, 'utf8'),
);

async function storedText({ services: { db } }: TestServer): Promise<string[]> {
  const dumps = (await db.introspection.getTables())
    .filter(({ schema }) => schema === 'public')
    .map(({ name }) =>
      sql`select string_agg(t::text, ' ') as words from ${sql.table(name)} t`.execute(db),
    );
  return (await Promise.all(dumps)).map(({ rows }) => rows[0].words ?? '');
}

for (const [name, scene] of scenes) {
  test(`${name} is all translated, and none of it is clipped`, async ({ stageScene, server }) => {
    const page = await stageScene(scene);
    await page.evaluate(() => dispatchEvent(new Event('languagechange')));
    await expect(page.locator('body')).toContainText(/áá|éé|óó/);
    await page.evaluate(() => document.fonts.ready);

    const shown = (await page.evaluate(wordsInPage)).join('\n');
    const typedOffline = scene.goesOffline ? String(scene.act) : '';
    const data = [NAMES, SAVED_EARLIER, typedOffline, ...library, ...(await storedText(server))];
    const untranslated = uniq(shown.match(PLAIN_PHRASE) ?? []).filter(
      (phrase) => !data.some((each) => each.includes(phrase)),
    );
    expect.soft(untranslated, 'untranslated').toEqual([]);
    expect.soft(shown.match(POINTED_NUMBER), 'numbers that ignore the locale').toBeNull();

    // Someone's long name or message may be cut short on purpose.
    const faults = (await page.evaluate(clippedInPage)).filter(
      ({ words, fault }) => fault === 'spills out' || !/[a-z]/i.test(words),
    );
    const [broken, clipped] = partition(faults, ({ fault }) => fault === 'broken within a word');
    for (const { words } of broken) console.log(`${name}: "${words}" wraps within a word`);
    expect.soft(clipped, 'clipped').toEqual([]);
  });
}
