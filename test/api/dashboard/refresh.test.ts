import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link } from '@coached/dev/accounts/demo';
import { refreshDashboards } from '@coached/server/dashboard/refresh';
import { range } from 'es-toolkit';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();
const { services } = server;

test("a large practice's lines are ready before its coach looks, and a small one's wait", async () => {
  await coachAndClient(server);
  const coach = await newPerson(server, 'coach');
  for (const _ of range(51))
    await link(services, coach.userId, (await newPerson(server, 'client')).userId);
  await refreshDashboards.run({}, services);
  const lines = await services.db.selectFrom('clientSummaries').select('clientId').execute();
  assert.equal(lines.length, 51);
});
