import { expect, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { connectProvider } from '../../harness/providers.ts';
import { button, group, text } from '../../harness/steps.ts';

test('9. Revoked device connection: a sync after access was revoked gives the error state and the reconnect banner', async ({
  open,
  server,
}) => {
  // Start: a band is connected, and its access is then revoked at the provider.
  const client = await newPerson(server, 'client');
  const { standIn, wearer, connection } = await connectProvider(server, client, 'fitbit');
  const page = await open(client, '/settings/devices');
  await expect(text(group(page, 'Fitbit'), 'Connected')).toBeVisible();

  standIn.revoke(wearer);

  // Action: sync.
  await button(page, 'Sync now with Fitbit').click();

  // Expected: the error state, and the reconnect banner.
  await expect(text(group(page, 'Fitbit'), 'Error')).toBeVisible();
  expect(await connection()).toMatchObject({ state: 'error' });

  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('Coached has lost access to Fitbit');
  await button(page, 'Reconnect').click();
  await expect(button(page, 'Reconnect Fitbit')).toBeVisible();
});
