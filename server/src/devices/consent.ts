import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '@coached/domain/contract/problem';
import type { DataKind } from '@coached/domain/devices/batch';
import { type Provider, unconnected } from '@coached/domain/devices/connection';
import {
  consentLapsed,
  DEVICES_LINK,
  DEVICES_PATH,
  type Setback,
} from '@coached/domain/devices/routes';
import { accountScope } from '@coached/domain/sync/scope';
import { addMs, HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import { todayOf } from '../accounts/users.ts';
import { enqueue } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { writeScopes } from '../sync/writer.ts';
import { noteConnection } from './connections.ts';
import type { Link } from './grants.ts';
import { backfill, subscribeToProvider } from './jobs.ts';
import type { Permit } from './providers/adapter.ts';
import { adapterOf } from './providers/adapters.ts';
import { isFault } from './providers/transport.ts';
import { queueRevocations } from './revocation.ts';
import { seal, unseal } from './sealing.ts';

const VALID_MS = 15 * MINUTE_MS;

/**
 * A consent takes two single-use keys. The OAuth state leads to the callback, which exchanges the
 * code and sends that browser on with a ticket. Only the user who began can use the ticket, so
 * nobody gains another's data by passing them a consent page.
 */
interface Stages {
  state: { provider: Provider; verifier: string; returnTo: 'web' | 'app' };
  ticket: Permit & { provider: Provider; kinds: DataKind[] };
}

function newKey(): string {
  return randomBytes(32).toString('base64url');
}

async function keep<Stage extends keyof Stages>(
  { db, settings, clock }: Services,
  userId: string,
  stage: Stage,
  value: Stages[Stage],
): Promise<string> {
  const key = newKey();
  await db
    .insertInto('consents')
    .values({
      keyHash: hash('sha256', stage + key, 'buffer'),
      userId,
      sealed: await seal(settings, value),
      expiresAt: addMs(clock(), VALID_MS),
    })
    .execute();
  return key;
}

async function spend<Stage extends keyof Stages>(
  { db, settings, clock }: Services,
  stage: Stage,
  key: string,
): Promise<(Stages[Stage] & { userId: string }) | undefined> {
  const row = await db
    .deleteFrom('consents')
    .where('keyHash', '=', hash('sha256', stage + key, 'buffer'))
    .where('expiresAt', '>', clock())
    .returning(['userId', 'sealed'])
    .executeTakeFirst();
  if (!row) return undefined;
  const value = await unseal<Stages[Stage]>(settings, row.sealed);
  return value && { ...value, userId: row.userId };
}

/** Gives the address of the consent page. */
export async function beginConsent(
  services: Services,
  { userId, provider }: Link,
  returnTo: 'web' | 'app',
): Promise<string> {
  const adapter = adapterOf(services, provider);
  const verifier = newKey();
  const state = await keep(services, userId, 'state', { provider, verifier, returnTo });
  return adapter.consentUrl(state, hash('sha256', verifier, 'base64url'));
}

/** Exchanges the code at once, since Withings' lasts 30 seconds, and gives the way back to the app. */
export async function returnFromConsent(
  services: Services,
  provider: Provider,
  query: URLSearchParams,
): Promise<string> {
  const begun = await spend(services, 'state', query.get('state') ?? '');
  const code = query.get('code');
  const home =
    begun?.returnTo === 'app' ? DEVICES_LINK : `${services.settings.publicUrl}/${DEVICES_PATH}`;
  const setBack = (setback: Setback): string => `${home}?setback=${setback}`;
  if (begun?.provider !== provider) return setBack('lapsed');
  if (!code) return setBack('denied');
  try {
    const permit = await adapterOf(services, provider).exchange(code, begun.verifier);
    if (permit.kinds.length === 0) return setBack('denied');
    return `${home}?ticket=${await keep(services, begun.userId, 'ticket', { ...permit, provider })}`;
  } catch (err) {
    if (isFault(err, 'noProfile')) return setBack('noProfile');
    services.log.error({ err, provider }, 'A connection could not be made');
    return setBack('failed');
  }
}

export async function finishConsent(
  services: Services,
  userId: string,
  ticket: string,
): Promise<Provider> {
  const given = await spend(services, 'ticket', ticket);
  if (given?.userId !== userId) throw new Refusal(consentLapsed);
  const { provider, externalId, kinds } = given;
  const link = { userId, provider };
  const grant = {
    ...link,
    id: newId(),
    externalId,
    kinds,
    sealedTokens: await seal(services.settings, given.tokens),
    readThrough: await todayOf(services.db, userId, services.clock()),
    pollAt: addMs(services.clock(), adapterOf(services, provider).pollHours * HOUR_MS),
  };
  await writeScopes(services, [accountScope(userId)], async (writer) => {
    const { db } = writer;
    await queueRevocations({ ...services, db }, userId, [provider]);
    await db.insertInto('grants').values(grant).execute();
    await noteConnection(writer, userId, provider, () => ({
      ...unconnected(provider),
      state: 'connecting',
      kinds,
    }));
    await enqueue(db, subscribeToProvider, link);
    await enqueue(db, backfill, { ...link, part: 0 });
  });
  return provider;
}
