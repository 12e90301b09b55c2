import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { toDay } from '@coached/domain/time/day';
import { expect, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { text } from '../../harness/steps.ts';

test('dates and numbers are written as Germans and as Americans write them', async ({
  server,
  open,
}) => {
  const client = await newPerson(server, 'client');
  await client.write(
    client.scope,
    createRow('measurements', manualMeasurement('old', toDay('2025-03-04'), { weightKg: 81.4 })),
  );

  for (const [locale, date, weight] of [
    ['de-DE', /4\. März 2025/, /81,4\skg/],
    ['en-US', /Mar 4, 2025/, /81\.4\skg/],
  ] as const) {
    const page = await open(client, '/progress', { locale });
    await expect(text(page, date).first()).toBeVisible();
    await expect(text(page, weight).first()).toBeVisible();
  }
});
