import {
  choice,
  email,
  type Infer,
  nothing,
  opaque,
  record,
  text,
  timezone,
  uuid,
} from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { definePublicRoute, defineRoute } from '../contract/route.ts';
import { clientScope } from '../sync/scope.ts';
import { ROLES } from './profile.ts';
import { signInCode } from './sign-in-code.ts';

export const wrongCode = defineProblem(422, 'wrong-code', 'accounts.code.wrong');
export const signUpClosed = defineProblem(403, 'sign-up-closed', 'accounts.signUpClosed');
export const coachingClosed = defineProblem(403, 'coaching-closed', 'accounts.coachingClosed');
export const suspended = defineProblem(403, 'suspended', 'accounts.suspended');
export const noAccount = defineProblem(422, 'no-account', 'accounts.noAccount');
export const passkeyRejected = defineProblem(422, 'passkey-rejected', 'accounts.passkey.rejected');

/** A browser keeps its session in a cookie that scripts cannot read; a phone is given the token. */
const transport = choice(['cookie', 'token']);

const account = record({ userId: uuid, email, token: text(100).optional() });

export type Transport = Infer<typeof transport>;
export type Account = Infer<typeof account>;

const challenge = record({ challengeId: uuid, options: opaque() });
const credential = opaque<{ id: string }>();
export const passkeyAnswer = record({ challengeId: uuid, response: credential });

export const requestCode = definePublicRoute({
  summary: 'Mail a sign-in code. The reply is the same whether or not the address has an account',
  method: 'POST',
  path: '/api/sign-in-codes',
  input: record({ email }),
  output: nothing,
});

export const signInWithCode = definePublicRoute({
  summary: 'Sign in with a mailed code, creating the account if `signUp` is given',
  method: 'POST',
  path: '/api/sessions/code',
  input: record({
    email,
    code: signInCode,
    transport,
    signUp: record({ role: choice(ROLES), timezone }).optional(),
  }),
  output: account,
});

export const beginPasskeySignIn = definePublicRoute({
  summary: 'Get WebAuthn options for signing in',
  method: 'POST',
  path: '/api/sessions/passkey/options',
  input: nothing,
  output: challenge,
});

export const signInWithPasskey = definePublicRoute({
  summary: 'Sign in with a WebAuthn assertion',
  method: 'POST',
  path: '/api/sessions/passkey',
  input: record({ challengeId: uuid, response: credential, transport }),
  output: account,
});

export const getSession = definePublicRoute({
  summary: 'Tell whose session this is, if any',
  method: 'GET',
  path: '/api/session',
  input: nothing,
  output: record({ account: account.nullable() }),
});

export const signOut = defineRoute({
  summary: 'End this session',
  method: 'DELETE',
  path: '/api/session',
  input: nothing,
  output: nothing,
  access: { role: 'any' },
});

export const beginPasskey = defineRoute({
  summary: 'Get WebAuthn options for a new passkey',
  method: 'POST',
  path: '/api/passkeys/options',
  input: nothing,
  output: challenge,
  access: { role: 'any' },
});

export const addPasskey = defineRoute({
  summary: 'Register a passkey',
  method: 'POST',
  path: '/api/passkeys',
  input: passkeyAnswer,
  output: nothing,
  access: { role: 'any' },
});

export const addRole = defineRoute({
  summary: 'Add the second role to this account',
  method: 'POST',
  path: '/api/roles',
  input: record({ role: choice(ROLES) }),
  output: nothing,
  access: { role: 'any', claims: (_, userId) => [{ scope: clientScope(userId), as: ['owner'] }] },
});
