import {
  deleteAccountWithCode,
  deleteAccountWithPasskey,
} from '@coached/domain/accounts/deletion-routes';
import { passkeyRejected } from '@coached/domain/accounts/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { type Call, handle } from '../../http/handler.ts';
import { clearSessionCookie } from '../authenticate.ts';
import { spendCode } from '../codes.ts';
import { finishAuthentication } from '../passkeys.ts';
import { emailOf } from '../users.ts';
import { eraseAccount } from './erase.ts';

async function erase(call: Call): Promise<object> {
  await eraseAccount(call.services, call.actor.userId);
  clearSessionCookie(call);
  return {};
}

export const deletionHandlers = [
  handle(deleteAccountWithCode, async ({ code }, call) => {
    const { services, actor } = call;
    await spendCode(services, await emailOf(services.db, actor.userId), code);
    return erase(call);
  }),

  handle(deleteAccountWithPasskey, async (answer, call) => {
    if ((await finishAuthentication(call.services, answer)) !== call.actor.userId)
      throw new Refusal(passkeyRejected);
    return erase(call);
  }),
];
