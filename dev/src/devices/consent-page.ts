import { daysOfSpan, lastDays } from '@coached/domain/devices/span';
import { dayIn } from '@coached/domain/time/day';
import { escape } from 'es-toolkit';
import { htmlPage } from '../page.ts';
import { type Authority, type Form, STAND_IN_CLIENT } from './authority.ts';
import { inventDay } from './days.ts';
import type { StandInParts } from './stand-in.ts';

const HISTORY_DAYS = 14;

interface ConsentPage {
  name: string;
  path: string;
  /** The scopes to offer, or nothing if the provider would turn the request down. */
  scopesIn(query: Form): string[] | undefined;
}

interface Answer {
  account: string;
  scope?: string | string[];
  history?: string;
  deny?: string;
}

function form(name: string, scopes: string[]): string {
  const boxes = scopes.map(
    (scope) =>
      `<p><label><input type="checkbox" name="scope" value="${escape(scope)}" checked> ${escape(scope.replace(/.*\//, ''))}</label></p>`,
  );
  return htmlPage(
    `${name} (stand-in)`,
    `<section><h2>Coached would like to read your data</h2><form method="post">
      <p><label>Account <input name="account" value="Me" required></label></p>
      ${boxes.join('')}
      <p><label><input type="checkbox" name="history" checked> Invent two weeks of history</label></p>
      <button>Allow</button> <button name="deny" value="yes">Deny</button>
    </form></section>`,
  );
}

export function mountConsentPage(
  { http, clock, timezone }: StandInParts,
  authority: Authority,
  page: ConsentPage,
): void {
  http.route<{ Querystring: Form; Body: Answer | undefined }>({
    method: ['GET', 'POST'],
    url: page.path,
    handler({ query, body }, reply) {
      const scopes = page.scopesIn(query);
      const back = URL.parse(query.redirect_uri ?? '');
      if (
        !scopes ||
        !back ||
        query.client_id !== STAND_IN_CLIENT.id ||
        query.response_type !== 'code'
      )
        return reply.status(400).send({ error: 'invalid_request' });
      if (!body) return reply.type('text/html; charset=utf-8').send(form(page.name, scopes));

      const wearer = authority.named(body.account);
      const history = body.history
        ? daysOfSpan(lastDays(HISTORY_DAYS, dayIn(timezone, clock())))
        : [];
      for (const date of history) wearer.days.set(date, wearer.days.get(date) ?? inventDay(date));

      if (body.deny) back.searchParams.set('error', 'access_denied');
      else
        back.searchParams.set('code', authority.newCode(wearer, [body.scope ?? []].flat(), query));
      back.searchParams.set('state', query.state ?? '');
      return reply.redirect(back.href);
    },
  });
}

/** Fills in a consent page with no browser, and gives the address that it leads to. */
export async function agreeAt(
  url: string,
  account: string,
  isTicked = (_scope: string) => true,
): Promise<URL> {
  const offered = (await (await fetch(url)).text()).matchAll(/name="scope" value="([^"]+)"/g);
  const body = new URLSearchParams({ account });
  for (const [, scope = ''] of offered) if (isTicked(scope)) body.append('scope', scope);
  const { headers } = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return new URL(headers.get('location') ?? '');
}
