import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { LivedDay } from '@coached/dev/devices/days';
import { UNLINKED_ACCOUNT } from '@coached/dev/devices/providers/fitbit';
import { postJson } from '@coached/dev/devices/stand-in';
import { BRINGS, type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { endConnection, finishConnection, syncConnection } from '@coached/domain/devices/routes';
import { deleteRow } from '@coached/domain/sync/change';
import { addDays, type Day, dayIn, toDay } from '@coached/domain/time/day';
import { DAY_MS, HOUR_MS } from '@coached/domain/time/instant';
import { timeIn } from '@coached/domain/time/zone';
import { query } from '@coached/server/database/query';
import { findGrant } from '@coached/server/devices/grants';
import { pollProviders } from '@coached/server/devices/jobs';
import type { Tokens } from '@coached/server/devices/providers/adapter';
import { webhookPath } from '@coached/server/devices/providers/adapters';
import { queueRevocations } from '@coached/server/devices/revocation';
import { unseal } from '@coached/server/devices/sealing';
import { readRows } from '@coached/server/sync/read';
import { isNil, omit, omitBy, pick, round, without } from 'es-toolkit';
import { newPerson } from '../../harness/people.ts';
import { connectProvider, consentAs, eventually } from '../../harness/providers.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const timezone = 'America/New_York';
const server = await serverForFile({
  withProviders: { timezone },
  environment: { LOG_LEVEL: 'silent' },
});
const { services } = server;
const { db } = services;

const daysAgo = (count: number) => addDays(dayIn(timezone, server.clock()), -count);

/** Its run is late enough to fall on the next day in UTC. */
function fullDay(date: Day): LivedDay {
  return {
    date,
    steps: 8412,
    sleepMinutes: 425,
    weightKg: 68.3,
    bodyFatPct: 24.6,
    meals: [
      { kcal: 640, protein: 42, carbs: 61, fat: 22 },
      { kcal: 210, protein: 30, carbs: 9, fat: 0 },
    ],
    runs: [
      { id: Number(date.replaceAll('-', '')), time: '21:00', minutes: 45, meters: 7000, kcal: 420 },
    ],
  };
}

async function connected(provider: Provider, options?: Parameters<typeof connectProvider>[3]) {
  const person = await newPerson(server, 'client', { timezone });
  const rowsOn = (entity, date: Day) =>
    readRows(db, person.scope, entity, { field: 'date', anyOf: [date] });
  return {
    person,
    ...(await connectProvider(server, person, provider, options)),
    syncNow() {
      // Withings turns down a call that is repeated within ten seconds.
      server.clock.advance(11_000);
      return person.api.call(syncConnection, { provider });
    },
    async storedOn(date: Day) {
      const [[activity], [body], [food], [log]] = await Promise.all(
        ['dailyActivities', 'measurements', 'nutritionEntries', 'workoutLogs'].map((entity) =>
          rowsOn(entity, date),
        ),
      );
      const stored = {
        steps: activity?.steps,
        sleep: activity?.sleepMinutes,
        weight: body && round(body.weightKg, 1),
        bodyFat: body?.bodyFatPct,
        nutrition: food && [Math.round(food.kcal), food.proteinG, food.carbsG, food.fatG],
        workouts: log && [
          log.title,
          timeIn(timezone, log.startedAt),
          timeIn(timezone, log.endedAt),
          log.origin.kcal,
        ],
      };
      return omitBy(stored, isNil);
    },
  };
}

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

test('revocation outlives the account, and an outage', async () => {
  const { person, wearer } = await connected('withings');
  wearer.trouble = 'outage';
  await db.transaction().execute(async (transaction) => {
    await queueRevocations({ ...services, db: transaction }, person.userId);
    await transaction.deleteFrom('users').where('id', '=', person.userId).execute();
  });
  const failed = `select from graphile_worker.jobs where task_identifier = 'revoke-grant' and last_error = 'busy'`;
  await eventually(async () => assert.equal((await query(db, failed, [])).length, 1));
  wearer.trouble = undefined;
  await eventually(() => assert.equal(wearer.scopes, null));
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

test('a state and a ticket each work once, and only for the user who began', async () => {
  const [person, other] = await Promise.all([
    newPerson(server, 'client'),
    newPerson(server, 'client'),
  ]);
  const { callback, back, ticket } = await consentAs(person, 'fitbit');
  assert.match(back.href, /^coached:\/\/settings\/devices\?ticket=/);
  assert.match(
    (await fetch(callback, { redirect: 'manual' })).headers.get('location'),
    /setback=lapsed$/,
  );
  assert.equal(
    (await refusalOf(other.api.call(finishConnection, { ticket }))).code,
    'consent-lapsed',
  );

  const second = pick(await consentAs(person, 'fitbit'), ['ticket']);
  await person.api.call(finishConnection, second);
  assert.equal((await refusalOf(person.api.call(finishConnection, second))).code, 'consent-lapsed');
});

test('sharing nothing, or a Google account with no health profile, connects nothing and says why', async () => {
  const person = await newPerson(server, 'client');
  assert.equal(
    (await consentAs(person, 'garmin', person.email, () => false)).back.search,
    '?setback=denied',
  );
  assert.equal(
    (await consentAs(person, 'fitbit', UNLINKED_ACCOUNT)).back.search,
    '?setback=noProfile',
  );
});

describe('webhooks', () => {
  const { webhookSecret } = services.settings.devices;
  const statusOf = async (
    provider: Provider,
    body: unknown,
    headers = {},
    secret = webhookSecret,
  ) => (await postJson(server.url + webhookPath(provider, secret), body, headers)).status;

  test('each needs the secret, and Google’s its header and signature too', async () => {
    const authorization = `Bearer ${webhookSecret}`;
    for (const provider of PROVIDERS)
      assert.equal(await statusOf(provider, {}, {}, 'mistyped'), 404);
    assert.equal(await statusOf('fitbit', { type: 'verification' }), 401);
    assert.equal(await statusOf('fitbit', { type: 'verification' }, { authorization }), 201);
    assert.equal(
      await statusOf('fitbit', [], {
        authorization,
        'google-health-api-signature': 'AQAAAAEwRAIg',
      }),
      401,
    );
    assert.equal(await statusOf('garmin', { epochs: [], dailies: [{ userId: 'unknown' }] }), 200);
    assert.equal(await statusOf('garmin', { dailies: 1 }), 400);
  });

  test('Garmin’s late totals and tentative nights lose, and a date-only weigh-in keeps its date', async () => {
    const { wearer, settled, storedOn, connection } = await connected('garmin');
    const of = { userId: wearer.id, calendarDate: '2027-02-10' };
    await statusOf('garmin', {
      dailies: [{ ...of, steps: 9000, durationInSeconds: 80_000 }],
      sleeps: [{ ...of, durationInSeconds: 24_000, validation: 'ENHANCED_FINAL' }],
      bodyComps: [
        {
          ...of,
          measurementTimeInSeconds: Date.parse('2027-02-10') / 1000,
          measurementTimeOffsetInSeconds: -18_000,
          weightInGrams: 70_000,
        },
      ],
    });
    await settled();
    await statusOf('garmin', {
      dailies: [{ ...of, steps: 4000, durationInSeconds: 40_000 }],
      sleeps: [{ ...of, durationInSeconds: 27_000, validation: 'AUTO_TENTATIVE' }],
      deregistrations: [of],
    });
    await settled();
    assert.deepEqual(await storedOn(toDay('2027-02-10')), { steps: 9000, sleep: 400, weight: 70 });
    assert.equal((await connection()).state, 'connected');
  });
});
