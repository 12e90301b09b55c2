import { hash, randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { Day } from '@coached/domain/time/day';
import { addMs, type Clock, type Instant, SECOND_MS } from '@coached/domain/time/instant';
import type { FastifyRequest } from 'fastify';
import type { LivedDay } from './days.ts';

export const STAND_IN_CLIENT = { id: 'coached-development', secret: 'known-to-everyone' };

export type Form = Record<string, string | undefined>;

/** Somebody's account at a provider. */
export interface Wearer {
  id: string;
  name: string;
  days: Map<Day, LivedDay>;
  /** Null while Coached has no access. */
  scopes: string[] | null;
  subscriptions: Set<string>;
  refreshes: number;
  trouble?: 'outage' | 'rateLimit';
}

export interface Issued {
  wearer: Wearer;
  access_token: string;
  refresh_token?: string;
  expires_in: number;
}

export interface OAuthRules {
  accessSeconds: number;
  codeSeconds: number;
  /** Each refresh token works once. */
  rotates: boolean;
}

/** The OAuth side of a provider. */
export interface Authority {
  wearers: Map<string, Wearer>;
  named(name: string): Wearer;
  newCode(wearer: Wearer, scopes: string[], query: Form): string;
  /** Answers a request for tokens, or names OAuth's error. */
  grant(form: Form): Issued | 'invalid_client' | 'invalid_grant';
  bearerOf(request: FastifyRequest): Wearer | undefined;
  holderOf(token: string | undefined): Wearer | undefined;
  expire(wearer: Wearer): void;
  revoke(wearer: Wearer): void;
}

export function createAuthority(rules: OAuthRules, clock: Clock): Authority {
  const wearers = new Map<string, Wearer>();
  const codes = new Map<
    unknown,
    { wearer: Wearer; scopes: string[]; query: Form; until: Instant }
  >();
  const accessTokens = new Map<unknown, { wearer: Wearer; until: Instant }>();
  const refreshTokens = new Map<unknown, { wearer: Wearer }>();
  const inSeconds = (seconds: number): Instant => addMs(clock(), seconds * SECOND_MS);

  function issue(wearer: Wearer, withRefreshToken: boolean): Issued {
    const [access, refresh] = [randomUUID(), withRefreshToken ? randomUUID() : undefined];
    accessTokens.set(access, { wearer, until: inSeconds(rules.accessSeconds) });
    if (refresh) refreshTokens.set(refresh, { wearer });
    return {
      wearer,
      access_token: access,
      refresh_token: refresh,
      expires_in: rules.accessSeconds,
    };
  }

  function redeem(form: Form): Issued | undefined {
    const code = codes.get(form.code);
    codes.delete(form.code);
    if (!code || code.until < clock() || code.query.redirect_uri !== form.redirect_uri)
      return undefined;
    const challenge = form.code_verifier && hash('sha256', form.code_verifier, 'base64url');
    if (code.query.code_challenge !== challenge) return undefined;
    code.wearer.scopes = code.scopes;
    return issue(code.wearer, true);
  }

  function renew({ refresh_token: token }: Form): Issued | undefined {
    const wearer = refreshTokens.get(token)?.wearer;
    if (!wearer) return undefined;
    if (rules.rotates) refreshTokens.delete(token);
    wearer.refreshes += 1;
    return issue(wearer, rules.rotates);
  }

  function drop(tokens: Map<unknown, { wearer: Wearer }>, wearer: Wearer): void {
    for (const [token, held] of tokens) if (held.wearer === wearer) tokens.delete(token);
  }

  return {
    wearers,
    named(name) {
      const id = String(crc32(name));
      const wearer = wearers.get(id) ?? {
        id,
        name,
        days: new Map(),
        scopes: null,
        subscriptions: new Set(),
        refreshes: 0,
      };
      wearers.set(id, wearer);
      return wearer;
    },
    newCode(wearer, scopes, query) {
      const code = randomUUID();
      codes.set(code, { wearer, scopes, query, until: inSeconds(rules.codeSeconds) });
      return code;
    },
    grant(form) {
      if (form.client_id !== STAND_IN_CLIENT.id || form.client_secret !== STAND_IN_CLIENT.secret)
        return 'invalid_client';
      return (
        (form.grant_type === 'authorization_code' ? redeem(form) : renew(form)) ?? 'invalid_grant'
      );
    },
    bearerOf({ headers }) {
      const held = accessTokens.get(headers.authorization?.replace('Bearer ', ''));
      return held && held.until > clock() ? held.wearer : undefined;
    },
    holderOf: (token) => (accessTokens.get(token) ?? refreshTokens.get(token))?.wearer,
    expire: (wearer) => drop(accessTokens, wearer),
    revoke(wearer) {
      drop(accessTokens, wearer);
      drop(refreshTokens, wearer);
      wearer.scopes = null;
      wearer.subscriptions.clear();
    },
  };
}
