import { instantAt } from '@coached/domain/time/zone';
import { expect, test } from '../../harness/browser.ts';
import { middayZone } from '../../harness/people.ts';
import { button, choose, text } from '../../harness/steps.ts';
import { wakeAt } from '../habits/steps.ts';
import { enrolledClient } from '../workouts/steps.ts';

test('with notifications denied, a banner reminds at the chosen time, once', async ({
  open,
  server,
}) => {
  const client = await enrolledClient({ server });
  const due = instantAt(middayZone(), client.today(), '17:00');
  const page = await open(client, '/settings/reminders', { permissions: [] });
  await expect(text(page, /^Notifications are off/)).toBeVisible();
  await choose(page, '60 min');
  await button(page, 'Back').click();

  await wakeAt(page, due);
  const banner = text(page, 'Squat and bench · Starts at 18:00');
  await expect(banner).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(/\/planned\//);
  await button(page, 'Back').click();
  await expect(button(page, 'Add habit')).toBeVisible();
  await expect(banner).toBeHidden();
});
