import { createHmac, randomUUID } from 'node:crypto';
import { type Instant, secondsBetween } from '@coached/domain/time/instant';
import { createAuthority, type Form, STAND_IN_CLIENT, type Wearer } from '../authority.ts';
import { mountConsentPage } from '../consent-page.ts';
import { momentOf, pageOf } from '../days.ts';
import type { Call, ProviderStandIn, StandInParts } from '../stand-in.ts';
import { WITHINGS_LISTINGS } from './withings-rows.ts';

const REPEAT_SECONDS = 10;

type Envelope = { status: number; error?: string; body?: object };

function invalid(what: string): Envelope {
  return { status: 503, error: `Invalid Params: ${what}` };
}

function isSigned({ action, client_id: id, signature }: Form, value: string | undefined): boolean {
  return (
    signature ===
    createHmac('sha256', STAND_IN_CLIENT.secret).update(`${action},${id},${value}`).digest('hex')
  );
}

function troubleOf({ trouble }: Wearer): Envelope | undefined {
  return trouble && { status: trouble === 'outage' ? 522 : 601 };
}

/** Every answer is HTTP 200, with its real status inside. */
export function mountWithings(parts: StandInParts): ProviderStandIn {
  const { http, clock, timezone } = parts;
  const authority = createAuthority(
    { accessSeconds: 10_800, codeSeconds: 30, rotates: true },
    clock,
  );
  const nonces = new Set<unknown>();
  const lastAsked = new Map<string, Instant>();
  let callbackUrl = '';

  async function subscribe(
    wearer: Wearer,
    { callbackurl = '', appli = '' }: Form,
  ): Promise<Envelope> {
    if (callbackurl !== parts.webhook.url || !(await fetch(callbackurl, { method: 'HEAD' })).ok)
      return invalid('callbackurl');
    callbackUrl = callbackurl;
    wearer.subscriptions.add(appli);
    return { status: 0, body: {} };
  }

  function list(wearer: Wearer, path: string, form: Form): Envelope {
    const { action = '', startdateymd: from, enddateymd: through = '' } = form;
    const listing = WITHINGS_LISTINGS[action];
    if (listing?.path !== path) return invalid('action');
    if (!wearer.scopes?.includes(listing.scope)) return { status: 214 };

    const call = JSON.stringify([wearer.id, form]);
    const last = lastAsked.get(call);
    if (last && secondsBetween(last, clock()) < REPEAT_SECONDS)
      return { status: 601, error: 'Same arguments in less than 10 seconds' };
    lastAsked.set(call, clock());

    const rows = [...wearer.days.values()]
      .filter(({ date }) => !from || (date >= from && date <= through))
      .flatMap((day) => listing.rowsOf(day, timezone, form));
    const { items, next } = pageOf(rows, form.offset);
    const more = action === 'getmeas' ? Number(next !== undefined) : next !== undefined;
    return { status: 0, body: { [listing.key]: items, more, offset: next ?? rows.length } };
  }

  mountConsentPage(parts, authority, {
    name: 'Withings',
    path: '/oauth2_user/authorize2',
    scopesIn: ({ scope }) => scope?.split(','),
  });

  http.post<Call>('/v2/signature', ({ body }): Envelope => {
    if (body.action !== 'getnonce' || !isSigned(body, body.timestamp)) return invalid('signature');
    const nonce = randomUUID();
    nonces.add(nonce);
    return { status: 0, body: { nonce } };
  });

  http.post<Call>('/v2/oauth2', ({ body }): Envelope => {
    if (body.action === 'revoke') {
      const wearer = authority.wearers.get(body.userid ?? '');
      if (!wearer || !nonces.delete(body.nonce) || !isSigned(body, body.nonce))
        return invalid('signature');
      if (!wearer.trouble) authority.revoke(wearer);
      return troubleOf(wearer) ?? { status: 0, body: {} };
    }
    if (body.action !== 'requesttoken') return invalid('action');
    const issued = authority.grant(body);
    if (issued === 'invalid_client') return invalid('invalid client id/secret');
    if (issued === 'invalid_grant')
      return invalid(body.code ? 'invalid code' : 'invalid refresh_token');
    const { wearer, ...tokens } = issued;
    return {
      status: 0,
      body: {
        ...tokens,
        userid: Number(wearer.id),
        scope: wearer.scopes?.join(),
        token_type: 'Bearer',
      },
    };
  });

  for (const path of ['/measure', '/v2/measure', '/v2/sleep', '/notify']) {
    http.post<Call>(path, async (request): Promise<Envelope> => {
      const wearer = authority.bearerOf(request);
      if (!wearer) return { status: 401, error: 'invalid_token' };
      return (
        troubleOf(wearer) ??
        (path === '/notify' ? subscribe(wearer, request.body) : list(wearer, path, request.body))
      );
    });
  }

  return {
    ...authority,
    async notify({ id: userid, subscriptions }, date) {
      const { unix } = momentOf(timezone, date, '07:10');
      const when: Record<string, string> = subscriptions.has('1')
        ? { appli: '1', startdate: String(unix), enddate: String(unix + 1) }
        : { appli: '16', date };
      if (subscriptions.size > 0)
        await fetch(callbackUrl, {
          method: 'POST',
          body: new URLSearchParams({ userid, ...when }),
        });
    },
  };
}
