import assert from 'node:assert/strict';
import { link } from '@coached/dev/accounts/demo';
import type { Refusal } from '@coached/domain/contract/problem';
import { profileOf } from '@coached/server/accounts/users';
import { uniqBy } from 'es-toolkit';
import { apiOf, signedInAs } from '../../harness/people.ts';
import type { AccessCase, Cast } from './case.ts';
import { allCases } from './cast.ts';

/** One case for each route that anybody may call. */
export const allowedCases = uniqBy(
  allCases.filter(({ allowed }) => allowed.length > 0),
  ({ route }) => route,
);

/** Sets a case up, and gives the function that makes its call as someone who may. */
export async function prepareCall(
  url: string,
  { route, allowed, input, refusedAs }: AccessCase,
  cast: Cast,
) {
  const { server, owner, coach } = cast;
  // An earlier case may have ended the link, or signed its caller out.
  if (!(await profileOf(server.services.db, owner.userId)).coachId)
    await link(server.services, coach.userId, owner.userId);
  const [caller = 'owner'] = allowed;
  const account = caller === 'nobody' ? undefined : await signedInAs(server, cast[caller].userId);
  const given = await input(cast, caller);
  return async () => {
    const call = apiOf({ url }, account).call(route, given);
    await (refusedAs
      ? assert.rejects(call, (error: Refusal) => error.problem.code === refusedAs)
      : call);
  };
}
