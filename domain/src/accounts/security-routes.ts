import {
  email,
  flag,
  type Infer,
  instant,
  list,
  nothing,
  record,
  requiredText,
  stringWhere,
  text,
  uuid,
} from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { passkeyAnswer } from './routes.ts';
import { signInCode } from './sign-in-code.ts';

export const proofNeeded = defineProblem(403, 'proof-needed', 'accounts.proof.needed');
export const emailTaken = defineProblem(409, 'email-taken', 'accounts.changeEmail.taken');

const name = requiredText(60);

export const nameForm = record({ name });

const passkeyId = stringWhere((id) => /^[\w-]{1,1400}$/.test(id));

/** A passkey or a signed-in device. Its name is empty if the device could not be told. */
const wayIn = { id: text(1400), name: text(60), createdAt: instant };
const passkey = record(wayIn);

export type WayIn = Infer<typeof passkey>;

export const listWaysIn = defineRoute({
  summary: "List the account's passkeys and signed-in devices",
  method: 'GET',
  path: '/api/ways-in',
  input: nothing,
  output: record({
    /** Whether they can be changed without giving a code or a passkey first. */
    isProved: flag,
    passkeys: list(passkey, Infinity),
    sessions: list(record({ ...wayIn, isCurrent: flag }), Infinity),
  }),
  access: { role: 'any' },
});

export const proveWithCode = defineRoute({
  summary:
    'Allow changes to the ways in for a while, with a code that was just mailed to the account',
  method: 'POST',
  path: '/api/session/proof/code',
  input: record({ code: signInCode }),
  output: nothing,
  access: { role: 'any' },
});

export const proveWithPasskey = defineRoute({
  summary: 'Allow changes to the ways in for a while, with a WebAuthn assertion as for signing in',
  method: 'POST',
  path: '/api/session/proof/passkey',
  input: passkeyAnswer,
  output: nothing,
  access: { role: 'any' },
});

export const renamePasskey = defineRoute({
  summary: 'Name a passkey',
  method: 'PATCH',
  path: '/api/passkeys/:id',
  input: record({ id: passkeyId, name }),
  output: nothing,
  access: { role: 'any' },
});

export const removePasskey = defineRoute({
  summary: 'Remove a passkey',
  method: 'DELETE',
  path: '/api/passkeys/:id',
  input: record({ id: passkeyId }),
  output: nothing,
  access: { role: 'any' },
});

export const renameSession = defineRoute({
  summary: 'Name a signed-in device',
  method: 'PATCH',
  path: '/api/sessions/:id',
  input: record({ id: uuid, name }),
  output: nothing,
  access: { role: 'any' },
});

export const removeSession = defineRoute({
  summary: 'Sign a device out',
  method: 'DELETE',
  path: '/api/sessions/:id',
  input: record({ id: uuid }),
  output: nothing,
  access: { role: 'any' },
});

export const changeEmail = defineRoute({
  summary: "Change the account's address, with a code mailed to the new one",
  method: 'PUT',
  path: '/api/email',
  input: record({ email, code: signInCode }),
  output: record({ email }),
  access: { role: 'any' },
});
