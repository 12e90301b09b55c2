import { type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import { enqueue, type Job } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { type Grant, isStale } from './grants.ts';
import type { Permit, Tokens } from './providers/adapter.ts';
import { adapterOf } from './providers/adapters.ts';
import { excusing } from './providers/transport.ts';
import { seal, unseal } from './sealing.ts';

const KEEP_TRYING_MS = 30 * DAY_MS;

interface Revocation {
  provider: Provider;
  /** A `Permit`. Nothing here names the user, whose account may be gone. */
  sealed: string;
  giveUpAt: Instant;
}

async function revoke(
  services: Services,
  revocation: Revocation,
  permit: Permit,
): Promise<unknown> {
  const { db, settings, clock } = services;
  const adapter = adapterOf(services, revocation.provider);
  if (!adapter.revokesByAccessToken || !isStale(permit.tokens, clock()))
    return adapter.revoke(permit);
  // The old refresh token is now spent, so the tries go on in a job that holds the new one.
  const sealed = await seal(settings, { ...permit, tokens: await adapter.refresh(permit) });
  return enqueue(db, revokeGrant, { ...revocation, sealed });
}

export const revokeGrant: Job<Revocation> = {
  name: 'revoke-grant',
  // They end up six hours apart.
  maxAttempts: 200,
  async run(revocation, services) {
    const permit = await unseal<Permit>(services.settings, revocation.sealed);
    if (!permit || services.clock() > revocation.giveUpAt) return;
    // A provider revokes by account, which would also end a connection that was made since.
    const inUse = await services.db
      .selectFrom('grants')
      .select('id')
      .where('provider', '=', revocation.provider)
      .where('externalId', '=', permit.externalId)
      .where('pollAt', 'is not', null)
      .executeTakeFirst();
    if (!inUse) await revoke(services, revocation, permit).catch(excusing('revoked', 'expired'));
  },
};

/**
 * Deletes a user's tokens, and has each provider told, with retries for 30 days. Call it in the
 * transaction that deletes the account, before the user's row goes.
 */
export async function queueRevocations(
  { db, settings, clock }: Pick<Services, 'db' | 'settings' | 'clock'>,
  userId: string,
  providers: readonly Provider[] = PROVIDERS,
): Promise<void> {
  const grants = await db
    .deleteFrom('grants')
    .where('userId', '=', userId)
    .where('provider', 'in', providers)
    .returningAll()
    .$castTo<Grant>()
    .execute();
  const giveUpAt = addMs(clock(), KEEP_TRYING_MS);
  for (const { provider, externalId, sealedTokens } of grants) {
    const tokens = await unseal<Tokens>(settings, sealedTokens);
    if (tokens)
      await enqueue(db, revokeGrant, {
        provider,
        sealed: await seal(settings, { externalId, tokens }),
        giveUpAt,
      });
  }
}
