import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUnsent } from '@coached/client/sync/unsent';
import { codeIn } from '@coached/dev/mail/mailbox';
import { requestCode } from '@coached/domain/accounts/routes';
import { editRow } from '@coached/domain/sync/change';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { query } from '@coached/server/database/query';
import { readRows } from '@coached/server/sync/read';
import { range, sortBy } from 'es-toolkit';
import pRetry from 'p-retry';
import { openDevice, until } from '../harness/device.ts';
import { apiOf, newEmail, newPerson } from '../harness/people.ts';
import { spawnServer } from '../harness/process.ts';
import { startServer } from '../harness/server.ts';
import { serverForFile } from '../harness/suite.ts';
import { squatLog } from '../harness/training.ts';
import { cuttableProxy } from './proxy.ts';

const server = await serverForFile({ now: undefined });

const DEVICES = 6;
const LOGS_EACH = 30;

/** Two server processes behind a proxy to the database, with half of the devices on each. */
async function startFleet() {
  const stack = new AsyncDisposableStack();
  const proxy = stack.use(await cuttableProxy(server.databaseUrl));
  const spawn = async (environment = {}) =>
    stack.use(
      await spawnServer(server, { environment: { DATABASE_URL: proxy.url, ...environment } }),
    );
  const processes = await Promise.all([spawn(), spawn()]);
  const phones = await Promise.all(
    range(DEVICES).map(async (index) => {
      const person = await newPerson(server, 'client');
      const device = await openDevice({ ...server, url: processes[index % 2].url }, person);
      stack.defer(() => device.stop());
      await device.sync();
      device.start();
      return { person, device };
    }),
  );
  return Object.assign(stack, { proxy, spawn, processes, phones });
}

type Fleet = Awaited<ReturnType<typeof startFleet>>;

/** Breaks something while every device is sending, and mends it once one has noticed. */
async function survives({ phones }: Fleet, breakIt: () => unknown, mendIt: () => unknown) {
  for (const { person, device } of phones) {
    await device.command((command) => {
      for (const index of range(LOGS_EACH))
        command.create(
          person.scope,
          'workoutLogs',
          squatLog(addMs(server.clock(), (index - LOGS_EACH) * DAY_MS), [[60 + index, 1]]),
        );
    });
  }
  const [{ device: first }] = phones;
  await until(first, () => first.outbox().some((entry) => !isUnsent(entry)));
  await Promise.all([breakIt(), until(first, () => first.status().contact === 'offline')]);
  await mendIt();

  for (const { person, device } of phones) {
    await until(device, () => device.outbox().length === 0);
    for (const entity of ['workoutLogs', 'personalBests'] as const)
      assert.deepEqual(
        sortBy(device.rows(person.scope, entity), ['id']),
        sortBy(await readRows(server.services.db, person.scope, entity), ['id']),
      );
    assert.equal(device.rows(person.scope, 'workoutLogs').length, LOGS_EACH);
    assert.equal(
      device.rows(person.scope, 'personalBests').filter(({ kind }) => kind === 'maxWeight').length,
      LOGS_EACH - 1,
    );
  }
}

test('a server killed in mid-request loses and doubles no write', async () => {
  await using fleet = await startFleet();
  const [killed] = fleet.processes;
  await survives(
    fleet,
    () => killed[Symbol.asyncDispose](),
    () => fleet.spawn({ PORT: new URL(killed.url).port }),
  );
});

test('when the database is cut off and comes back, so do writes and live updates', async () => {
  await using fleet = await startFleet();
  await survives(fleet, fleet.proxy.cut, fleet.proxy.mend);

  const [{ person, device }] = fleet.phones;
  let hasHeard = false;
  device.onLive(({ type }) => (hasHeard ||= type === 'moved'));
  await pRetry(
    async () => {
      await person.write(person.scope, editRow('profiles', person.userId, { firstWeekday: 7 }));
      assert.ok(hasHeard);
    },
    { retries: 60, factor: 1 },
  );
});

test('a sign-in code asked for while the mail server is down goes when it is back', async () => {
  using relay = await cuttableProxy(server.mailbox.url);
  await using mailing = await startServer({
    environment: { SMTP_URL: relay.url, LOG_LEVEL: 'silent' },
  });
  relay.cut();
  const email = newEmail();
  await apiOf(mailing).call(requestCode, { email });
  await pRetry(
    async () =>
      assert.equal(
        (
          await query(
            mailing.services.db,
            'select from graphile_worker.jobs where last_error is not null',
            [],
          )
        ).length,
        1,
      ),
    { factor: 1 },
  );

  relay.mend();

  assert.match(codeIn(await server.mailbox.take(email)) ?? '', /^\d{6}$/);
});
