import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BRINGS, PROVIDERS } from '@coached/domain/devices/connection';
import { endConnection } from '@coached/domain/devices/routes';
import { deleteRow } from '@coached/domain/sync/change';
import { DAY_MS, HOUR_MS } from '@coached/domain/time/instant';
import { query } from '@coached/server/database/query';
import { findGrant } from '@coached/server/devices/grants';
import { pollProviders } from '@coached/server/devices/jobs';
import type { Tokens } from '@coached/server/devices/providers/adapter';
import { unseal } from '@coached/server/devices/sealing';
import { omit, pick, without } from 'es-toolkit';
import { connectProvider, eventually } from '../../harness/providers.ts';
import { refusalOf } from '../../harness/suite.ts';
import { connected, daysAgo, db, fullDay, server, services } from './connected.ts';

const FULL_DAY = {
  steps: 8412,
  sleep: 425,
  weight: 68.3,
  bodyFat: 24.6,
  nutrition: [850, 72, 70, 22],
  workouts: ['Run', '21:00', '21:45', 420],
};

/** The scope that holds steps, and what is left without it. */
const WITHOUT_STEPS = {
  garmin: ['HEALTH_EXPORT', ['workouts']],
  fitbit: ['activity_and_fitness', ['sleep', 'nutrition', 'weight', 'bodyFat']],
  withings: ['user.activity', ['weight', 'bodyFat']],
  myfitnesspal: ['diary', ['weight']],
} as const;

for (const provider of PROVIDERS) {
  const everything = pick(FULL_DAY, BRINGS[provider]);

  describe(provider, () => {
    test('connecting brings the history, over several pages, and the tokens are stored sealed', async () => {
      const dates = [1, 2, 3, 4, 25].map(daysAgo);
      const { connection, storedOn, person, standIn } = await connected(provider, {
        days: dates.map(fullDay),
      });

      for (const date of dates) assert.deepEqual(await storedOn(date), everything);
      assert.partialDeepStrictEqual(await connection(), {
        state: 'connected',
        backfillPercent: 100,
        kinds: BRINGS[provider],
      });
      const { sealedTokens } = await findGrant(db, { userId: person.userId, provider });
      const { accessToken } = await unseal<Tokens>(services.settings, sealedTokens);
      assert.ok(standIn.holderOf(accessToken) && !sealedTokens.includes(accessToken));
      assert.equal(
        await unseal({ ...services.settings, secret: 'another' }, sealedTokens),
        undefined,
      );
    });

    test('a notification brings new data, a repeat changes nothing, and what was deleted stays so', async () => {
      const { person, live, storedOn } = await connected(provider);
      const day = fullDay(daysAgo(12));
      await live(day);
      assert.deepEqual(await storedOn(day.date), everything);

      const { version } = await person.write(
        person.scope,
        deleteRow('measurements', `${provider}:${day.date}`),
      );
      server.clock.advance(11_000);
      await live(day);
      assert.deepEqual(
        await db.selectFrom('scopes').select('version').where('id', '=', person.scope).execute(),
        [{ version }],
      );

      server.clock.advance(11_000);
      await live({ ...day, steps: 9000 });
      assert.deepEqual(await storedOn(day.date), {
        ...omit(everything, ['weight', 'bodyFat']),
        steps: 9000,
      });
    });

    test('with a scope unticked, the rest still comes', async () => {
      const [scope, kinds] = WITHOUT_STEPS[provider];
      const day = fullDay(daysAgo(1));
      const { connection, storedOn } = await connected(provider, {
        days: [day],
        isTicked: (each) => !each.includes(scope),
      });
      assert.deepEqual(pick(await connection(), ['state', 'kinds']), { state: 'connected', kinds });
      assert.deepEqual(await storedOn(day.date), pick(FULL_DAY, kinds));
    });

    test('two syncs at once spend one refresh token, and the next refresh still works', async () => {
      const { standIn, wearer, syncNow, connection } = await connected(provider);
      standIn.expire(wearer);
      await Promise.allSettled([syncNow(), syncNow()]);
      assert.equal(wearer.refreshes, 1);

      standIn.expire(wearer);
      await syncNow();
      assert.deepEqual([wearer.refreshes, (await connection()).state], [2, 'connected']);
    });

    test('an outage or a rate limit only delays, a revocation is an error, and reconnecting mends it', async () => {
      const day = fullDay(daysAgo(1));
      const { person, standIn, wearer, syncNow, connection, storedOn } = await connected(provider, {
        days: [day],
      });
      for (const trouble of ['outage', 'rateLimit'] as const) {
        wearer.trouble = trouble;
        assert.equal((await refusalOf(syncNow())).code, 'provider-busy');
        assert.partialDeepStrictEqual(await connection(), { state: 'connected', delayed: true });
      }
      wearer.trouble = undefined;
      standIn.revoke(wearer);
      await syncNow();
      assert.equal((await connection()).state, 'error');
      assert.deepEqual(await storedOn(day.date), everything);

      await connectProvider(server, person, provider);
      await syncNow();
      assert.partialDeepStrictEqual(await connection(), { state: 'connected', delayed: false });
    });

    test('disconnecting revokes at the provider, even with an expired token, and keeps the data', async () => {
      const day = fullDay(daysAgo(1));
      const { person, wearer, connection, storedOn } = await connected(provider, { days: [day] });
      server.clock.advance(DAY_MS);
      await person.api.call(endConnection, { id: provider });
      await eventually(() => assert.equal(wearer.scopes, null));
      assert.equal((await connection()).state, 'revoked');
      assert.deepEqual(await storedOn(day.date), everything);
    });
  });
}

test('polling finds an edit and a deletion that no notification told of', async () => {
  // The earlier tests' users need no polling.
  await db.deleteFrom('grants').execute();
  const [edited, deleted] = [fullDay(daysAgo(1)), fullDay(daysAgo(2))];
  const all = await Promise.all(
    without(PROVIDERS, 'garmin').map((provider) =>
      connected(provider, { days: [edited, deleted] }),
    ),
  );
  for (const { wearer } of all) {
    wearer.days.set(edited.date, { ...edited, weightKg: 70 });
    wearer.days.delete(deleted.date);
  }
  server.clock.advance(7 * HOUR_MS);
  await pollProviders.run({}, services);
  await query(db, 'update graphile_worker._private_jobs set run_at = now()', []);
  for (const { settled, storedOn } of all) {
    await settled();
    assert.deepEqual(
      [(await storedOn(edited.date)).weight, await storedOn(deleted.date)],
      [70, {}],
    );
  }
});

test('Withings’ body fat of 0 is reported, and its weight is kept', async () => {
  const date = daysAgo(1);
  const { connection, storedOn } = await connected('withings', {
    days: [{ date, weightKg: 71.4 }],
  });
  assert.deepEqual(
    [await storedOn(date), (await connection()).skipped],
    [{ weight: 71.4 }, [date]],
  );
});
