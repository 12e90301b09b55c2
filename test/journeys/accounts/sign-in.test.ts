import { createInvite } from '@coached/domain/coaching/routes';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { readRows } from '@coached/server/sync/read';
import { expect, test } from '../../harness/browser.ts';
import { chatting, say } from '../../harness/chat.ts';
import { DESKTOP } from '../../harness/chromium.ts';
import { newEmail, newPerson } from '../../harness/people.ts';
import { button, choose, field, heading, text, untilSynced } from '../../harness/steps.ts';
import { standInForPush } from '../reminders/steps.ts';
import {
  addAuthenticator,
  enterMailedCode,
  onboard,
  signOut,
  signUp,
  verifyNewAddress,
} from './steps.ts';

test('a refused passkey prompt stays on the sign-in screen, and an accepted one signs in', async ({
  open,
  server,
}) => {
  const page = await open(null);
  const { authenticator } = await signUp(page, server, { role: 'coach' });
  await untilSynced(page);
  await signOut(page);

  await authenticator.accept(false);
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, /No passkey was used/)).toBeVisible();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);

  await authenticator.accept(true);
  await button(page, 'Sign in with a passkey').click();
  await expect(heading(page, 'Clients')).toBeVisible();
});

test('with the server out of reach it says so, and Retry goes on to recover the account', async ({
  open,
  server,
}) => {
  const { email } = await newPerson(server, 'client');
  const page = await open(null, '/train/history');
  await addAuthenticator(page);
  await field(page, 'E-mail').fill(` ${email} `);
  await page.context().setOffline(true);
  await button(page, 'E-mail me a code').click();
  await expect(text(page, "Can't sign in right now")).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await enterMailedCode(page, server, email);
  await button(page, 'Create a passkey').click();
  await expect(text(page, 'No workouts yet')).toBeVisible();
});

test('a wrong invite code never blocks signing up', async ({ open, server }) => {
  const page = await open(null);
  await verifyNewAddress(page, server, { role: 'client', inviteCode: 'nonsense!' });
  await expect(text(page, /the invite code didn't work/)).toBeVisible();
  await button(page, 'Not now').click();
  await expect(heading(page, 'About you')).toBeVisible();
});

test('an invite link leads through signing up to the coach', async ({ open, server }) => {
  const coach = await newPerson(server, 'coach');
  const page = await open(null, `/join/${(await coach.api.call(createInvite, {})).code}`);
  const email = newEmail();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Continue').click();
  await enterMailedCode(page, server, email);
  await button(page, 'Not now').click();
  await onboard(page, { role: 'client' });
  await untilSynced(page);
  expect((await coach.api.call(getDashboard, {})).clients).toMatchObject([
    { displayName: 'Robin Client' },
  ]);
});

test('onboarding says what is wrong, and stores the weight as the first measurement', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client', { onboarded: false });
  const page = await open(client, 'about:blank');
  await standInForPush(page);
  await page.goto('/');
  await field(page, 'Your name').fill('Robin');
  await choose(page, 'Imperial (lb, in)');
  await field(page, 'Starting weight (lb)').fill('2000');
  await button(page, 'Get started').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose one.',
    'Choose one.',
    'Enter 44.1 to 881.8 lb.',
  ]);

  await choose(page, 'Muscle');
  await choose(page, 'Advanced');
  await field(page, 'Starting weight (lb)').fill('200');
  await button(page, 'Allow notifications').click();
  await expect(text(page, 'Notifications are on.')).toBeVisible();
  await button(page, 'Get started').click();
  await untilSynced(page);
  expect(await readRows(server.services.db, client.scope, 'measurements')).toMatchObject([
    { date: client.today(), weightKg: expect.closeTo(90.718) },
  ]);
});

test('a client can add the coach role, and switch between the two', async ({ open, server }) => {
  const { coach, client, scope, threadId } = await chatting(server);
  await say(coach, scope, 'How did it go?');
  const page = await open(client, '/clients');
  await expect(text(page, "You don't have access.")).toBeVisible();
  await button(page, 'Go home').click();
  await button(page, 'Account and settings').click();
  await button(page, 'Coach others too').click();
  await button(page, 'Continue').click();
  await expect(text(page, 'No clients yet')).toBeVisible();

  await button(page, 'Account and settings').click();
  await button(page, 'Switch to my own training 1 unread').click();
  await expect(heading(page, 'Today')).toBeVisible();

  await button(page, 'Account and settings').click();
  await button(page, 'Switch to coaching').click();
  await page.setViewportSize(DESKTOP);
  await expect(button(page, 'Meal plans')).toBeVisible();
  await page.goto(`/open/message/${threadId}`);
  await expect(button(page, 'Train'), "a link brings its role's tabs").toBeVisible();
});
