import type { DataKind } from '@coached/domain/devices/batch';
import type { Provider } from '@coached/domain/devices/connection';
import type { Day } from '@coached/domain/time/day';
import { type Instant, MINUTE_MS, msBetween } from '@coached/domain/time/instant';
import { profileOf } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import type { Adapter, Tokens, Visit } from './providers/adapter.ts';
import { isFault, ProviderFault } from './providers/transport.ts';
import { seal, unseal } from './sealing.ts';

/** Garmin asks for a refresh at least this early. */
const REFRESH_EARLY_MS = 10 * MINUTE_MS;

/** One user's connection to one provider. */
export interface Link {
  userId: string;
  provider: Provider;
}

export interface Grant extends Link {
  id: string;
  externalId: string;
  sealedTokens: string;
  kinds: DataKind[];
  readThrough: Day;
}

export function isStale({ expiresAt }: Tokens, now: Instant): boolean {
  return msBetween(now, expiresAt) < REFRESH_EARLY_MS;
}

export function findGrant(db: Database, { userId, provider }: Link): Promise<Grant | undefined> {
  return db
    .selectFrom('grants')
    .selectAll()
    .where('userId', '=', userId)
    .where('provider', '=', provider)
    .where('pollAt', 'is not', null)
    .$castTo<Grant>()
    .executeTakeFirst();
}

async function tokensOf(settings: Settings, sealed: string | undefined): Promise<Tokens> {
  const tokens = sealed && (await unseal<Tokens>(settings, sealed));
  if (!tokens) throw new ProviderFault('revoked');
  return tokens;
}

/**
 * A refresh token may work only once. So the grant's row is locked, whoever waited for it takes the
 * tokens that the first one got, and those are committed before anybody uses them.
 */
function renew(
  { db, settings }: Services,
  adapter: Adapter,
  grant: Grant,
  spent: Tokens,
): Promise<Tokens> {
  return db.transaction().execute(async (transaction) => {
    const locked = await transaction
      .selectFrom('grants')
      .select('sealedTokens')
      .where('id', '=', grant.id)
      .forUpdate()
      .executeTakeFirst();
    const stored = await tokensOf(settings, locked?.sealedTokens);
    if (stored.accessToken !== spent.accessToken) return stored;

    const tokens = await adapter.refresh({ externalId: grant.externalId, tokens: stored });
    const sealedTokens = await seal(settings, tokens);
    await transaction
      .updateTable('grants')
      .set({ sealedTokens })
      .where('id', '=', grant.id)
      .execute();
    return tokens;
  });
}

export async function openVisit(
  services: Services,
  adapter: Adapter,
  grant: Grant,
): Promise<Visit> {
  let tokens = await tokensOf(services.settings, grant.sealedTokens);
  return {
    externalId: grant.externalId,
    timezone: (await profileOf(services.db, grant.userId)).timezone,
    async withToken(call) {
      try {
        if (!isStale(tokens, services.clock())) return await call(tokens.accessToken);
      } catch (error) {
        if (!isFault(error, 'expired')) throw error;
      }
      tokens = await renew(services, adapter, grant, tokens);
      return call(tokens.accessToken);
    },
  };
}
