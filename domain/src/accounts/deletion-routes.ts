import { nothing, record } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { passkeyAnswer } from './routes.ts';
import { signInCode } from './sign-in-code.ts';

export const accountDeleted = defineProblem(401, 'account-deleted', 'accounts.deletion.done');

export const deleteAccountWithCode = defineRoute({
  summary: 'Erase the account, with a code that was just mailed to it',
  method: 'POST',
  path: '/api/account/deletion/code',
  input: record({ code: signInCode }),
  output: nothing,
  access: { role: 'any' },
});

export const deleteAccountWithPasskey = defineRoute({
  summary: 'Erase the account, with a WebAuthn assertion as for signing in',
  method: 'POST',
  path: '/api/account/deletion/passkey',
  input: passkeyAnswer,
  output: nothing,
  access: { role: 'any' },
});
