import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { newKey } from '@coached/domain/media/key';
import { beginUpload } from '@coached/domain/media/routes';
import { query } from '@coached/server/database/query';
import { until } from '../harness/device.ts';
import { plainImage } from '../harness/media.ts';
import { eventually } from '../harness/providers.ts';
import { openSocket } from '../harness/socket.ts';
import { startFleet } from './fleet.ts';
import { holdJob, waitingProcesses } from './held-job.ts';
import { startLoad } from './load.ts';

test('a server killed in mid-request loses and doubles no write', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const [{ phone }] = load.lifters;
  await fleet.services.db.transaction().execute(async (db) => {
    await query(db, 'lock table personal_bests in exclusive mode', []);
    await eventually(async () => assert.ok((await waitingProcesses(fleet)).includes(0)));
    await fleet.processes[0].stop('SIGKILL');
  });
  await until(phone, () => phone.status().contact === 'offline');

  await fleet.spawn(0);

  await load.flowing();
  await load.converged();
});

test('the job of a server killed in mid-job is done once, by the other', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const job = await holdJob(fleet);

  await fleet.processes[job.runner].stop('SIGKILL');
  await job.release();

  await eventually(job.assertDoneOnce);
  await fleet.spawn(job.runner);
  await load.converged();
});

test('when the database is cut off in mid-job and comes back, so do writes, jobs and live updates', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const readiness = () =>
    Promise.all(fleet.processes.map(async ({ url }) => (await fetch(`${url}/api/health`)).status));
  const job = await holdJob(fleet);

  fleet.database.cut();
  await job.release();
  for (const { phone } of load.lifters)
    await until(phone, () => phone.status().contact === 'offline');
  assert.deepEqual(await readiness(), [503, 503]);
  fleet.database.mend();

  assert.deepEqual(await readiness(), [200, 200]);
  await load.flowing();
  for (const { tablet } of load.lifters)
    await new Promise((resolve) => tablet.onLive(({ type }) => type === 'moved' && resolve(type)));
  await load.converged();
  await fleet.processes[1 - job.runner].stop('SIGTERM');
  await eventually(job.assertDoneOnce);
});

test('a server told to stop finishes its requests and jobs, closes its sockets, and takes no more', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const [{ person }] = load.lifters;
  const photo = await plainImage().toBuffer();
  const key = newKey(person.userId, randomUUID());
  const { path } = await person.api.call(beginUpload, { key, kind: 'image', bytes: photo.length });
  const job = await holdJob(fleet);
  const leaving = fleet.processes[job.runner];
  const socket = openSocket(leaving, person);
  const sending = request(leaving.url + path, {
    method: 'PUT',
    headers: { 'content-length': photo.length, expect: '100-continue' },
  });
  await Promise.all([once(sending, 'continue'), once(socket, 'open')]);

  const stopping = leaving.stop('SIGTERM');

  const [closeCode] = await once(socket, 'close');
  assert.notEqual(closeCode, 1006, 'The socket was dropped with no goodbye');
  assert.equal(
    await fetch(`${leaving.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
    false,
  );
  const [reply] = await once(sending.end(photo), 'response');
  assert.equal(reply.resume().statusCode, 200);
  await job.release();
  assert.equal((await stopping).exitCode, 0);
  await job.assertDoneOnce();
  assert.doesNotMatch(leaving.log(), /"level":50/);
  await fleet.spawn(job.runner);
  await load.converged();
});
