import { randomUUID } from 'node:crypto';
import * as routes from '@coached/domain/transfer/routes';
import { type AccessCase, type Cast, SIGNED_IN } from '../case.ts';

async function ownersImport({ server, owner: { userId } }: Cast, state: string) {
  const id = randomUUID();
  await server.services.db
    .insertInto('imports')
    .values({ id, userId, state, name: 'a.csv', bytes: 1, createdAt: server.clock(), undoing: {} })
    .execute();
  return { id };
}

export const cases: AccessCase[] = [
  { route: routes.beginImport, allowed: SIGNED_IN, input: () => ({ name: 'a.csv', bytes: 10 }) },
  { route: routes.listImports, allowed: SIGNED_IN, input: () => ({}) },
  { route: routes.getImport, allowed: ['owner'], input: (cast) => ownersImport(cast, 'ready') },
  {
    route: routes.answerImport,
    allowed: ['owner'],
    input: async (cast) => ({ ...(await ownersImport(cast, 'done')), answers: {} }),
    refusedAs: 'import-moved-on',
  },
  {
    route: routes.confirmImport,
    allowed: ['owner'],
    input: async (cast) => ({ ...(await ownersImport(cast, 'done')), matches: [] }),
    refusedAs: 'import-moved-on',
  },
  { route: routes.undoImport, allowed: ['owner'], input: (cast) => ownersImport(cast, 'done') },
  { route: routes.beginExport, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.beginLogExport,
    allowed: ['owner', 'coach'],
    input: ({ owner }) => ({ clientId: owner.userId }),
  },
];
