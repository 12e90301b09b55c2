import { passkeyRejected } from '@coached/domain/accounts/routes';
import { proofNeeded } from '@coached/domain/accounts/security-routes';
import { Refusal } from '@coached/domain/contract/problem';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import type { Call } from '../http/handler.ts';
import { logSecurityEvent } from '../http/logging.ts';
import { spendCode } from './codes.ts';
import { finishAuthentication, type PasskeyAnswer } from './passkeys.ts';
import { emailOf } from './users.ts';

/** Proof that whoever holds a session is still its owner, before a change that could lock them out. */
const PROOF_MS = 30 * MINUTE_MS;

export async function requireOwnCode({ services, actor }: Call, code: string): Promise<void> {
  await spendCode(services, await emailOf(services.db, actor.userId), code);
}

export async function requireOwnPasskey(
  { services, actor }: Call,
  answer: PasskeyAnswer,
): Promise<void> {
  if ((await finishAuthentication(services, answer)) !== actor.userId)
    throw new Refusal(passkeyRejected);
}

export async function noteProof(call: Call): Promise<object> {
  const { db, clock } = call.services;
  await db
    .updateTable('sessions')
    .set({ provedAt: clock() })
    .where('id', '=', call.session.id)
    .execute();
  logSecurityEvent(call.request, 'proved');
  return {};
}

/** Whether the session's last proof, of which signing in is one, will hold for this much longer. */
export async function isProved(
  { services: { db, clock }, session }: Call,
  forMs = 0,
): Promise<boolean> {
  const proved = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.id)
    .where('provedAt', '>', addMs(clock(), forMs - PROOF_MS))
    .executeTakeFirst();
  return proved !== undefined;
}

export async function requireProof(call: Call): Promise<void> {
  if (!(await isProved(call))) throw new Refusal(proofNeeded);
}
