import type { Schema } from '../contract/fields.ts';
import type { Claim } from '../contract/route.ts';
import type { Change } from './change.ts';
import type { EntityName, Row } from './entities.ts';
import type { Relation, ScopeKind } from './scope.ts';

export type Tables<Name extends EntityName> = { [Table in Name]: readonly Row<Table>[] };

/** Parts of one row that are smaller than a field. Each goes to its latest stamp, as a field does. */
export interface Contest {
  entity: EntityName;
  id: string;
  parts: string[];
}

/**
 * Something a user does that changes several rows and works offline. It travels as one write:
 * the device lays `run` over its store, and the server runs it again and commits the result.
 * Running it on its own result must change nothing, as a device does so when a reply is lost.
 */
export interface Action<Input = object, Reads extends EntityName = EntityName> {
  summary: string;
  input: Schema<Input>;
  by: readonly Relation[];
  /** Where it may be done. Left out, in a client's scope. */
  scopes?: readonly ScopeKind[];
  /** What else its doer must be. */
  claims?(input: Input): Claim[];
  /** `run` gets the working set of these. */
  reads: readonly Reads[];
  /** It gets only these rows, wherever they are shelved, in place of the working set. */
  rowIds?(input: Input): string[];
  /** The id of the row that it is about, so that writes to that row are sent in order. */
  subject(input: Input): string;
  contests?(input: Input): Contest;
  /** `lost` are the contested parts that a later write has set. */
  run(tables: Tables<Reads>, input: Input, lost?: readonly string[]): Change[];
}

export function defineAction<Input, const Reads extends EntityName>(
  action: Action<Input, Reads>,
): Action<Input, Reads> {
  return action;
}
