import { addDays, daysFrom } from '@coached/domain/time/day';
import { instantAt } from '@coached/domain/time/zone';
import { readRows } from '@coached/server/sync/read';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  goToTab,
  group,
  heading,
  text,
  untilSynced,
} from '../../harness/steps.ts';
import { habitBox, wakeAt } from './steps.ts';

test('a coach gives a habit, and the client ticks, changes, archives and deletes it', async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const desk = await open(coach, `/clients/${client.userId}/habits`);
  await button(desk, 'Add habit').click();
  await field(desk, 'Name').fill('Daily walk');
  await choose(desk, 'Steps');
  await field(desk, 'Steps in a day').fill('8,000');
  await button(desk, 'Save').click();

  const page = await open(client);
  await habitBox(page, 'Daily walk').click();
  await expect(button(desk, /^Daily walk Every day · From the coach 1-day streak/)).toBeVisible();

  await button(page, 'All habits').click();
  await button(page, /^Daily walk/).click();
  await expect(text(page, 'It ticks itself when a device reports 8,000 steps.')).toBeVisible();
  async function pick(action: string) {
    await button(page, 'Options for Daily walk').click();
    await button(page, action).click();
  }
  await pick('Edit');
  await page.getByRole('checkbox', { name: 'Sunday', exact: true }).click();
  await button(page, 'Save').click();
  await pick('Archive');
  await expect(button(desk, 'Daily walk Archived')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Mon, Tue, Wed, Thu, Fri, Sat · From the coach')).toBeVisible();
  await pick('Delete');
  await button(page, 'Delete').click();
  for (const each of [page, desk]) await expect(text(each, 'No habits yet')).toBeVisible();
});

test('ticking yesterday offline mends the streak, and its badge is celebrated once', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client');
  const from = addDays(client.today(), -7);
  await saveHabit(server, client, sampleHabit(from), daysFrom(from, 6));
  const page = await open(client, '/', INSTALLED);
  await expect(button(page, 'Current streak: 0 days')).toBeVisible();
  await goOffline(page);

  await button(page, 'Review').click();
  await habitBox(page.getByRole('dialog'), 'Stretch').click();
  await expect(heading(page, 'Badge earned')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Done').click();
  await page.reload();
  await habitBox(page, 'Stretch').click();
  await expect(button(page, 'Current streak: 8 days')).toBeVisible();
  await goToTab(page, 'Progress', 'Badges');
  await expect(group(page, '7-day streak')).toContainText('Earned');
  await expect(text(page, '8 of 30')).toBeVisible();

  await goOnline(page);
  await untilSynced(page);
  expect(await readRows(server.services.db, client.scope, 'badges')).toMatchObject([
    { id: 'streak:7' },
  ]);
});

test('Today rolls over at midnight, and back again on flying west', async ({ open, server }) => {
  const timezone = 'America/New_York';
  const client = await newPerson(server, 'client', { timezone });
  const today = client.today();
  const from = addDays(today, -10);
  await saveHabit(server, client, sampleHabit(from), daysFrom(from, 10));
  const page = await open(client, 'about:blank', { timezoneId: undefined });
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Emulation.setTimezoneOverride', { timezoneId: timezone });
  await page.clock.install({ time: instantAt(timezone, today, '23:30') });
  await page.goto('/');
  await expect(button(page, 'Current streak: 10 days')).toBeVisible();
  await untilSynced(page);

  await page.clock.fastForward('31:00');
  await expect(text(page, '1 habit was not ticked yesterday.')).toBeVisible();

  await cdp.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await wakeAt(page, instantAt(timezone, addDays(today, 1), '00:30'));
  await expect(button(page, 'Current streak: 10 days')).toBeVisible();
  await habitBox(page, 'Stretch').click();
  await expect(button(page, 'Current streak: 11 days')).toBeVisible();
});
