import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postJson } from '@coached/dev/devices/stand-in';
import { type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { toDay } from '@coached/domain/time/day';
import { webhookPath } from '@coached/server/devices/providers/adapters';
import { connected, server, services } from './connected.ts';

const { webhookSecret } = services.settings.devices;
const statusOf = async (provider: Provider, body: unknown, headers = {}, secret = webhookSecret) =>
  (await postJson(server.url + webhookPath(provider, secret), body, headers)).status;

test('each webhook needs the secret, and Google’s its header and signature too', async () => {
  const authorization = `Bearer ${webhookSecret}`;
  for (const provider of PROVIDERS) assert.equal(await statusOf(provider, {}, {}, 'mistyped'), 404);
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
