import { count, type Infer, instant, record, uuid } from '../contract/fields.ts';
import type { Instant } from '../time/instant.ts';
import type { ActionName } from './actions.ts';
import type { Change } from './change.ts';
import type { Scope } from './scope.ts';

export type Intent = Change | { kind: 'action'; action: ActionName; input: object };

/** What a device sends up. */
export interface Write {
  /** Recorded by the server, so that a repeat changes nothing. */
  writeId: string;
  /** When the user acted, by the device's best guess at the server's clock. */
  stamp: Instant;
  scope: Scope;
  intent: Intent;
}

export const receipt = record({
  epoch: uuid,
  /** The write is in the feed once a cursor of the same epoch has reached this. */
  version: count,
  /** The stamp as it counted: never later than its arrival. */
  stamp: instant,
  now: instant,
});

export type Receipt = Infer<typeof receipt>;
