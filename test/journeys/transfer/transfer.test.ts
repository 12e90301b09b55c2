import { startSession } from '@coached/server/accounts/sessions';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { savePhoto } from '../../harness/progress.ts';
import { button, choose, field, goToTab, group, text, untilSynced } from '../../harness/steps.ts';
import { importFile, STRONG_CSV } from '../../harness/transfer.ts';
import { signUp } from '../accounts/steps.ts';
import { chooseDocument, downloadBy } from './steps.ts';

test('a lifter brings their history, their coach exports it, and the import is undone', async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const page = await open(client, '/', INSTALLED);
  await goToTab(page, 'Train', 'History');
  await button(page, 'Import from another app').click();
  await chooseDocument(page, STRONG_CSV);
  await expect(button(page, 'Import')).toBeDisabled();
  await choose(page, 'Pounds');
  await expect(text(page, '2 sets · up to 46.5 kg')).toBeVisible();
  await expect(group(page, 'Sets')).toContainText('4');
  await expect(text(page, 'Line 5')).toBeVisible();
  await button(page, /^Garage Row/).click();
  await field(page, 'Match to an exercise').fill('barbell row');
  await page.keyboard.press('Enter');
  await button(page, 'Import').click();
  await button(page, 'See my history').click();
  await button(page, /Chest, back/).click();
  await expect(text(page, 'Barbell row')).toBeVisible();

  const desk = await open(coach, `/clients/${client.userId}/logs`, INSTALLED);
  expect(String(await downloadBy(desk, 'Export logs as CSV'))).toContain('Belt Squat Thing');

  await page.goto('/settings/import');
  await button(page, /^strong\.csv Imported/).click();
  await button(page, 'Undo this import').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'Undone')).toBeVisible();
  await expect(button(desk, /Chest, back/)).toBeHidden();
});

test('a client leaves with everything, is erased from each device, and moves in again', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client', { displayName: 'Noor Leaving' });
  await savePhoto(server, client);
  await importFile(server, client, STRONG_CSV, { weightUnit: 'kg' });
  const page = await open(client, '/settings', INSTALLED);
  const tablet = await open(
    { token: await startSession(server.services, client.userId) },
    '/',
    INSTALLED,
  );
  await untilSynced(tablet);
  const zip = await downloadBy(page, /^Export my data/);

  await button(page, /^Delete account/).click();
  await button(page, 'Delete with an e-mailed code').click();
  await field(page, 'Code').fill(await server.mailbox.takeCode(client.email));
  await button(page, 'Delete for good').click();
  for (const device of [page, tablet]) {
    await expect(button(device, 'Create an account')).toBeVisible();
    expect(JSON.stringify(await device.evaluate(() => indexedDB.databases()))).not.toContain(
      client.userId,
    );
  }

  await signUp(page, server, { role: 'client' });
  await untilSynced(page);
  await page.goto('/settings/import');
  await chooseDocument(page, zip, 'coached.zip');
  await expect(group(page, 'Photos and videos')).toContainText('1');
  await button(page, 'Import').click();
  await button(page, 'See my history').click();
  await expect(button(page, /Chest, back/)).toBeVisible();

  await page.goto('/settings/delete');
  await button(page, 'Delete with a passkey').click();
  await expect(text(page, 'This account has been deleted.')).toBeVisible();
});
