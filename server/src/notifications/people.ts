import type { Notification } from '@coached/domain/notifications/notification';
import {
  afterQuietHours,
  type NotificationSettings,
  USUAL_NOTIFICATIONS,
} from '@coached/domain/notifications/settings';
import { accountScope } from '@coached/domain/sync/scope';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import { profileOf } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import { readRows } from '../sync/read.ts';
import { queuePushes } from './deliver.ts';

async function notificationSettingsOf(db: Database, userId: string): Promise<NotificationSettings> {
  const [stored] = await readRows(db, accountScope(userId), 'notificationSettings');
  return stored ?? USUAL_NOTIFICATIONS;
}

/** Now, or in the user's quiet hours, their end. */
export async function whenAwake(db: Database, userId: string, now: Instant): Promise<Instant> {
  const { timezone } = await profileOf(db, userId);
  return afterQuietHours(await notificationSettingsOf(db, userId), timezone, now);
}

function pushSessionsOf(db: Database, userId: string): Promise<{ sessionId: string }[]> {
  return db.selectFrom('pushAddresses').select('sessionId').where('userId', '=', userId).execute();
}

/** Queues a push to each of a user's devices. */
export async function pushToUser(
  db: Database,
  userId: string,
  notification: Notification,
  now: Instant,
): Promise<void> {
  const sessions = await pushSessionsOf(db, userId);
  await queuePushes(
    db,
    sessions.map(({ sessionId }) => ({ sessionId, notification, expiresAt: addMs(now, DAY_MS) })),
  );
}
