import { attachmentOf, type ChatMessage } from '@coached/domain/chat/message';
import type { Notification } from '@coached/domain/notifications/notification';
import type { NotificationSettings } from '@coached/domain/notifications/settings';
import { excerpt } from '@coached/domain/strings/excerpt';
import { threadScope } from '@coached/domain/sync/scope';
import { addMs, HOUR_MS, type Instant, msBetween } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import { emailOf, profileOf } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import {
  notificationSettingsOf,
  pushSessionsOf,
  pushToUser,
  whenAwake,
} from '../notifications/people.ts';
import type { Services } from '../services.ts';
import { otherPerson } from './threads.ts';

/** Someone who is looking at a thread has marked a new message read well within this. */
const LOOKING_MS = 3000;
const MAIL_AFTER_MS = HOUR_MS;

interface Sending {
  threadId: string;
  senderId: string;
}

/** A sender's messages since the last of theirs that was read. */
interface Waiting extends Sending {
  recipientId: string;
  senderName: string;
  settings: NotificationSettings;
  since: Instant;
  newest: Pick<ChatMessage, 'text' | 'imageKey' | 'videoKey'>;
}

async function waitingFrom(db: Database, sending: Sending): Promise<Waiting | undefined> {
  const { threadId, senderId } = sending;
  const sent = sql`messages where scope = ${threadScope(threadId)} and sender_id = ${senderId}`;
  const {
    rows: [newest],
  } = await sql<Waiting['newest'] & { since: Instant }>`
    select text, image_key, video_key, min(sent_at) over () as since from ${sent}
      and sent_at > coalesce((select max(sent_at) from ${sent} and read_at is not null), '-infinity')
    order by sent_at desc limit 1`.execute(db);
  const recipientId = newest && (await otherPerson(db, threadId, senderId));
  if (!recipientId) return undefined;
  const { displayName: senderName } = await profileOf(db, senderId);
  const settings = await notificationSettingsOf(db, recipientId);
  return { ...sending, recipientId, senderName, settings, since: newest.since, newest };
}

async function mailOnce(
  { db, clock, mailer, settings, t }: Services,
  waiting: Waiting,
): Promise<void> {
  const { threadId, recipientId: userId, senderName: name } = waiting;
  const mailed = await db
    .selectFrom('unreadMails')
    .select('sentAt')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (mailed && mailed.sentAt > waiting.since) return;
  await mailer.send({
    to: await emailOf(db, userId),
    subject: t('chat.mail.subject', { name }),
    text: t('chat.mail.text', { name, url: `${settings.publicUrl}/messages/${threadId}` }),
  });
  const sentAt = clock();
  await db
    .insertInto('unreadMails')
    .values({ threadId, userId, sentAt })
    .onConflict((conflict) => conflict.columns(['threadId', 'userId']).doUpdateSet({ sentAt }))
    .execute();
}

function pushOf(
  { threadId, senderName, settings, newest }: Waiting,
  t: Services['t'],
): Notification {
  const preview = settings.showsText && excerpt(newest.text, 120);
  return {
    title: senderName,
    body: preview || t(`chat.push.${attachmentOf(newest)?.kind ?? 'text'}`),
    data: { kind: 'message', id: threadId },
  };
}

/** Pushes what is still unread, or for someone with no push device, mails of it after an hour. */
export const tellOfUnread: Job<Sending> = {
  name: 'tell-of-unread',
  maxAttempts: 8,
  async run(sending, services) {
    const { db, clock, t } = services;
    const waiting = await waitingFrom(db, sending);
    if (!waiting) return;
    const { recipientId, settings, since } = waiting;
    const now = clock();
    const hasDevice = (await pushSessionsOf(db, recipientId)).length > 0;
    const dueAt = hasDevice ? await whenAwake(db, recipientId, now) : addMs(since, MAIL_AFTER_MS);
    if (dueAt > now) await lookForUnread(db, sending, msBetween(now, dueAt));
    else if (hasDevice) await pushToUser(db, recipientId, pushOf(waiting, t), now);
    else if (settings.mailsUnread) await mailOnce(services, waiting);
  },
};

/** A burst of messages is looked at once, after its last. */
export function lookForUnread(db: Database, sending: Sending, delayMs = LOOKING_MS): Promise<void> {
  return enqueue(db, tellOfUnread, sending, {
    delayMs,
    key: `${sending.threadId} ${sending.senderId}`,
  });
}
