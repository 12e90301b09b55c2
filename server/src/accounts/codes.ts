import { createHmac, randomInt } from 'node:crypto';
import { noAccount, wrongCode } from '@coached/domain/accounts/routes';
import { CODE_DIGITS, CODE_MINUTES, normalizeCode } from '@coached/domain/accounts/sign-in-code';
import { Refusal } from '@coached/domain/contract/problem';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import type { Tables } from '../database/schema.ts';
import type { Limit } from '../http/limiter.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { signUpProblem } from './admission.ts';
import { createUser, findUserId, type NewUser } from './users.ts';

const MAILS_PER_ADDRESS: Limit = { name: 'code-mails', tries: 5, perSeconds: 15 * 60 };
const MAILS_PER_NETWORK: Limit = { name: 'code-mails-ip', tries: 300, perSeconds: 3600 };
const GUESSES: Limit[] = [
  { name: 'code-guesses', tries: 5, perSeconds: 15 * 60 },
  { name: 'code-guesses-day', tries: 20, perSeconds: 24 * 3600 },
];

/** Keyed, since a million possible codes are quickly tried against a plain hash. */
function hashOf({ settings }: Services, email: string, code: string): Buffer {
  return createHmac('sha256', settings.secret).update(`${email} ${code}`).digest();
}

/** The code is made here, so that it never rests in the queue. */
export const mailCode: Job<{ email: string }> = {
  name: 'mail-code',
  // About ten minutes, after which nobody is waiting for it.
  maxAttempts: 7,
  async run({ email }, services) {
    const { db, clock, mailer, t } = services;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const stored = {
      codeHash: hashOf(services, email, code),
      expiresAt: addMs(clock(), CODE_MINUTES * MINUTE_MS),
    };
    await db
      .insertInto('signInCodes')
      .values({ email, ...stored })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(stored))
      .execute();
    await mailer.send({
      to: email,
      subject: t('accounts.mail.subject', { code }),
      text: t('accounts.mail.text', { code, minutes: CODE_MINUTES }),
    });
  },
};

export async function sendCode(
  { db, limiter }: Services,
  email: string,
  ip: string,
): Promise<void> {
  await limiter.spend(MAILS_PER_NETWORK, ip);
  await limiter.spend(MAILS_PER_ADDRESS, email);
  await enqueue(db, mailCode, { email });
}

export interface Redeeming {
  email: string;
  code: string;
  signUp?: Omit<NewUser, 'email'>;
}

/** Proves that the caller reads this mailbox, and gives the code's row, which is now gone. */
export async function spendCode(
  services: Services,
  email: string,
  code: string,
): Promise<Tables['signInCodes']> {
  const { db, clock, limiter } = services;
  for (const limit of GUESSES) await limiter.spend(limit, email);
  const match = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashOf(services, email, normalizeCode(code)))
    .where('expiresAt', '>', clock())
    .returningAll()
    .executeTakeFirst();
  if (!match) throw new Refusal(wrongCode);
  for (const limit of [...GUESSES, MAILS_PER_ADDRESS]) await limiter.forgive(limit, email);
  return match;
}

/** Uses a code up, and gives the id of the address's account. */
export async function redeemCode(
  services: Services,
  { email, code, signUp }: Redeeming,
): Promise<string> {
  const { db } = services;
  const match = await spendCode(services, email, code);
  const userId = await findUserId(db, email);
  if (userId) return userId;
  const problem = signUp && (await signUpProblem(services, email, signUp.role));
  if (signUp && !problem) return createUser(services, { email, ...signUp });
  // Only the mailbox's owner learns this, and they keep the code to sign up with.
  await db
    .insertInto('signInCodes')
    .values(match)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  throw new Refusal(problem ?? noAccount);
}
