import { passkeyRejected } from '@coached/domain/accounts/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import type { Services } from '../services.ts';
import { passkeyOrigins, relyingPartyId } from './relying-party.ts';

const CHALLENGE_MS = 10 * MINUTE_MS;

export interface Challenge {
  challengeId: string;
  options: object;
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export async function storeChallenge(
  { db, clock }: Services,
  userId: string | null,
  options: { challenge: string },
): Promise<Challenge> {
  const id = newId();
  await db
    .insertInto('passkeyChallenges')
    .values({ id, userId, challenge: options.challenge, expiresAt: addMs(clock(), CHALLENGE_MS) })
    .execute();
  return { challengeId: id, options };
}

/** Uses a challenge up, and gives what its answer must match. */
export async function expectationsFor(
  { db, clock, settings }: Services,
  userId: string | null,
  challengeId: string,
): Promise<Expectations> {
  const stored = await db
    .deleteFrom('passkeyChallenges')
    .where('id', '=', challengeId)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock())
    .returning('challenge')
    .executeTakeFirst();
  if (!stored) throw new Refusal(passkeyRejected);
  return {
    expectedChallenge: stored.challenge,
    expectedOrigin: passkeyOrigins(settings),
    expectedRPID: relyingPartyId(settings),
  };
}
