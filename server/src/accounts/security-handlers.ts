import * as routes from '@coached/domain/accounts/security-routes';
import { normalizeEmail } from '@coached/domain/accounts/sign-in-code';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { type Call, handle } from '../http/handler.ts';
import { moveToEmail } from './change-email.ts';
import { endSession } from './sessions.ts';

type Table = 'passkeys' | 'sessions';

async function requireOwn({ services, actor }: Call, table: Table, id: string): Promise<void> {
  await services.db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => new Refusal(noAccess));
}

async function rename(
  call: Call,
  table: Table,
  { id, name }: { id: string; name: string },
): Promise<object> {
  await requireOwn(call, table, id);
  await call.services.db.updateTable(table).set({ name }).where('id', '=', id).execute();
  return {};
}

export const securityHandlers = [
  handle(routes.listWaysIn, async (_, { services: { db }, session }) => {
    const listOf = (table: Table): Promise<routes.WayIn[]> =>
      db
        .selectFrom(table)
        .select(['id', 'name', 'createdAt'])
        .where('userId', '=', session.userId)
        .orderBy('createdAt', 'desc')
        .execute();
    return {
      passkeys: await listOf('passkeys'),
      sessions: (await listOf('sessions')).map((each) => ({
        ...each,
        isCurrent: each.id === session.id,
      })),
    };
  }),

  handle(routes.renamePasskey, (input, call) => rename(call, 'passkeys', input)),
  handle(routes.renameSession, (input, call) => rename(call, 'sessions', input)),

  handle(routes.removePasskey, async ({ id }, call) => {
    await requireOwn(call, 'passkeys', id);
    await call.services.db.deleteFrom('passkeys').where('id', '=', id).execute();
    return {};
  }),

  handle(routes.removeSession, async ({ id }, call) => {
    await requireOwn(call, 'sessions', id);
    await endSession(call.services, { id, userId: call.actor.userId });
    return {};
  }),

  handle(routes.changeEmail, async (input, { services, actor }) => {
    const email = normalizeEmail(input.email);
    await moveToEmail(services, actor.userId, email, input.code);
    return { email };
  }),
];
