import * as routes from '@coached/domain/accounts/routes';
import { normalizeEmail } from '@coached/domain/accounts/sign-in-code';
import { Refusal } from '@coached/domain/contract/problem';
import { handle, handlePublic } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { logSecurityEvent } from '../http/logging.ts';
import { writeAs } from '../sync/writer.ts';
import { coachProblem } from './admission.ts';
import { clearSessionCookie, sessionOf, signIn } from './authenticate.ts';
import { redeemCode, sendCode } from './codes.ts';
import { deviceName } from './device-name.ts';
import { reportPasskey } from './passkey-notice.ts';
import {
  beginAuthentication,
  beginRegistration,
  finishAuthentication,
  finishRegistration,
} from './passkeys.ts';
import { requireProof } from './proof.ts';
import { grantRole } from './roles.ts';
import { endSession } from './sessions.ts';
import { emailOf } from './users.ts';

const CHALLENGES_PER_NETWORK: Limit = { name: 'passkey-challenges', tries: 300, perSeconds: 600 };

export const handlers = [
  handlePublic(routes.requestCode, async ({ email }, { services, request }) => {
    await sendCode(services, normalizeEmail(email), request.ip);
    return {};
  }),

  handlePublic(routes.signInWithCode, async ({ email, code, signUp, transport }, call) => {
    const userId = await redeemCode(call.services, { email: normalizeEmail(email), code, signUp });
    return signIn(call, userId, transport);
  }),

  handlePublic(routes.beginPasskeySignIn, async (_, { services, request }) => {
    await services.limiter.spend(CHALLENGES_PER_NETWORK, request.ip);
    return beginAuthentication(services);
  }),

  handlePublic(routes.signInWithPasskey, async ({ transport, ...answer }, call) =>
    signIn(call, await finishAuthentication(call.services, answer), transport),
  ),

  handlePublic(routes.getSession, async (_, { services, request }) => {
    const { userId } = (await sessionOf(request, services)) ?? {};
    return { account: userId ? { userId, email: await emailOf(services.db, userId) } : null };
  }),

  handle(routes.signOut, async (_, call) => {
    await endSession(call.services, call.session);
    logSecurityEvent(call.request, 'signed-out');
    clearSessionCookie(call);
    return {};
  }),

  handle(routes.beginPasskey, async (_, call) => {
    const { services, request, actor } = call;
    await requireProof(call);
    await services.limiter.spend(CHALLENGES_PER_NETWORK, request.ip);
    return beginRegistration(services, actor.userId);
  }),

  handle(routes.addPasskey, async (answer, call) => {
    await finishRegistration(call.services, call.actor.userId, {
      ...answer,
      name: deviceName(call),
    });
    await reportPasskey(call, 'added');
    return {};
  }),

  handle(routes.addRole, async ({ role }, { services, actor }) => {
    const problem = coachProblem(services.settings, await emailOf(services.db, actor.userId), role);
    if (problem) throw new Refusal(problem);
    await writeAs(services, actor, (writer) => grantRole(writer, actor.userId, role));
    return {};
  }),
];
