import { readRows } from '@coached/server/sync/read';
import { expect, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { button, field, text, untilSynced } from '../../harness/steps.ts';

test('6. Invalid measurement: a weight of 900 kg gets an error, and nothing is saved', async ({
  open,
  server,
}) => {
  // Start: the Progress screen.
  const client = await newPerson(server, 'client');
  const page = await open(client, '/progress');
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter at least one value.')).toBeVisible();

  // Action: enter a weight of 900 kg.
  await field(page, 'Weight (kg)').fill('900');
  await field(page, 'Waist (cm)').fill('80');
  await button(page, 'Save').click();

  // Expected: an error, and nothing saved.
  await expect(text(page, 'Enter 20 to 400 kg.')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No measurements yet')).toBeVisible();
  await untilSynced(page);
  expect(await readRows(server.services.db, client.scope, 'measurements')).toEqual([]);
});
