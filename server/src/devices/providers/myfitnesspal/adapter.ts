import { type DataKind, joinReadings, type Readings } from '@coached/domain/devices/batch';
import { daysOfSpan, type Span } from '@coached/domain/devices/span';
import { type Day, isDay } from '@coached/domain/time/day';
import { toStored } from '@coached/domain/units/units';
import type { Adapter, AdapterParts, Cue, Visit } from '../adapter.ts';
import {
  codeForm,
  consentQuery,
  kindsGranted,
  refreshForm,
  requestTokens,
  tokensIn,
} from '../oauth.ts';
import {
  allPages,
  bodyOf,
  excusing,
  ProviderFault,
  type ProviderReply,
  reach,
  requireSuccess,
} from '../transport.ts';
import { type Amount, diaryReadings } from './diary.ts';

const API = 'https://api.myfitnesspal.com/v2';

const SCOPES: Record<string, DataKind[]> = {
  diary: ['workouts', 'steps', 'nutrition'],
  measurements: ['weight'],
  subscriptions: [],
};

const DIARY_QUERY = [
  ['types', 'diary_meal,exercise,steps_aggregate'],
  ...['nutritional_contents', 'exercise', 'energy'].map((field) => ['fields[]', field]),
];

/** A notification's link is never followed, and may be malformed. Only its date is used. */
function cueIn({
  user_id: externalId,
  item_url: link = '',
}: {
  user_id: string;
  item_url?: string;
}): Cue {
  const date = /entry_date.([\d-]{10})/.exec(link)?.[1] ?? '';
  return isDay(date) ? { externalId, span: { from: date, through: date } } : { externalId };
}

export function myFitnessPalAdapter(parts: AdapterParts): Adapter {
  const { at, client, clock } = parts;
  const tokenUrl = at(`${API}/oauth2/token`);

  function call<Body>(visit: Visit, url: string, method?: 'POST'): Promise<ProviderReply<Body>> {
    const headers = {
      'mfp-client-id': client.client_id,
      'mfp-user-id': visit.externalId,
      'api-key': client.client_id,
    };
    return visit.withToken(async (token) => {
      const reply = await reach<Body>(url, { method, token, headers });
      if (reply.status === 403) throw new ProviderFault('forbidden', reply.status);
      requireSuccess(reply);
      return reply;
    });
  }

  /** The API takes one date at a time, and names the next page in a header. */
  async function itemsOn<Item extends { date: string }>(
    visit: Visit,
    path: string,
    date: Day,
    query: string[][],
  ): Promise<Item[]> {
    const items = await allPages(async (token) => {
      const url = at(API + path, token ? { page_token: token } : [['entry_date', date], ...query]);
      const reply = await call<{ items?: Item[] }>(visit, url);
      const next = /<([^>]+)>;\s*rel="?next/.exec(reply.headers.get('link') ?? '')?.[1] ?? '';
      return {
        items: bodyOf(reply).items,
        next: URL.parse(next)?.searchParams.get('page_token') ?? undefined,
      };
    });
    return items.filter((item) => item.date === date);
  }

  async function readDiary(visit: Visit, span: Span): Promise<Readings> {
    return joinReadings(
      await Array.fromAsync(daysOfSpan(span), async (date) =>
        diaryReadings(await itemsOn(visit, '/diary', date, DIARY_QUERY), date, visit.timezone),
      ),
    );
  }

  async function readWeights(visit: Visit, span: Span): Promise<Readings> {
    const measurements = await Array.fromAsync(daysOfSpan(span), async (date) => {
      const [weight] = await itemsOn<Amount & { date: string }>(visit, '/measurements', date, [
        ['types', 'weight'],
      ]);
      return {
        date,
        weightKg: weight && toStored(weight.value, weight.unit === 'pounds' ? 'lb' : 'kg'),
      };
    });
    return { measurements };
  }

  return {
    historyDays: 30,
    daysPerRead: 10,
    pollHours: 3,
    readers: [
      { kinds: ['workouts', 'steps', 'nutrition'], read: readDiary },
      { kinds: ['weight'], read: readWeights },
    ],

    consentUrl: (state) =>
      at(`${API}/oauth2/auth`, {
        ...consentQuery(parts, state),
        scope: Object.keys(SCOPES).join(' '),
      }),

    async exchange(code) {
      const reply = await requestTokens(tokenUrl, codeForm(parts, code));
      if (!reply.user_id) throw new ProviderFault('refused');
      return {
        externalId: reply.user_id,
        tokens: tokensIn(reply, clock),
        kinds: kindsGranted(SCOPES, reply.scope),
      };
    },

    async refresh({ externalId, tokens }) {
      const form = { ...refreshForm(parts, tokens), user_id: externalId };
      return tokensIn(await requestTokens(tokenUrl, form), clock, tokens);
    },

    async revoke({ tokens }) {
      const headers = {
        authorization: `Basic ${btoa(`${client.client_id}:${client.client_secret}`)}`,
      };
      const form = { token: tokens.refreshToken ?? tokens.accessToken };
      requireSuccess(await reach(at(`${API}/oauth2/revoke`), { headers, form }));
    },

    async subscribe(visit) {
      await call(visit, at(`${API}/subscriptions`), 'POST').catch(excusing('forbidden'));
    },

    hear: async ({ body }) => ({ status: 202, cues: JSON.parse(body.toString()).map(cueIn) }),
  };
}
