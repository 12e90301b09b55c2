import type { DataKind } from '@coached/domain/devices/batch';
import { toInstant } from '@coached/domain/time/instant';
import { isSameSecret } from '../../../http/secret.ts';
import type { Adapter, AdapterParts, Cue } from '../adapter.ts';
import {
  codeForm,
  consentQuery,
  kindsGranted,
  refreshForm,
  requestTokens,
  tokensIn,
} from '../oauth.ts';
import { spanAround } from '../time.ts';
import { reach, requireSuccess } from '../transport.ts';
import { callGoogle } from './api.ts';
import { fitbitReaders } from './readers.ts';
import { createSignatureCheck } from './signature.ts';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SCOPE = 'https://www.googleapis.com/auth/googlehealth';

const SCOPES: Record<string, DataKind[]> = {
  [`${SCOPE}.activity_and_fitness.readonly`]: ['workouts', 'steps'],
  [`${SCOPE}.sleep.readonly`]: ['sleep'],
  [`${SCOPE}.health_metrics_and_measurements.readonly`]: ['weight', 'bodyFat'],
  [`${SCOPE}.nutrition.readonly`]: ['nutrition'],
};

type Times = { startTime: string; endTime?: string };

interface Change {
  data: {
    healthUserId: string;
    intervals?: { physicalTimeInterval?: Times; civilIso8601TimeInterval?: Times }[];
  };
}

function cuesIn({ data: { healthUserId: externalId, intervals = [{}] } }: Change): Cue[] {
  return intervals.map((interval) => {
    const times = interval.physicalTimeInterval ?? interval.civilIso8601TimeInterval;
    if (!times) return { externalId };
    const { startTime, endTime = startTime } = times;
    return {
      externalId,
      span: spanAround(toInstant(startTime.slice(0, 10)), toInstant(endTime.slice(0, 10))),
    };
  });
}

/** Fitbit's own API is switched off, and its data comes through the Google Health API. */
export function fitbitAdapter(parts: AdapterParts): Adapter {
  const { at, clock, settings } = parts;
  const isSigned = createSignatureCheck(parts);
  return {
    historyDays: 90,
    daysPerRead: 30,
    pollHours: 1,
    readers: fitbitReaders(parts),

    consentUrl: (state, challenge) =>
      at('https://accounts.google.com/o/oauth2/v2/auth', {
        ...consentQuery(parts, state, challenge),
        scope: Object.keys(SCOPES).join(' '),
        access_type: 'offline',
        prompt: 'consent',
      }),

    async exchange(code, verifier) {
      const reply = await requestTokens(at(TOKEN_URL), codeForm(parts, code, verifier));
      const { healthUserId } = await callGoogle<{ healthUserId: string }>(parts, 'identity', {
        token: reply.access_token,
      });
      return {
        externalId: healthUserId,
        tokens: tokensIn(reply, clock),
        kinds: kindsGranted(SCOPES, reply.scope),
      };
    },

    refresh: async ({ tokens }) =>
      tokensIn(await requestTokens(at(TOKEN_URL), refreshForm(parts, tokens)), clock, tokens),

    async revoke({ tokens }) {
      const form = { token: tokens.refreshToken ?? tokens.accessToken };
      const reply = await reach(at('https://oauth2.googleapis.com/revoke'), { form });
      // 400 says that the token was dead already.
      if (reply.status !== 400) requireSuccess(reply);
    },

    async hear(request) {
      const refusal = { status: 401, cues: [] };
      if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${settings.webhookSecret}`))
        return refusal;
      const changes: Change[] | { type: 'verification' } = JSON.parse(request.body.toString());
      if (!Array.isArray(changes)) return { status: 201, cues: [] };
      return (await isSigned(request)) ? { status: 204, cues: changes.flatMap(cuesIn) } : refusal;
    },
  };
}
