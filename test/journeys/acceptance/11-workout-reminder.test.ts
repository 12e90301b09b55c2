import { instantAt } from '@coached/domain/time/zone';
import { sendReminders } from '@coached/server/reminders/send';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { middayZone } from '../../harness/people.ts';
import { heading, text, untilInstalled } from '../../harness/steps.ts';
import { standInForPush } from '../reminders/steps.ts';
import { enrolledClient } from '../workouts/steps.ts';

test.afterEach(({ server }) => server.clock.set(new Date().toISOString()));

test('11. Workout reminder: a workout at 18:00 is pushed at 17:30, and a tap opens it', async ({
  open,
  server,
}) => {
  // Start: a workout is planned for 18:00, and notifications are allowed.
  const client = await enrolledClient({ server });
  const page = await open(client, 'about:blank', { ...INSTALLED, permissions: ['notifications'] });
  const endpoint = await standInForPush(page);
  await Promise.all([page.waitForResponse('**/push-address'), page.goto('/settings/reminders')]);
  await expect(text(page, 'Notifications are on.')).toBeVisible();

  // Action: wait until 17:30.
  server.clock.set(instantAt(middayZone(), client.today(), '17:30'));
  await sendReminders.run({}, server.services);

  // Expected: a reminder is pushed.
  const pushes = () => server.pushSender.pushes.filter(({ to }) => to === endpoint);
  const reminder = { title: 'Squat and bench', body: 'Starts at 18:00' };
  await expect
    .poll(pushes)
    .toEqual([{ to: endpoint, ...reminder, data: { kind: 'workout', id: expect.any(String) } }]);

  await untilInstalled(page);
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(
    (data) =>
      self.dispatchEvent(Object.assign(new PushEvent('push', { data }), { waitUntil() {} })),
    JSON.stringify(pushes()[0]),
  );
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body }) => ({ title, body })),
    );
  await expect.poll(shown).toEqual([reminder]);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real tap may move the focus, so that last step fails here.
    const waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(
      Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil }),
    );
  });
  await expect(page).toHaveURL(/\/planned\//);
  await expect(heading(page, 'Squat and bench').first()).toBeVisible();
});
