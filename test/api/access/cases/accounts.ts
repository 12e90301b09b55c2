import { randomUUID } from 'node:crypto';
import * as routes from '@coached/domain/accounts/routes';
import { editRow } from '@coached/domain/sync/change';
import { newEmail } from '../../../harness/people.ts';
import { type AccessCase, EVERYONE, SIGNED_IN, writeCase } from '../case.ts';

const unknownPasskey = { challengeId: randomUUID(), response: { id: 'unknown' } };

export const cases: AccessCase[] = [
  { route: routes.requestCode, allowed: EVERYONE, input: () => ({ email: newEmail() }) },
  {
    route: routes.signInWithCode,
    allowed: EVERYONE,
    input: () => ({ email: newEmail(), code: '123456', transport: 'token' }),
    refusedAs: 'wrong-code',
  },
  { route: routes.beginPasskeySignIn, allowed: EVERYONE, input: () => ({}) },
  {
    route: routes.signInWithPasskey,
    allowed: EVERYONE,
    input: () => ({ ...unknownPasskey, transport: 'token' }),
    refusedAs: 'passkey-rejected',
  },
  { route: routes.getSession, allowed: EVERYONE, input: () => ({}) },
  { route: routes.signOut, allowed: SIGNED_IN, input: () => ({}) },
  { route: routes.beginPasskey, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.addPasskey,
    allowed: SIGNED_IN,
    input: () => unknownPasskey,
    refusedAs: 'passkey-rejected',
  },
  { route: routes.addRole, allowed: SIGNED_IN, input: () => ({ role: 'coach' }) },
  writeCase('edit profiles', ['owner'], ({ owner }) => [
    owner.scope,
    editRow('profiles', owner.userId, { units: 'imperial' }),
  ]),
];
