import { getSession } from '@coached/domain/accounts/routes';
import { createInvite } from '@coached/domain/coaching/routes';
import { startSession } from '@coached/server/accounts/sessions';
import { profileOf } from '@coached/server/accounts/users';
import { expect, test } from '../../harness/browser.ts';
import { plainImage } from '../../harness/media.ts';
import { apiOf, newEmail, newPerson } from '../../harness/people.ts';
import { button, choose, field, text, untilSynced } from '../../harness/steps.ts';
import { addAuthenticator, enterMailedCode, forgetProof } from '../accounts/steps.ts';
import { chooseFromLibrary } from '../progress/steps.ts';

test('profile, preferences, passkeys, devices and the address can all be changed', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client');
  const { userId } = client;
  const tablet = apiOf(server, {
    userId,
    token: await startSession(server.services, userId, 'Old tablet'),
  });
  const page = await open(client, '/settings');
  await button(page, 'Add a picture').click();
  await chooseFromLibrary(page, await plainImage().toBuffer());
  await expect(button(page, 'Change picture')).toBeVisible();
  for (const option of ['Endurance', 'Advanced', 'Sunday', 'Dark']) await choose(page, option);

  await addAuthenticator(page);
  await forgetProof(server, client);
  await button(page, /^Signing in/).click();
  await button(page, 'E-mail me a code').click();
  await enterMailedCode(page, server, client.email);
  await button(page, 'Create a passkey').click();
  expect((await server.mailbox.take(client.email)).subject).toMatch(/^A passkey was added/);
  await forgetProof(server, client);
  await page.reload();
  await button(page, 'Use a passkey').click();
  await button(page, /^Options for the passkey .*Chrome on /).click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Laptop');
  await button(page, 'Save').click();
  for (const [menu, action] of [
    ['Options for the passkey Laptop', 'Remove'],
    ['Options for the device Old tablet', 'Sign out'],
  ]) {
    await button(page, menu).click();
    await button(page, action).click();
    await button(page, action).click();
    await expect(button(page, menu)).toBeHidden();
  }
  expect(await tablet.call(getSession, {})).toEqual({ account: null });

  const email = newEmail();
  await button(page, /^Change e-mail/).click();
  await field(page, 'New e-mail').fill(email);
  await button(page, 'E-mail me a code').click();
  await enterMailedCode(page, server, email);
  await expect(text(page, email)).toBeVisible();

  await page.goto('/');
  await untilSynced(page);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(page.getByRole('tab').first()).toHaveAccessibleName(/^Sunday/);
  await expect(button(page, 'Account and settings').locator('img')).toHaveCount(1);
  expect(await profileOf(server.services.db, userId)).toMatchObject({
    goal: 'endurance',
    level: 'advanced',
  });
});

test('Safari on an iPhone is shown the way to the Home Screen, and the invite goes along', async ({
  open,
  server,
}) => {
  const { code } = await (await newPerson(server, 'coach')).api.call(createInvite, {});
  const safari = await open(null, 'about:blank');
  await safari.addInitScript(() => {
    navigator.standalone = false;
    delete window.Notification;
  });
  await safari.goto(`/join/${code}`);
  await button(safari, 'Show me').click();
  await expect(text(safari, 'Choose Add to Home Screen, then Add.')).toBeVisible();

  const manifest = await safari.request.get(
    await safari.locator('link[rel=manifest]').getAttribute('href'),
  );
  const installed = await open(null, (await manifest.json()).start_url);
  await expect(field(installed, 'Invite code (optional)')).toHaveValue(code);
});
