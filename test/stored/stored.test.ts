import assert from 'node:assert/strict';
import { cp, mkdtempDisposable, readdir, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { runningWorkout } from '@coached/client/workouts/player';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { validate } from '@coached/domain/contract/validate';
import { longestStreak } from '@coached/domain/habits/streak';
import { entitiesIn, ENTITY_NAMES, type EntityName, entityOf } from '@coached/domain/sync/entities';
import { clientScope, LIBRARY } from '@coached/domain/sync/scope';
import { addMs, HOUR_MS, toInstant } from '@coached/domain/time/instant';
import { startSession } from '@coached/server/accounts/sessions';
import { connectDatabase } from '@coached/server/database/connect';
import { query } from '@coached/server/database/query';
import { readRow, readRows } from '@coached/server/sync/read';
import { isNull, omitBy, round, snakeCase, sortBy } from 'es-toolkit';
import sharp from 'sharp';
import { threadOf } from '../harness/chat.ts';
import { newDisk, openDevice } from '../harness/device.ts';
import { download } from '../harness/media.ts';
import { apiOf, type Host, newPerson, type TestPerson } from '../harness/people.ts';
import { MONDAY_NOON, startServer } from '../harness/server.ts';
import { importFile } from '../harness/transfer.ts';

const VERSIONS = join(import.meta.dirname, 'versions');

async function figuresOf(server: Host, person: TestPerson) {
  const read = (entity: EntityName, id: string) =>
    readRow(server.services.db, person.scope, entity, id);
  const bests = await readRows(server.services.db, person.scope, 'personalBests');
  const best = (kind: string) =>
    round(Math.max(...bests.filter((each) => each.kind === kind).map(({ value }) => value)), 3);
  const habit = (await readRows(server.services.db, person.scope, 'habits')).find(
    ({ title }) => title === 'Walk',
  );
  const photo = await download(server, person, (await read('progressPhotos', 'photo')).storageKey);
  return {
    heaviestKg: best('maxWeight'),
    estimatedMaxKg: best('estOneRepMax'),
    note: (await read('workoutLogs', 'second')).note,
    longestStreak: longestStreak(habit, await read('habitRecords', habit.id)),
    photoHeight: (await sharp(photo).metadata()).height,
  };
}

/** An optional field that was added since is null on the server, and absent on the device. */
function valuesIn(rows: readonly { id: string }[]) {
  return sortBy(rows, ['id']).map((row) => omitBy(row, isNull));
}

// 105 kg × 6 gives 105 × (1 + 6 / 30) = 126 kg.
const SYNCED = {
  heaviestKg: 110,
  estimatedMaxKg: 126,
  note: 'Knie tut weh 🦵',
  longestStreak: 3,
  photoHeight: 800,
};
// 120 kg × 3 gives 132 kg.
const WITH_UNSENT = { ...SYNCED, heaviestKg: 120, estimatedMaxKg: 132 };

for (const version of await readdir(VERSIONS)) {
  test(`what version ${version} stored opens whole`, async (t) => {
    await using copy = await mkdtempDisposable(join(tmpdir(), 'coached-stored-'));
    await cp(join(VERSIONS, version), copy.path, { recursive: true });
    const dump = await readFile(join(copy.path, 'database.sql'), 'utf8');
    await using database = await createThrowawayDatabase();
    {
      await using loading = connectDatabase(database.url, console);
      await query(loading.db, dump, []);
    }
    await using server = await startServer({
      now: addMs(toInstant(MONDAY_NOON), HOUR_MS),
      beside: { databaseUrl: database.url },
      environment: { MEDIA_FOLDER: join(copy.path, 'media') },
    });
    const { db } = server.services;
    const { scope } = await db
      .selectFrom('workoutLogs')
      .select('scope')
      .where('id', '=', 'second')
      .executeTakeFirstOrThrow();
    const signedIn = async (userId: string) => {
      const account = { userId, token: await startSession(server.services, userId) };
      return { ...account, scope: clientScope(userId), api: apiOf(server, account) };
    };
    const owner = await signedIn(scope.replace('client:', ''));

    await t.test('the database and its media', async () => {
      const scopes = await db
        .selectFrom('scopes')
        .select('id')
        .where('id', '<>', LIBRARY)
        .execute();
      for (const entity of ENTITY_NAMES) {
        const rows = (await Promise.all(scopes.map(({ id }) => readRows(db, id, entity)))).flat();
        for (const row of rows) validate(entityOf(entity).schema, row);
        const dumped = dump.split(`\nINSERT INTO public.${snakeCase(entity)} `).length - 1;
        assert.ok(rows.length >= dumped, `${entity} lost rows`);
      }
      const files = db.selectFrom('mediaFiles').selectAll().where('contentType', 'is not', null);
      for (const { key, ownerId, bytes } of await files.execute())
        assert.equal((await download(server, await signedIn(ownerId), key)).length, bytes);
      assert.deepEqual(await figuresOf(server, owner), SYNCED);
      const thread = await threadOf(server, owner);
      assert.partialDeepStrictEqual(await readRows(db, thread.scope, 'messages'), [
        { text: 'Well lifted' },
      ]);
    });

    await t.test('the device store, with its unsent and its running workout', async () => {
      const phone = await openDevice(server, owner, {
        disk: newDisk(join(copy.path, 'device.sqlite')),
      });
      for (const entity of entitiesIn('client')) {
        await phone.loadOlder(scope, entity, 1000);
        const held = phone.rows(scope, entity).filter(({ id }) => id !== 'unsent');
        for (const row of held) validate(entityOf(entity).schema, row);
        assert.deepEqual(valuesIn(held), valuesIn(await readRows(db, scope, entity)));
      }
      assert.equal(phone.draft(runningWorkout)?.title, 'Under way');
      await phone.sync();
      assert.deepEqual(await figuresOf(server, owner), WITH_UNSENT);
    });

    await t.test('the export', async () => {
      const newcomer = await newPerson(server, 'client');
      const { state, preview } = await importFile(
        server,
        newcomer,
        await readFile(join(copy.path, 'export.zip')),
      );
      assert.deepEqual([state, preview.skipped], ['done', []]);
      assert.deepEqual(await figuresOf(server, newcomer), SYNCED);
    });
  });
}
