import { signOut as endSession } from '@coached/domain/accounts/routes';
import { readRows } from '@coached/server/sync/read';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import {
  button,
  field,
  goOffline,
  goToTab,
  text,
  untilInstalled,
  untilSynced,
} from '../../harness/steps.ts';
import { enterMailedCode, signOut } from '../accounts/steps.ts';
import { enrolledClient, logSet, quickWorkout, setRow } from '../workouts/steps.ts';

test('a log that the server refuses is marked failed with the reason, and Retry sends it', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }));
  const json = { status: 403, code: 'no-access', message: { key: 'problems.noAccess' } };
  await page
    .context()
    .route(
      '**/workout-logs',
      (route) => route.fulfill({ status: 403, contentType: 'application/problem+json', json }),
      { times: 1 },
    );
  await quickWorkout(page);
  await expect(text(page, 'Failed')).toBeVisible();

  await page.goto('/');
  await signOut(page);
  await expect(page.getByRole('dialog')).toContainText('1 item exists only on this device');

  await page.goto('/');
  await button(page, 'Sync: Needs attention').click();
  await expect(text(page, /You don't have access\./)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Up to date')).toBeVisible();
});

test('a lapsed sign-in interrupts no workout, and the log syncs after signing in again', async ({
  open,
  server,
}) => {
  const client = await enrolledClient({ server });
  const page = await open(client);
  await untilSynced(page);
  await client.api.call(endSession, {});
  await quickWorkout(page);
  await button(page, 'Done').click();

  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(client.email);
  await button(page, 'E-mail me a code').click();
  await enterMailedCode(page, server, client.email);
  await button(page, 'Not now').click();
  await untilSynced(page);
  expect(await readRows(server.services.db, client.scope, 'workoutLogs')).toHaveLength(1);
});

test('two tabs with no network show each other every tick, and neither overwrites the other', async ({
  open,
  server,
}) => {
  const first = await open(await enrolledClient({ server }), '/', INSTALLED);
  await untilSynced(first);
  await goOffline(first);
  await button(first, 'Start workout').click();
  await expect(setRow(first, 1)).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/workout');

  await logSet(second, 1);
  await expect(setRow(first, 1).getByRole('checkbox')).toBeChecked();
  await logSet(first, 2);
  await expect(second.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('the app can be installed, asks to keep its storage, and opens unvisited screens offline', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/', INSTALLED);
  await untilSynced(page);
  const cdp = await page.context().newCDPSession(page);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  // Tests run in private windows, from which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await cdp.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Coached' },
  });

  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      Boolean((document.documentElement.dataset.persist = 'asked'));
  });
  await goOffline(page);
  await page.reload();
  await goToTab(page, 'Train', 'Programs');
  await expect(text(page, 'Any level')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-persist', 'asked');
});

test('a new version waits until the workout is over, and then for a tap', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/', INSTALLED);
  await untilInstalled(page);
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?newer'));
  await expect(button(page, 'Update')).toBeVisible();

  await button(page, 'Start workout').click();
  await button(page, 'Minimise workout').click();
  await expect(button(page, 'Return')).toBeVisible();
  await expect(button(page, 'Update')).toBeHidden();

  await button(page, 'Return').click();
  await button(page, 'Discard workout').click();
  await button(page, 'Discard').click();
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
});
