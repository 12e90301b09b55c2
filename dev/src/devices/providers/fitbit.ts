import { addDays, daysBetween, toDay } from '@coached/domain/time/day';
import { orderBy } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createAuthority, type Form, type Wearer } from '../authority.ts';
import { mountConsentPage } from '../consent-page.ts';
import { pageOf } from '../days.ts';
import {
  type Call,
  postJson,
  type ProviderStandIn,
  type StandInParts,
  tokenEndpoint,
  TROUBLE_STATUS,
} from '../stand-in.ts';
import { civilDate, googlePoints, googleRollUps } from './google-points.ts';
import { createGoogleSigner } from './google-signer.ts';

/** A Google account of this name has no health profile. */
export const UNLINKED_ACCOUNT = 'No profile';

const MAX_ROLL_UP_DAYS = 90;

/** Each type's scope, and the one field by which its single records can be filtered by day. */
const TYPES: Record<string, { scope: string; field?: string }> = {
  steps: { scope: 'activity_and_fitness' },
  'nutrition-log': { scope: 'nutrition' },
  exercise: { scope: 'activity_and_fitness', field: 'exercise.interval.civil_start_time' },
  sleep: { scope: 'sleep', field: 'sleep.interval.civil_end_time' },
  weight: { scope: 'health_metrics_and_measurements', field: 'weight.sample_time.civil_time' },
  'body-fat': {
    scope: 'health_metrics_and_measurements',
    field: 'body_fat.sample_time.civil_time',
  },
};

const STATUSES: Record<number, string> = {
  400: 'FAILED_PRECONDITION',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

type Civil = { date: { year: number; month: number; day: number } };
type Request = FastifyRequest<{
  Querystring: Form;
  Params: { type?: string };
  Body: { range: { start: Civil; end: Civil }; pageSize?: number };
}>;
type Answer = { error?: { code: number } } & Record<string, unknown>;

function failure(code: number, reason?: string): Answer {
  const details = reason && [
    {
      '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
      reason,
      domain: 'health.googleapis.com',
    },
  ];
  const error = { code, message: 'The request failed.', status: STATUSES[code], details };
  return { error };
}

function rollUp(wearer: Wearer, { params: { type = '' }, body }: Request): Answer {
  const [start, end] = [toDay(body.range.start.date), toDay(body.range.end.date)];
  if (Math.max(daysBetween(start, end), body.pageSize ?? 0) > MAX_ROLL_UP_DAYS)
    return failure(400, 'INVALID_ROLLUP_QUERY_DURATION');
  const points = [...wearer.days.values()].flatMap((day) => {
    const total = day.date >= start && day.date < end && googleRollUps(day)[type];
    return total
      ? {
          civilStartTime: civilDate(day.date),
          civilEndTime: civilDate(addDays(day.date, 1)),
          ...total,
        }
      : [];
  });
  return points.length > 0 ? { rollupDataPoints: points } : {};
}

/** The Google Health API. */
export function mountFitbit(parts: StandInParts): ProviderStandIn {
  const { http, clock, timezone, webhook } = parts;
  const authority = createAuthority(
    { accessSeconds: 3599, codeSeconds: 600, rotates: false },
    clock,
  );
  const signer = createGoogleSigner();

  function reconciled(wearer: Wearer, { params: { type = '' }, query }: Request): Answer {
    const [, field, from = '', until = ''] =
      /^(\S+) >= "(.+)" AND \1 < "(.+)"$/.exec(query.filter ?? '') ?? [];
    if (!field || field !== TYPES[type]?.field) return failure(400, 'INVALID_DATA_POINT_FILTER');
    const points = orderBy([...wearer.days.values()], ['date'], ['desc'])
      .filter(({ date }) => date >= from && date < until)
      .flatMap((day) => googlePoints(day, timezone)[type] ?? [])
      .map(({ id, ...point }) => ({
        dataPointName: `users/${wearer.id}/dataTypes/${type}/dataPoints/${id}`,
        ...point,
      }));
    const { items, next } = pageOf(points, query.pageToken);
    return items.length > 0 ? { dataPoints: items, nextPageToken: String(next ?? '') } : {};
  }

  function refusalOf(wearer: Wearer, type: string | undefined): Answer | undefined {
    if (wearer.trouble) return failure(TROUBLE_STATUS[wearer.trouble]);
    if (wearer.name === UNLINKED_ACCOUNT) return failure(400, 'ACCOUNT_NOT_LINKED');
    const scope =
      type && `https://www.googleapis.com/auth/googlehealth.${TYPES[type]?.scope}.readonly`;
    return scope && !wearer.scopes?.includes(scope)
      ? failure(403, 'MISSING_OAUTH_SCOPE')
      : undefined;
  }

  const forUser =
    (answer: (wearer: Wearer, request: Request) => Answer) =>
    (request: Request, reply: FastifyReply): FastifyReply => {
      const wearer = authority.bearerOf(request);
      const body = wearer
        ? (refusalOf(wearer, request.params.type) ?? answer(wearer, request))
        : failure(401);
      return reply.status(body.error?.code ?? 200).send(body);
    };

  mountConsentPage(parts, authority, {
    name: 'Fitbit, through Google',
    path: '/o/oauth2/v2/auth',
    scopesIn: (query) => (query.access_type === 'offline' ? query.scope?.split(' ') : undefined),
  });
  http.post<Call>(
    '/token',
    tokenEndpoint(authority, ({ scopes }) => ({ scope: scopes?.join(' ') })),
  );
  http.post<Call>('/revoke', ({ body }, reply) => {
    const wearer = authority.holderOf(body.token);
    if (!wearer) return reply.status(400).send({ error: 'invalid_token' });
    if (wearer.trouble) return reply.status(TROUBLE_STATUS[wearer.trouble]).send();
    authority.revoke(wearer);
    return reply.send({});
  });
  http.get('/googlehealthapi/webhooks/webhooks_public_keyset.json', () => signer.keyset);
  http.get(
    '/v4/users/me/identity',
    forUser(({ id }) => ({ name: 'users/me/identity', healthUserId: id })),
  );
  http.get('/v4/users/me/dataTypes/:type/dataPoints::reconcile', forUser(reconciled));
  http.post('/v4/users/me/dataTypes/:type/dataPoints::dailyRollUp', forUser(rollUp));

  return {
    ...authority,
    notify(wearer, date) {
      const intervals = [
        {
          civilIso8601TimeInterval: { startTime: `${date}T00:00:00`, endTime: `${date}T23:59:59` },
        },
      ];
      const operation = wearer.days.has(date) ? 'UPSERT' : 'DELETE';
      const body = Object.keys(TYPES).map((dataType) => ({
        data: { version: '1', healthUserId: wearer.id, operation, dataType, intervals },
      }));
      return postJson(webhook.url, body, {
        authorization: `Bearer ${webhook.secret}`,
        'google-health-api-signature': signer.signatureOf(JSON.stringify(body)),
      });
    },
  };
}
