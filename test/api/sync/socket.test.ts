import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test } from 'node:test';
import { signOut } from '@coached/domain/accounts/routes';
import { SESSION_COOKIE } from '@coached/server/accounts/authenticate';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { startServer } from '../../harness/server.ts';
import { openSocket } from '../../harness/socket.ts';
import { serverForFile } from '../../harness/suite.ts';
import { saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();

test("a coach hears of a client's write on another server, and of nobody else's", async () => {
  const { coach, client } = await coachAndClient(server);
  const stranger = await newPerson(server, 'client');
  await using other = await startServer({ beside: server, now: server.clock() });
  const messages = on(openSocket(other, coach), 'message');
  const next = async () => JSON.parse((await messages.next()).value[0]);
  assert.deepEqual(await next(), { type: 'connected' });

  await saveLog(stranger, squatLog('2027-02-01', [[60, 5]]));
  await saveLog(client, squatLog('2027-02-01', [[60, 5]]));
  assert.deepEqual(await next(), { type: 'moved', scope: client.scope });
});

test('signing out closes the socket', async () => {
  const client = await newPerson(server, 'client');
  const socket = openSocket(server, client);
  await once(socket, 'message');
  await Promise.all([once(socket, 'close'), client.api.call(signOut, {})]);
  assert.match((await once(openSocket(server, client), 'error'))[0].message, /401/);
});

test("another site cannot open a socket with the user's cookie", async () => {
  const client = await newPerson(server, 'client');
  const socket = openSocket(server, client, {
    cookie: `${SESSION_COOKIE}=${client.token}`,
    origin: 'https://elsewhere.example',
  });
  assert.match((await once(socket, 'error'))[0].message, /403/);
});
