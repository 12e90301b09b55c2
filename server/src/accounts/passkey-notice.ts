import type { Call } from '../http/handler.ts';
import { logSecurityEvent } from '../http/logging.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import { emailOf } from './users.ts';

type PasskeyChange = 'added' | 'removed';

export const mailPasskeyNotice: Job<{ to: string; change: PasskeyChange }> = {
  name: 'mail-passkey-notice',
  maxAttempts: 10,
  run: ({ to, change }, { mailer, t }) =>
    mailer.send({
      to,
      subject: t(`accounts.passkey.notice.${change}`),
      text: t('accounts.passkey.notice.text', { what: t(`accounts.passkey.notice.${change}`) }),
    }),
};

export async function reportPasskey(
  { services: { db }, request, actor }: Call,
  change: PasskeyChange,
): Promise<void> {
  logSecurityEvent(request, `passkey-${change}`);
  await enqueue(db, mailPasskeyNotice, { to: await emailOf(db, actor.userId), change });
}
