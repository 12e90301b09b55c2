import { randomUUID } from 'node:crypto';
import type { Route } from '@coached/domain/contract/route';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import type { Intent } from '@coached/domain/sync/write';
import { callFor, writeRoutes } from '@coached/domain/sync/write-routes';
import type { TestPerson } from '../../harness/people.ts';
import type { TestServer } from '../../harness/server.ts';

export const SIGNED_IN = ['owner', 'coach', 'formerCoach', 'anotherCoach', 'stranger'] as const;
export const COACHES = ['coach', 'formerCoach', 'anotherCoach'] as const;
export const CLIENTS = ['owner', 'stranger'] as const;
export const EVERYONE = [...SIGNED_IN, 'nobody'] as const;

export type Caller = (typeof EVERYONE)[number];

/** The owner is a client, and the stranger is another. */
export type Cast = Record<(typeof SIGNED_IN)[number], TestPerson> & { server: TestServer };

/** Who may call one route. It is worked out by hand, and never from the route's own rule. */
export interface AccessCase {
  route: Route;
  allowed: readonly Caller[];
  /** Sets up what the call needs, and gives an input that is about the owner or their coach. */
  input(cast: Cast, caller: Caller): object | Promise<object>;
  /** The code with which an allowed call is still refused, where the input cannot be made to work. */
  refusedAs?: string;
  /** A call that goes through changes who is who, so the next needs a new cast. */
  recasts?: boolean;
}

/** A case for one of sync's write routes, by its name, such as "edit profiles". */
export function writeCase(
  name: string,
  allowed: readonly Caller[],
  write: (cast: Cast) => [Scope, Intent] | Promise<[Scope, Intent]>,
): AccessCase {
  const route = writeRoutes().find((each) => each.name === name);
  if (!route) throw new Error(`There is no route to ${name}`);
  return {
    route,
    allowed,
    async input(cast) {
      const [scope, intent] = await write(cast);
      return callFor({ writeId: randomUUID(), stamp: cast.server.clock(), scope, intent }).input;
    },
  };
}

/** The cases of a row in the coach's account, which nobody else may write. */
export function coachsOwnCases<Name extends EntityName>(
  entity: Name,
  row: Row<Name>,
  edit?: Partial<Row<Name>>,
) {
  const changes = [
    createRow(entity, row),
    ...(edit ? [editRow(entity, row.id, edit)] : []),
    deleteRow(entity, row.id),
  ];
  return changes.map((change) =>
    writeCase(`${change.kind} ${entity}`, ['coach'], ({ coach }) => [coach.account, change]),
  );
}
