import assert from 'node:assert/strict';
import { test } from 'node:test';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { pullChanges } from '@coached/domain/sync/feed';
import { toDay } from '@coached/domain/time/day';
import { coachAndClient } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

test("a measurement keeps its date for client and coach, whatever the server's zone", async () => {
  for (const zone of ['UTC', 'Pacific/Auckland', 'America/Los_Angeles']) {
    process.env.TZ = zone;
    const { coach, client } = await coachAndClient(server);
    await client.write(
      client.scope,
      createRow('measurements', manualMeasurement('a', toDay('2027-02-10'), { weightKg: 80 })),
    );

    for (const { api } of [client, coach]) {
      const { pages } = await api.call(pullChanges, {
        scopes: [{ scope: client.scope, cursor: null }],
      });
      assert.partialDeepStrictEqual(pages[0].entries, [
        { entity: 'measurements', row: { date: '2027-02-10' } },
      ]);
    }
  }
});
