import { randomUUID } from 'node:crypto';
import * as routes from '@coached/domain/accounts/security-routes';
import { beginDownload } from '@coached/domain/media/routes';
import { editRow } from '@coached/domain/sync/change';
import { findSession, startSession } from '@coached/server/accounts/sessions';
import { plainImage, upload } from '../../../harness/media.ts';
import { newEmail } from '../../../harness/people.ts';
import { type AccessCase, type Cast, SIGNED_IN } from '../case.ts';

async function ownersPasskey({ server, owner: { userId } }: Cast) {
  const id = randomUUID();
  await server.services.db
    .insertInto('passkeys')
    .values({
      id,
      userId,
      name: '',
      publicKey: Buffer.alloc(1),
      counter: 0,
      createdAt: server.clock(),
    })
    .execute();
  return { id };
}

async function ownersSession({ server: { services }, owner }: Cast) {
  return { id: (await findSession(services, await startSession(services, owner.userId)))?.id };
}

export const cases: AccessCase[] = [
  { route: routes.listWaysIn, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.proveWithCode,
    allowed: SIGNED_IN,
    input: () => ({ code: '123456' }),
    refusedAs: 'wrong-code',
  },
  {
    route: routes.proveWithPasskey,
    allowed: SIGNED_IN,
    input: () => ({ challengeId: randomUUID(), response: { id: 'key' } }),
    refusedAs: 'passkey-rejected',
  },
  {
    route: routes.renamePasskey,
    allowed: ['owner'],
    input: async (cast) => ({ ...(await ownersPasskey(cast)), name: 'Key' }),
  },
  { route: routes.removePasskey, allowed: ['owner'], input: ownersPasskey },
  {
    route: routes.renameSession,
    allowed: ['owner'],
    input: async (cast) => ({ ...(await ownersSession(cast)), name: 'Phone' }),
  },
  { route: routes.removeSession, allowed: ['owner'], input: ownersSession },
  {
    route: routes.changeEmail,
    allowed: SIGNED_IN,
    input: () => ({ email: newEmail(), code: '123456' }),
    refusedAs: 'wrong-code',
  },
  {
    route: beginDownload,
    allowed: ['owner', 'coach'],
    async input({ server, coach }) {
      const key = await upload(server, coach, await plainImage(40, 40).toBuffer());
      await coach.write(coach.scope, editRow('profiles', coach.userId, { pictureKey: key }));
      return { key };
    },
  },
];
