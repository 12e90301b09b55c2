import { getHealth } from '@coached/domain/contract/health';
import { pullChanges } from '@coached/domain/sync/feed';
import { type AccessCase, EVERYONE, SIGNED_IN } from '../case.ts';

export const cases: AccessCase[] = [
  { route: getHealth, allowed: EVERYONE, input: () => ({}) },
  // Which scopes each caller gets is tested with the feed.
  {
    route: pullChanges,
    allowed: SIGNED_IN,
    input: ({ owner }) => ({ scopes: [{ scope: owner.scope, cursor: null }] }),
  },
];
