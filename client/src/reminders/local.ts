import type { LocalNotification } from '@coached/domain/notifications/notification';
import { notificationOf, type Reminder, STALE_MS } from '@coached/domain/reminders/coming';
import { type HeldReminder, holdReminders } from '@coached/domain/reminders/routes';
import type { Say } from '@coached/domain/strings/message';
import { addMs } from '@coached/domain/time/instant';
import type { Client } from '../client.ts';
import { defineDraft } from '../store/drafts.ts';

/** iOS silently drops any past 64, and the rest timer needs one. */
const MAX_HELD = 60;
const ID_PREFIX = 'reminder ';

const lastHeld = defineDraft<HeldReminder[]>('held-reminders');

/** A phone's own notifications, which fire with the app closed. */
export interface Alarms {
  scheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** Other notifications, such as the rest timer's, are left alone. */
export async function cancelReminders(
  alarms: Alarms,
  keeping: readonly Reminder[] = [],
): Promise<void> {
  const kept = new Set(keeping.map(({ key }) => ID_PREFIX + key));
  for (const id of await alarms.scheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !kept.has(id)) await alarms.cancel(id);
  }
}

/**
 * Makes the nearest of these the phone's scheduled reminders, and tells the server, which pushes
 * the rest. Offline, it does the first and rejects.
 */
export async function holdLocally(
  client: Client,
  alarms: Alarms,
  reminders: readonly Reminder[],
  say: Say,
): Promise<void> {
  const now = client.now();
  const coming = reminders.filter(({ dueAt }) => dueAt > now).slice(0, MAX_HELD);
  // One that has just fired may be news to the server, which would still push it.
  const fired = (client.draft(lastHeld) ?? []).filter(
    ({ dueAt }) => dueAt <= now && dueAt > addMs(now, -STALE_MS),
  );
  await cancelReminders(alarms, [...coming, ...reminders.filter(({ dueAt }) => dueAt <= now)]);
  for (const reminder of coming) {
    await alarms.schedule({
      id: ID_PREFIX + reminder.key,
      at: reminder.dueAt,
      ...notificationOf(reminder, say),
    });
  }
  const held = [...fired, ...coming].map(({ key, dueAt }) => ({ key, dueAt }));
  await client.command((command) => command.setDraft(lastHeld, held));
  await client.api.call(holdReminders, { held });
}
