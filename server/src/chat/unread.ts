import { attachmentOf, type ChatMessage } from '@coached/domain/chat/message';
import type { Notification } from '@coached/domain/notifications/notification';
import {
  type NotificationSettings,
  USUAL_NOTIFICATIONS,
} from '@coached/domain/notifications/settings';
import { excerpt } from '@coached/domain/strings/excerpt';
import { clientScope, threadScope } from '@coached/domain/sync/scope';
import { addMs, HOUR_MS, type Instant, msBetween } from '@coached/domain/time/instant';
import { emailOf } from '../accounts/users.ts';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import { pushToUser, whenAwake } from '../notifications/people.ts';
import type { Services } from '../services.ts';
import { tableOf } from '../sync/tables.ts';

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
  hasDevice: boolean;
  settings: NotificationSettings;
  since: Instant;
  newest: Pick<ChatMessage, 'text' | 'imageKey' | 'videoKey'>;
}

async function waitingFrom(db: Database, sending: Sending): Promise<Waiting | undefined> {
  const { threadId, senderId } = sending;
  const sent = 'messages where scope = $1 and sender_id = $2';
  const [found] = await query<Omit<Waiting, keyof Sending>>(
    db,
    `select newest.*, recipient_id,
      (select display_name from profiles where scope = $3) as sender_name,
      exists(select from push_addresses where user_id = recipient_id) as has_device,
      coalesce((
        select ${tableOf('notificationSettings').json} from notification_settings
        where scope = 'account:' || recipient_id
      ), $5) as settings
    from (
      select json_build_object('text', text, 'imageKey', image_key, 'videoKey', video_key) as newest,
        min(sent_at) over () as since
      from ${sent}
        and sent_at > coalesce((select max(sent_at) from ${sent} and read_at is not null), '-infinity')
      order by sent_at desc limit 1
    ) newest, (
      select case when coach_id = $2 then client_id else coach_id end as recipient_id
      from coach_links where id = $4
    ) link`,
    [threadScope(threadId), senderId, clientScope(senderId), threadId, USUAL_NOTIFICATIONS],
  );
  return found && { ...sending, ...found };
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
    const { recipientId, settings, since, hasDevice } = waiting;
    const now = clock();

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
