import * as routes from '@coached/domain/accounts/security-routes';
import { normalizeEmail } from '@coached/domain/accounts/sign-in-code';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { type Call, handle } from '../http/handler.ts';
import { logSecurityEvent } from '../http/logging.ts';
import { moveToEmail } from './change-email.ts';
import { reportPasskey } from './passkey-notice.ts';
import { isProved, noteProof, requireOwnCode, requireOwnPasskey, requireProof } from './proof.ts';
import { endSession } from './sessions.ts';

/** A screen asks for a proof rather than have one run out halfway through a change. */
const TIME_TO_CHANGE_MS = 15 * MINUTE_MS;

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
  handle(routes.listWaysIn, async (_, call) => {
    const {
      services: { db },
      session,
    } = call;
    const listOf = (table: Table): Promise<routes.WayIn[]> =>
      db
        .selectFrom(table)
        .select(['id', 'name', 'createdAt'])
        .where('userId', '=', session.userId)
        .orderBy('createdAt', 'desc')
        .execute();
    return {
      isProved: await isProved(call, TIME_TO_CHANGE_MS),
      passkeys: await listOf('passkeys'),
      sessions: (await listOf('sessions')).map((each) => ({
        ...each,
        isCurrent: each.id === session.id,
      })),
    };
  }),

  handle(routes.proveWithCode, ({ code }, call) =>
    requireOwnCode(call, code).then(() => noteProof(call)),
  ),
  handle(routes.proveWithPasskey, (answer, call) =>
    requireOwnPasskey(call, answer).then(() => noteProof(call)),
  ),
  handle(routes.renamePasskey, (input, call) => rename(call, 'passkeys', input)),
  handle(routes.renameSession, (input, call) => rename(call, 'sessions', input)),

  handle(routes.removePasskey, async ({ id }, call) => {
    await requireOwn(call, 'passkeys', id);
    await requireProof(call);
    await call.services.db.deleteFrom('passkeys').where('id', '=', id).execute();
    await reportPasskey(call, 'removed');
    return {};
  }),

  handle(routes.removeSession, async ({ id }, call) => {
    await requireOwn(call, 'sessions', id);
    await requireProof(call);
    await endSession(call.services, { id, userId: call.actor.userId });
    logSecurityEvent(call.request, 'device-signed-out');
    return {};
  }),

  handle(routes.changeEmail, async (input, call) => {
    await requireProof(call);
    const email = normalizeEmail(input.email);
    await moveToEmail(call.services, call.actor.userId, email, input.code);
    logSecurityEvent(call.request, 'email-changed');
    return { email };
  }),
];
