import { createHmac } from 'node:crypto';
import type { DataKind } from '@coached/domain/devices/batch';
import { isDay } from '@coached/domain/time/day';
import type { Adapter, AdapterParts, Cue } from '../adapter.ts';
import {
  codeForm,
  consentQuery,
  kindsGranted,
  refreshForm,
  type TokenReply,
  tokensIn,
} from '../oauth.ts';
import { fromUnix, spanAround, toUnix } from '../time.ts';
import { excusing } from '../transport.ts';
import { callWithings } from './api.ts';
import { withingsReaders } from './readers.ts';

const SCOPES: Record<string, DataKind[]> = {
  'user.metrics': ['weight', 'bodyFat'],
  'user.activity': ['workouts', 'steps', 'sleep'],
};

const NOTIFICATIONS = { body: '1', activity: '16', sleep: '44', account: '46' };

function cueIn(form: URLSearchParams): Cue {
  const {
    userid: externalId = '',
    date = '',
    startdate,
    enddate = startdate,
  } = Object.fromEntries(form);
  if (isDay(date)) return { externalId, span: { from: date, through: date } };
  if (!startdate) return { externalId };
  return { externalId, span: spanAround(fromUnix(Number(startdate)), fromUnix(Number(enddate))) };
}

export function withingsAdapter(parts: AdapterParts): Adapter {
  const { at, client, clock } = parts;

  function requestToken(
    form: Record<string, string>,
  ): Promise<TokenReply & { userid: number | string }> {
    return callWithings(parts, '/v2/oauth2', { action: 'requesttoken', ...form });
  }

  function signed(action: string, field: string, value: string): Record<string, string> {
    const signature = createHmac('sha256', client.client_secret)
      .update([action, client.client_id, value].join())
      .digest('hex');
    return { action, client_id: client.client_id, [field]: value, signature };
  }

  return {
    historyDays: 90,
    daysPerRead: 30,
    // All of a server's users share 120 calls a minute.
    pollHours: 6,
    readers: withingsReaders(parts),

    consentUrl: (state) =>
      at('https://account.withings.com/oauth2_user/authorize2', {
        ...consentQuery(parts, state),
        scope: Object.keys(SCOPES).join(),
      }),

    async exchange(code) {
      const reply = await requestToken(codeForm(parts, code));
      return {
        externalId: String(reply.userid),
        tokens: tokensIn(reply, clock),
        kinds: kindsGranted(SCOPES, reply.scope),
      };
    },

    refresh: async ({ tokens }) =>
      tokensIn(await requestToken(refreshForm(parts, tokens)), clock, tokens),

    async revoke({ externalId }) {
      const { nonce } = await callWithings<{ nonce: string }>(
        parts,
        '/v2/signature',
        signed('getnonce', 'timestamp', toUnix(clock())),
      );
      await callWithings(parts, '/v2/oauth2', {
        ...signed('revoke', 'nonce', nonce),
        userid: externalId,
      });
    },

    async subscribe(visit) {
      for (const appli of Object.values(NOTIFICATIONS)) {
        const form = { action: 'subscribe', callbackurl: parts.webhookUrl, appli };
        await visit
          .withToken((token) => callWithings(parts, '/notify', form, token))
          .catch(excusing('forbidden'));
      }
    },

    hear: async ({ body }) => ({
      status: 200,
      cues: [cueIn(new URLSearchParams(body.toString()))],
    }),
  };
}
