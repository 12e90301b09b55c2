import assert from 'node:assert/strict';
import { after } from 'node:test';
import { Refusal } from '@coached/domain/contract/problem';
import { MONDAY_NOON, startServer } from './server.ts';

/** One server for all the tests of a file. Its clock starts at noon on a Monday. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer({ now: MONDAY_NOON, ...options });
  after(() => server[Symbol.asyncDispose]());
  return server;
}

/** The problem with which a call is refused. It fails the test if the call goes through. */
export async function refusalOf(call: Promise<unknown>) {
  const error = await call.then(
    () => assert.fail('The call was not refused'),
    (reason: unknown) => reason,
  );
  if (!(error instanceof Refusal)) throw error;
  return error.problem;
}
