import type { DataKind } from '@coached/domain/devices/batch';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { Adapter, AdapterParts, Cue, Visit } from '../adapter.ts';
import {
  codeForm,
  consentQuery,
  kindsGranted,
  refreshForm,
  requestTokens,
  tokensIn,
} from '../oauth.ts';
import { toUnix } from '../time.ts';
import {
  bodyOf,
  excusing,
  type ProviderReply,
  reach,
  requireSuccess,
  type Sending,
} from '../transport.ts';
import { type Summary, SUMMARY_TYPES } from './summaries.ts';

const API = 'https://apis.garmin.com';
const TOKEN_URL = 'https://diauth.garmin.com/di-oauth2-service/oauth/token';
const BACKFILL_MS = 30 * DAY_MS;

const PERMISSIONS: Record<string, DataKind[]> = {
  ACTIVITY_EXPORT: ['workouts'],
  HEALTH_EXPORT: ['steps', 'sleep', 'weight', 'bodyFat'],
};

/** Either is only a cue to test the grant: it may be late, and about one that was since replaced. */
const LIFE_CYCLE = ['deregistrations', 'userPermissionsChange'];

interface Pushed {
  type: string;
  summaries: Summary[];
}

/** Garmin cannot be polled. It pushes the data, or on the Enterprise tier a link to it. */
export function garminAdapter(parts: AdapterParts): Adapter {
  const { at, clock, settings } = parts;

  /** Partners are served under one or the other of two prefixes. */
  async function userCall<Body>(path: string, sending: Sending): Promise<ProviderReply<Body>> {
    const reply = await reach<Body>(at(`${API}/partner-gateway/rest/user/${path}`), sending);
    return reply.status === 404
      ? reach(at(`${API}/wellness-api/rest/user/${path}`), sending)
      : reply;
  }

  async function permissionsOf(token: string): Promise<string[]> {
    const body = bodyOf(
      await userCall<string[] | { permissions: string[] }>('permissions', { token }),
    );
    return Array.isArray(body) ? body : body.permissions;
  }

  async function kindsOf(token: string): Promise<DataKind[]> {
    return kindsGranted(PERMISSIONS, (await permissionsOf(token)).join());
  }

  /** Only the link's query is used, so that no notification can send a token elsewhere. */
  async function pull(visit: Visit, type: string, link: string): Promise<Summary[]> {
    const query = URL.parse(link)?.searchParams;
    if (!settings.garminEnterprise || !query) return [];
    const url = at(`${API}/wellness-api/rest/${type}`, [...query]);
    return visit.withToken(async (token) => bodyOf(await reach<Summary[]>(url, { token })));
  }

  return {
    historyDays: 0,
    daysPerRead: 30,
    pollHours: 24,
    readers: [],
    revokesByAccessToken: true,
    consentUrl: (state, challenge) =>
      at('https://connect.garmin.com/oauth2Confirm', consentQuery(parts, state, challenge)),

    async exchange(code, verifier) {
      const tokens = tokensIn(
        await requestTokens(at(TOKEN_URL), codeForm(parts, code, verifier)),
        clock,
      );
      const token = tokens.accessToken;
      const { userId } = bodyOf(await userCall<{ userId: string }>('id', { token }));
      return { externalId: userId, tokens, kinds: await kindsOf(token) };
    },

    refresh: async ({ tokens }) =>
      tokensIn(await requestTokens(at(TOKEN_URL), refreshForm(parts, tokens)), clock, tokens),

    revoke: async ({ tokens }) =>
      requireSuccess(
        await userCall('registration', { method: 'DELETE', token: tokens.accessToken }),
      ),

    sharedKinds: (visit) => visit.withToken(kindsOf),

    async subscribe(visit) {
      if (!settings.garminEnterprise) return;
      if (!(await visit.withToken(permissionsOf)).includes('HISTORICAL_DATA_EXPORT')) return;
      const period = {
        summaryStartTimeInSeconds: toUnix(addMs(clock(), -BACKFILL_MS)),
        summaryEndTimeInSeconds: toUnix(clock()),
      };
      for (const type of ['dailies', 'sleeps', 'bodyComps', 'activities']) {
        const url = at(`${API}/wellness-api/rest/backfill/${type}`, period);
        // A refusal means already asked, or not shared.
        await visit
          .withToken(async (token) => requireSuccess(await reach(url, { token })))
          .catch(excusing('refused'));
      }
    },

    async readPushed(visit, { type, summaries }: Pushed) {
      const whole = await Array.fromAsync(summaries, (summary) =>
        summary.callbackURL ? pull(visit, type, summary.callbackURL) : [summary],
      );
      return SUMMARY_TYPES.get(type)?.(whole.flat()) ?? {};
    },

    async hear({ body }) {
      const byType: Record<string, Summary[]> = JSON.parse(body.toString());
      const cues = Object.entries(byType).flatMap(([type, all]): Cue[] => {
        if (LIFE_CYCLE.includes(type)) return all.map(({ userId }) => ({ externalId: userId }));
        if (!SUMMARY_TYPES.has(type)) return [];
        return Array.from(
          Map.groupBy(all, ({ userId }) => userId),
          ([externalId, summaries]) => ({
            externalId,
            pushed: { type, summaries },
          }),
        );
      });
      return { status: 200, cues };
    },
  };
}
