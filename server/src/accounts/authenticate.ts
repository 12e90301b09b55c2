import { accountDeleted } from '@coached/domain/accounts/deletion-routes';
import type { Account, Transport } from '@coached/domain/accounts/routes';
import { Refusal, signedOut } from '@coached/domain/contract/problem';
import { ACCOUNT_HEADER } from '@coached/domain/contract/route';
import { SECOND_MS } from '@coached/domain/time/instant';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import type { PublicCall } from '../http/handler.ts';
import { logSecurityEvent } from '../http/logging.ts';
import type { Services } from '../services.ts';
import { wasDeleted } from './deletion/deleted.ts';
import { deviceName } from './device-name.ts';
import {
  endSession,
  findSession,
  renewSession,
  type Session,
  SESSION_MS,
  startSession,
} from './sessions.ts';
import { emailOf } from './users.ts';

export const SESSION_COOKIE = 'coached-session';

function isSecure({ settings }: Services): boolean {
  return settings.publicUrl.startsWith('https:');
}

/** With the prefix, a browser lets no neighbouring subdomain set it. */
function cookieName(services: Services): string {
  return isSecure(services) ? `__Host-${SESSION_COOKIE}` : SESSION_COOKIE;
}

function cookieOptions(services: Services): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'lax', secure: isSecure(services) };
}

function setSessionCookie({ reply, services }: PublicCall, token: string): void {
  const maxAge = SESSION_MS / SECOND_MS;
  void reply.setCookie(cookieName(services), token, { ...cookieOptions(services), maxAge });
}

export function clearSessionCookie({ reply, services }: PublicCall): void {
  void reply.clearCookie(cookieName(services), cookieOptions(services));
}

export async function sessionOf(
  request: FastifyRequest,
  services: Services,
): Promise<Session | undefined> {
  const { authorization } = request.headers;
  const token = authorization?.replace(/^Bearer /i, '') ?? request.cookies[cookieName(services)];
  return token ? findSession(services, token) : undefined;
}

/** No other site can set the account header, so it also guards the cookie against forged requests. */
export async function requireSession(call: PublicCall): Promise<Session> {
  const { request, services } = call;
  const session = await sessionOf(request, services);
  const claimed = String(request.headers[ACCOUNT_HEADER]);
  if (session?.userId !== claimed)
    throw new Refusal((await wasDeleted(services.db, claimed)) ? accountDeleted : signedOut);
  const cookie = !request.headers.authorization && request.cookies[cookieName(services)];
  if ((await renewSession(services, session)) && cookie) setSessionCookie(call, cookie);
  return session;
}

export async function signIn(
  call: PublicCall,
  userId: string,
  transport: Transport,
): Promise<Account> {
  const token = await startSession(call.services, userId, deviceName(call));
  const email = await emailOf(call.services.db, userId);
  logSecurityEvent(call.request, 'signed-in', { userId });
  if (transport === 'token') return { userId, email, token };
  // The new cookie takes the old one's place, after which nobody could sign that out.
  const replaced = await sessionOf(call.request, call.services);
  if (replaced) await endSession(call.services, replaced);
  setSessionCookie(call, token);
  return { userId, email };
}
