import { addDays, daysFrom, startOfWeek } from '@coached/domain/time/day';
import { expect, test } from '../../harness/browser.ts';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { newPerson } from '../../harness/people.ts';
import { button, untilSynced } from '../../harness/steps.ts';
import { habitBox, wakeAt } from '../habits/steps.ts';

test('5. Streak across a day off: a weekday streak of 4 survives the weekend, and is 5 once Monday is ticked', async ({
  open,
  server,
}) => {
  // Start: a Monday to Friday habit has a streak of 4.
  const client = await newPerson(server, 'client', { timezone: 'UTC' });
  const tuesday = addDays(startOfWeek(client.today(), 1), -6);
  await saveHabit(
    server,
    client,
    sampleHabit(tuesday, { weekdays: [1, 2, 3, 4, 5] }),
    daysFrom(tuesday, 4),
  );
  const page = await open(client, '/', { timezoneId: 'UTC' });
  await untilSynced(page);

  // Action: skip Saturday, and tick it on Monday.
  await wakeAt(page, `${addDays(tuesday, 4)}T12:00Z`);
  await expect(page.getByText('No habits are due on this day.')).toBeVisible();
  await expect(button(page, 'Current streak: 4 days')).toBeVisible();

  await wakeAt(page, `${addDays(tuesday, 6)}T12:00Z`);
  await habitBox(page, 'Stretch').click();

  // Expected: the streak is 5.
  await expect(button(page, 'Current streak: 5 days')).toBeVisible();
  await untilSynced(page);
  await page.reload();
  await expect(habitBox(page, 'Stretch 5-day streak')).toBeChecked();
});
