import { emailTaken } from '@coached/domain/accounts/security-routes';
import { Refusal } from '@coached/domain/contract/problem';
import { enqueue, type Job } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { spendCode } from './codes.ts';
import { emailOf, findUserId } from './users.ts';

export const mailEmailChanged: Job<{ from: string; to: string }> = {
  name: 'mail-email-changed',
  maxAttempts: 10,
  run: ({ from, to }, { mailer, t }) =>
    mailer.send({
      to: from,
      subject: t('accounts.changeEmail.mailSubject'),
      text: t('accounts.changeEmail.mailText', { email: to }),
    }),
};

export async function moveToEmail(
  services: Services,
  userId: string,
  email: string,
  code: string,
): Promise<void> {
  await spendCode(services, email, code);
  await services.db.transaction().execute(async (db) => {
    // Only the mailbox's owner gets far enough to learn this.
    if (await findUserId(db, email)) throw new Refusal(emailTaken);
    await enqueue(db, mailEmailChanged, { from: await emailOf(db, userId), to: email });
    await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
  });
}
