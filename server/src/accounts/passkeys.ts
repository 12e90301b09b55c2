import { passkeyRejected } from '@coached/domain/accounts/routes';
import { Refusal } from '@coached/domain/contract/problem';
import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Services } from '../services.ts';
import { type Challenge, expectationsFor, storeChallenge } from './passkey-challenges.ts';
import { relyingPartyId } from './relying-party.ts';
import { emailOf } from './users.ts';

export interface PasskeyAnswer {
  challengeId: string;
  response: object;
}

function reject(): never {
  throw new Refusal(passkeyRejected);
}

export async function beginRegistration(services: Services, userId: string): Promise<Challenge> {
  const { db, settings, t } = services;
  const options = await generateRegistrationOptions({
    rpID: relyingPartyId(settings),
    rpName: t('app.name'),
    userID: new TextEncoder().encode(userId),
    userName: await emailOf(db, userId),
    excludeCredentials: await db
      .selectFrom('passkeys')
      .select('id')
      .where('userId', '=', userId)
      .execute(),
    // A discoverable passkey signs in without the server saying who has one.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(services, userId, options);
}

export async function finishRegistration(
  services: Services,
  userId: string,
  { challengeId, response, name }: PasskeyAnswer & { name: string },
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await expectationsFor(services, userId, challengeId)),
    // The library checks the response's form.
    response: response as RegistrationResponseJSON,
  }).catch(reject);
  const { id, publicKey, counter } = registrationInfo?.credential ?? reject();
  const added = await services.db
    .insertInto('passkeys')
    .values({
      id,
      userId,
      name,
      publicKey: Buffer.from(publicKey),
      counter,
      createdAt: services.clock(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) reject();
}

export async function beginAuthentication(services: Services): Promise<Challenge> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(services.settings),
    userVerification: 'required',
  });
  return storeChallenge(services, null, options);
}

/** Gives the id of the passkey's owner. */
export async function finishAuthentication(
  services: Services,
  answer: PasskeyAnswer,
): Promise<string> {
  const { db } = services;
  const expectations = await expectationsFor(services, null, answer.challengeId);
  // The id is checked here, and the rest of the response's form by the library.
  const response = answer.response as AuthenticationResponseJSON;
  if (typeof response.id !== 'string' || !/^[\w-]+$/.test(response.id)) reject();
  const { id, userId, publicKey, counter } =
    (await db
      .selectFrom('passkeys')
      .selectAll()
      .where('id', '=', response.id)
      .executeTakeFirst()) ?? reject();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    response,
    credential: { id, publicKey: new Uint8Array(publicKey), counter },
  }).catch(reject);
  if (!verified) reject();
  await db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter })
    .where('id', '=', id)
    .execute();
  return userId;
}
