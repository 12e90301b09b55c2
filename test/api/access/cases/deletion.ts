import { randomUUID } from 'node:crypto';
import {
  deleteAccountWithCode,
  deleteAccountWithPasskey,
} from '@coached/domain/accounts/deletion-routes';
import { type AccessCase, SIGNED_IN } from '../case.ts';

export const cases: AccessCase[] = [
  {
    route: deleteAccountWithCode,
    allowed: SIGNED_IN,
    input: () => ({ code: '123456' }),
    refusedAs: 'wrong-code',
  },
  {
    route: deleteAccountWithPasskey,
    allowed: SIGNED_IN,
    input: () => ({ challengeId: randomUUID(), response: { id: 'key' } }),
    refusedAs: 'passkey-rejected',
  },
];
