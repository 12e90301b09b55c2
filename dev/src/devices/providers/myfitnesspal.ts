import { crc32 } from 'node:zlib';
import { toDay } from '@coached/domain/time/day';
import { compact, round } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createAuthority, type Form, STAND_IN_CLIENT, type Wearer } from '../authority.ts';
import { mountConsentPage } from '../consent-page.ts';
import { type LivedDay, momentOf, pageOf } from '../days.ts';
import {
  type Call,
  postJson,
  type ProviderStandIn,
  type StandInParts,
  tokenEndpoint,
  TROUBLE_STATUS,
} from '../stand-in.ts';

function diaryOf(
  { date, steps, meals = [], runs = [] }: LivedDay,
  timezone: string,
): { type: string }[] {
  return [
    ...meals.map(({ kcal, protein, carbs, fat }, nth) => ({
      type: 'diary_meal',
      diary_meal: `Meal ${nth + 1}`,
      nutritional_contents: {
        energy:
          nth === 1
            ? { unit: 'kilojoules', value: kcal * 4.184 }
            : { unit: 'calories', value: kcal },
        protein,
        carbohydrates: carbs,
        fat: fat || undefined,
      },
    })),
    ...runs.map((run) => ({
      type: 'exercise',
      id: String(run.id),
      start_time: momentOf(timezone, date, run.time).iso,
      duration: run.minutes * 60,
      energy: { unit: 'calories', value: run.kcal },
      exercise: { type: 'cardio', description: 'Run' },
    })),
    ...compact([steps]).flatMap((count) => [
      { type: 'steps_aggregate', steps: count + 700, device_id: 'phone', primary: false },
      { type: 'steps_aggregate', steps: count, device_id: 'band', primary: true },
    ]),
  ];
}

function weightsOf({ date, weightKg }: LivedDay): { type: string }[] {
  return compact([weightKg]).map((kg) => ({
    id: `m${crc32(date)}`,
    type: 'weight',
    unit: 'pounds',
    value: round(kg * 2.204_623, 1),
  }));
}

export function mountMyFitnessPal(parts: StandInParts): ProviderStandIn {
  const { http, clock, timezone, webhook } = parts;
  const authority = createAuthority(
    { accessSeconds: 3600, codeSeconds: 600, rotates: true },
    clock,
  );
  const issueTokens = tokenEndpoint(authority, ({ id }) => ({ user_id: id }));

  const forUser =
    (scope: string, answer: (wearer: Wearer, query: Form, reply: FastifyReply) => object) =>
    (request: FastifyRequest<Call>, reply: FastifyReply): FastifyReply => {
      const { headers, query } = request;
      const wearer = authority.bearerOf(request);
      if (!headers['mfp-client-id'] || !headers['mfp-user-id'])
        return reply.status(400).send({ error: 'missing-header' });
      if (wearer?.id !== headers['mfp-user-id']) return reply.status(401).send();
      if (wearer.trouble) return reply.status(TROUBLE_STATUS[wearer.trouble]).send();
      if (!wearer.scopes?.includes(scope)) return reply.status(403).send();
      return reply.send(answer(wearer, query, reply));
    };

  mountConsentPage(parts, authority, {
    name: 'MyFitnessPal',
    path: '/v2/oauth2/auth',
    scopesIn: ({ scope }) => scope?.split(' '),
  });

  http.post<Call>('/v2/oauth2/token', (request, reply) => {
    const { refresh_token: token, user_id: userId } = request.body;
    const isUnknown = token && (!userId || authority.holderOf(token)?.id !== userId);
    return isUnknown
      ? reply.status(400).send({ error: 'invalid_request' })
      : issueTokens(request, reply);
  });

  http.post<Call>('/v2/oauth2/revoke', ({ headers, body }, reply) => {
    if (
      headers.authorization !== `Basic ${btoa(`${STAND_IN_CLIENT.id}:${STAND_IN_CLIENT.secret}`)}`
    )
      return reply.status(401).send({ error: 'invalid_client' });
    const wearer = authority.holderOf(body.token);
    if (wearer?.trouble) return reply.status(TROUBLE_STATUS[wearer.trouble]).send();
    if (wearer) authority.revoke(wearer);
    return reply.send();
  });

  for (const [scope, itemsOf] of [
    ['diary', diaryOf],
    ['measurements', weightsOf],
  ] as const) {
    const answer = forUser(scope, (wearer, query, reply) => {
      // A page's token stands for all the other parameters.
      const asked: Form = query.page_token
        ? JSON.parse(Buffer.from(query.page_token, 'hex').toString())
        : query;
      const day = wearer.days.get(toDay(asked.entry_date ?? ''));
      const all = day
        ? itemsOf(day, timezone).filter(({ type }) => asked.types?.split(',').includes(type))
        : [];
      const { items, next } = pageOf(all, asked.offset);
      const token = Buffer.from(JSON.stringify({ ...asked, offset: next })).toString('hex');
      if (next)
        void reply.header(
          'link',
          `<https://api.myfitnesspal.com/v2/${scope}?page_token=${token}>; rel=next`,
        );
      return { items: items.map((item) => ({ ...item, date: day?.date })) };
    });
    http.get<Call>(`/v2/${scope}`, answer);
  }

  http.post<Call>(
    '/v2/subscriptions',
    forUser('subscriptions', ({ id, subscriptions }) => {
      subscriptions.add('diary_meal');
      return {
        items: [
          { id: 's1', user_id: id, content_type: 'diary_meal', client_id: STAND_IN_CLIENT.id },
        ],
      };
    }),
  );

  return {
    ...authority,
    async notify({ id, subscriptions }, date) {
      // The link is malformed, as in MyFitnessPal's own example.
      const link = `https://api.myfitnesspal.com/v2/diary?types=diary_meal&entry_date&${date}`;
      if (subscriptions.size > 0)
        await postJson(webhook.url, [{ user_id: id, item_type: 'diary_meal', item_url: link }]);
    },
  };
}
