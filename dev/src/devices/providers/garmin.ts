import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { createAuthority, STAND_IN_CLIENT, type Wearer } from '../authority.ts';
import { mountConsentPage } from '../consent-page.ts';
import { type LivedDay, momentOf } from '../days.ts';
import {
  type Call,
  postJson,
  type ProviderStandIn,
  type StandInParts,
  tokenEndpoint,
  TROUBLE_STATUS,
} from '../stand-in.ts';

const PERMISSIONS = ['HEALTH_EXPORT', 'ACTIVITY_EXPORT', 'HISTORICAL_DATA_EXPORT'];
const TYPES = ['dailies', 'sleeps', 'bodyComps', 'activities'] as const;

type SummaryType = (typeof TYPES)[number];

function summariesOf(day: LivedDay, timezone: string): Record<SummaryType, object[]> {
  const { date: calendarDate, steps, sleepMinutes, weightKg, runs = [] } = day;
  function starting(time: string, minutes?: number): object {
    const { unix, offsetSeconds } = momentOf(timezone, calendarDate, time, minutes);
    return { startTimeInSeconds: unix, startTimeOffsetInSeconds: offsetSeconds };
  }
  const weighed = momentOf(timezone, calendarDate, '07:10');
  return {
    dailies: steps
      ? [{ calendarDate, ...starting('00:00'), durationInSeconds: 86_400, steps }]
      : [],
    sleeps: compact([sleepMinutes]).map((minutes) => ({
      calendarDate,
      ...starting('07:00', -minutes - 15),
      durationInSeconds: minutes * 60,
      deepSleepDurationInSeconds: minutes * 12,
      lightSleepDurationInSeconds: minutes * 35,
      remSleepInSeconds: minutes * 13,
      awakeDurationInSeconds: 900,
      validation: 'ENHANCED_FINAL',
    })),
    bodyComps: compact([weightKg]).map((kg) => ({
      measurementTimeInSeconds: weighed.unix,
      measurementTimeOffsetInSeconds: weighed.offsetSeconds,
      weightInGrams: Math.round(kg * 1000),
      bodyFatInPercent: day.bodyFatPct,
    })),
    activities: runs.map((run) => ({
      activityId: run.id,
      activityType: 'RUNNING',
      activityName: 'Run',
      ...starting(run.time),
      durationInSeconds: run.minutes * 60,
      distanceInMeters: run.meters,
      activeKilocalories: run.kcal,
      deviceName: 'venu3',
    })),
  };
}

/** New data is pushed. History is announced by a ping, as on the Enterprise tier. */
export function mountGarmin(parts: StandInParts): ProviderStandIn {
  const { http, clock, timezone, webhook } = parts;
  const authority = createAuthority(
    { accessSeconds: 86_400, codeSeconds: 600, rotates: true },
    clock,
  );
  const pullTokens = new Set<unknown>();
  const send = (body: object): Promise<Response> =>
    postJson(webhook.url, body, { 'garmin-client-id': STAND_IN_CLIENT.id });

  function shared(wearer: Wearer, type: SummaryType, days: LivedDay[]): object[] {
    if (!wearer.scopes?.includes(type === 'activities' ? 'ACTIVITY_EXPORT' : 'HEALTH_EXPORT'))
      return [];
    return days
      .flatMap((day) => summariesOf(day, timezone)[type])
      .map((summary) => ({ userId: wearer.id, summaryId: randomUUID(), ...summary }));
  }

  function forUser(
    method: 'GET' | 'DELETE',
    url: string,
    answer: (
      wearer: Wearer,
      request: FastifyRequest<Call>,
    ) => Promise<[status: number, body?: unknown]>,
  ): void {
    http.route<Call>({
      method,
      url,
      async handler(request, reply) {
        const wearer = authority.bearerOf(request);
        if (!wearer) return reply.status(401).send({ errorMessage: 'Token is not active' });
        if (wearer.trouble) return reply.status(TROUBLE_STATUS[wearer.trouble]).send();
        const [status, body] = await answer(wearer, request);
        return reply.status(status).send(body);
      },
    });
  }

  mountConsentPage(parts, authority, {
    name: 'Garmin',
    path: '/oauth2Confirm',
    scopesIn: (query) => (query.code_challenge_method === 'S256' ? PERMISSIONS : undefined),
  });
  http.post<Call>(
    '/di-oauth2-service/oauth/token',
    tokenEndpoint(authority, () => ({
      token_type: 'bearer',
      scope: 'PARTNER_READ CONNECT_READ',
      refresh_token_expires_in: 7_775_998,
    })),
  );

  for (const prefix of ['/partner-gateway/rest', '/wellness-api/rest']) {
    forUser('GET', `${prefix}/user/id`, async ({ id }) => [200, { userId: id }]);
    forUser('GET', `${prefix}/user/permissions`, async ({ scopes }) => [
      200,
      prefix.includes('partner') ? { permissions: scopes } : scopes,
    ]);
    forUser('DELETE', `${prefix}/user/registration`, async (wearer) => {
      authority.revoke(wearer);
      await send({ deregistrations: [{ userId: wearer.id }] });
      return [204];
    });
  }

  for (const type of TYPES) {
    forUser('GET', `/wellness-api/rest/backfill/${type}`, async (wearer, request) => {
      if (!wearer.scopes?.includes('HISTORICAL_DATA_EXPORT'))
        return [412, { errorMessage: 'Not permitted' }];
      if (wearer.subscriptions.has(type))
        return [409, { errorMessage: `duplicate backfill processed at ${clock()}` }];
      wearer.subscriptions.add(type);
      const token = randomUUID();
      pullTokens.add(token);
      const callbackURL = `http://${request.host}${http.prefix}/wellness-api/rest/${type}?token=${token}`;
      await send({ [type]: [{ userId: wearer.id, callbackURL }] });
      return [202];
    });
    forUser('GET', `/wellness-api/rest/${type}`, async (wearer, { query }) =>
      pullTokens.has(query.token)
        ? [200, shared(wearer, type, [...wearer.days.values()])]
        : [400, { errorMessage: 'InvalidPullTokenException failure' }],
    );
  }

  return {
    ...authority,
    notify: (wearer, date) =>
      Promise.all(
        TYPES.map((type) =>
          send({ [type]: shared(wearer, type, compact([wearer.days.get(date)])) }),
        ),
      ),
  };
}
