import assert from 'node:assert/strict';
import { agreeAt } from '@coached/dev/devices/consent-page';
import type { LivedDay } from '@coached/dev/devices/days';
import type { Provider } from '@coached/domain/devices/connection';
import { beginConnection, finishConnection } from '@coached/domain/devices/routes';
import { query } from '@coached/server/database/query';
import { readRow } from '@coached/server/sync/read';
import pRetry from 'p-retry';
import type { TestPerson } from './people.ts';
import type { TestServer } from './server.ts';

/** Waits until jobs have made something true. */
export function eventually<Result>(holds: () => Result | Promise<Result>) {
  return pRetry(holds, {
    retries: Infinity,
    maxRetryTime: 40_000,
    minTimeout: 20,
    factor: 1.2,
    maxTimeout: 200,
  });
}

/** Goes through a consent page, and gives what its callback leads back to the app with. */
export async function consentAs(
  person: TestPerson,
  provider: Provider,
  account = person.email,
  isTicked?: (scope: string) => boolean,
) {
  const { url } = await person.api.call(beginConnection, { provider, returnTo: 'app' });
  const callback = await agreeAt(url, account, isTicked);
  const { headers } = await fetch(callback, { redirect: 'manual' });
  const back = new URL(headers.get('location'));
  return { callback, back, ticket: back.searchParams.get('ticket') };
}

interface Options {
  days?: LivedDay[];
  isTicked?: (scope: string) => boolean;
}

/** Connects someone to an account of their own at a stand-in. */
export async function connectProvider(
  server: TestServer,
  person: TestPerson,
  provider: Provider,
  { days = [], isTicked }: Options = {},
) {
  const { db } = server.services;
  const standIn = server.providers.byName.get(provider);
  const wearer = standIn.named(person.email);
  for (const day of days) wearer.days.set(day.date, day);

  /** Waits until no job of theirs is due or running. */
  const settled = () =>
    eventually(async () => {
      const text = `select from graphile_worker._private_jobs where payload ->> 'userId' = $1 and run_at <= now()`;
      assert.deepEqual(await query(db, text, [person.userId]), []);
    });

  const { ticket } = await consentAs(person, provider, person.email, isTicked);
  await person.api.call(finishConnection, { ticket });
  await settled();
  return {
    standIn,
    wearer,
    settled,
    connection: () => readRow(db, person.account, 'connections', provider),
    /** The provider gets a day, and tells the server. */
    async live(day: LivedDay) {
      wearer.days.set(day.date, day);
      await standIn.notify(wearer, day.date);
      await settled();
    },
  };
}
