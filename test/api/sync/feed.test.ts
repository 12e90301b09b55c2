import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commit } from '@coached/dev/demo/step';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { pullChanges } from '@coached/domain/sync/feed';
import { addDays } from '@coached/domain/time/day';
import { loadLibrary } from '@coached/server/library/load';
import { openDevice } from '../../harness/device.ts';
import { coachAndClient, newPerson, type TestPerson } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

function weighIn(person: TestPerson, daysAgo: number) {
  return createRow(
    'measurements',
    manualMeasurement(`m${daysAgo}`, addDays(person.today(), -daysAgo), { weightKg: 70 }),
  );
}

test("a coach reads a client's scope and not their account; others read neither", async () => {
  const { coach, client } = await coachAndClient(server);
  const scopes = [client.scope, client.account].map((scope) => ({ scope, cursor: null }));
  const readable = async ({ api }: TestPerson) => {
    const { pages, lost } = await api.call(pullChanges, { scopes });
    return [pages.map(({ scope }) => scope), lost];
  };
  assert.deepEqual(await readable(coach), [[client.scope], [client.account]]);
  assert.deepEqual(await readable(await newPerson(server, 'coach')), [
    [],
    [client.scope, client.account],
  ]);
});

test('a new device gets the working set first, and then history, newest first', async () => {
  const client = await newPerson(server, 'client');
  const { scope } = client;
  await commit(
    server.services,
    scope,
    Array.from({ length: 1000 }, (_, index) => weighIn(client, 999 - index)),
  );
  const spans = [];
  let page;
  do {
    [page] = (
      await client.api.call(pullChanges, { scopes: [{ scope, cursor: page?.cursor ?? null }] })
    ).pages;
    const ages = page.entries
      .filter(({ entity }) => entity === 'measurements')
      .map(({ id }) => Number(id.slice(1)));
    spans.push([Math.min(...ages), Math.max(...ages), ages.length]);
  } while (page.more);
  assert.deepEqual(spans, [
    [0, 35, 36],
    [36, 535, 500],
    [536, 999, 464],
  ]);
  assert.deepEqual(
    (await client.api.call(pullChanges, { scopes: [{ scope, cursor: page.cursor }] })).pages,
    [],
  );
});

test('a reader misses nothing while more writers than the pool holds write at once', async () => {
  const client = await newPerson(server, 'client');
  const device = await openDevice(server, client);
  await device.loadShelf(client.scope, 'measurements', '2000-01-01');
  await device.sync();
  await Promise.all(
    Array.from({ length: 40 }, async (_, writer) => {
      for (let turn = 0; turn < 4; turn += 1) {
        await client.write(client.scope, weighIn(client, writer * 4 + turn));
        void device.sync();
      }
    }),
  );
  await device.sync();
  assert.equal(device.rows(client.scope, 'measurements').length, 160);
});

test('loading the same content again gives devices nothing to fetch', async () => {
  const version = () =>
    server.services.db.selectFrom('scopes').select('version').where('id', '=', 'library').execute();
  const before = await version();
  await loadLibrary(server.services);
  assert.deepEqual(await version(), before);
});
