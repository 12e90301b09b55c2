import {
  deleteAccountWithCode,
  deleteAccountWithPasskey,
} from '@coached/domain/accounts/deletion-routes';
import { type Call, handle } from '../../http/handler.ts';
import { logSecurityEvent } from '../../http/logging.ts';
import { clearSessionCookie } from '../authenticate.ts';
import { requireOwnCode, requireOwnPasskey } from '../proof.ts';
import { eraseAccount } from './erase.ts';

async function erase(call: Call): Promise<object> {
  await eraseAccount(call.services, call.actor.userId);
  logSecurityEvent(call.request, 'account-deleted');
  clearSessionCookie(call);
  return {};
}

export const deletionHandlers = [
  handle(deleteAccountWithCode, ({ code }, call) =>
    requireOwnCode(call, code).then(() => erase(call)),
  ),
  handle(deleteAccountWithPasskey, (answer, call) =>
    requireOwnPasskey(call, answer).then(() => erase(call)),
  ),
];
