import { kebabCase, lowerCase, memoize, pick } from 'es-toolkit';
import { instant, record, rowId, uuid } from '../contract/fields.ts';
import type { SignedInRoute } from '../contract/route.ts';
import { claimsToName } from '../media/key.ts';
import { message } from '../strings/message.ts';
import { ACTION_NAMES, type ActionName, actionOf } from './actions.ts';
import { ENTITY_NAMES, type EntityName, entityOf } from './entities.ts';
import type { AnyRow } from './entity.ts';
import { kindOf, scope, type ScopeKind } from './scope.ts';
import { type Intent, receipt, type Receipt, type Write } from './write.ts';

/** The union of all write routes' inputs; each route's schema holds the parts that it reads. */
export type WriteInput = Omit<Write, 'intent'> & {
  id: string;
  row: AnyRow;
  fields: Record<string, unknown>;
  input: object;
};

export interface WriteRoute extends SignedInRoute<WriteInput, Receipt> {
  name: string;
  intentOf(input: WriteInput): Intent;
}

type Parts = Parameters<typeof record>[0];

function writeInput(parts: Parts): WriteRoute['input'] {
  // See WriteInput: `intentOf` reads only the parts given here.
  return record({
    scope,
    writeId: uuid,
    stamp: instant,
    ...parts,
  }) as unknown as WriteRoute['input'];
}

function scopeOfKind(kinds: readonly ScopeKind[]): typeof scope {
  return scope.test('kind', message('form.invalid'), (value) => kinds.includes(kindOf(value)));
}

function entityRoutes(entity: EntityName): WriteRoute[] {
  const { schema, scopes, writes, media = [] } = entityOf(entity);
  if (!writes) return [];
  const path = `/api/scopes/:scope/${kebabCase(entity)}` as const;
  const home = scopeOfKind(scopes);
  const shared: Pick<WriteRoute, 'output' | 'access'> = {
    output: receipt,
    access: {
      role: writes.role ?? 'any',
      claims(input) {
        const values: Record<string, unknown> = {
          ...pick(input, ['id']),
          ...input.row,
          ...input.fields,
        };
        return [
          { scope: input.scope, as: writes.by },
          ...media.flatMap((field) => claimsToName(values[field])),
          ...(writes.claims?.(values) ?? []),
        ];
      },
    },
  };
  // Rules that span fields are checked on the edited row, not on the edit.
  const fields = record(schema.pick([...writes.edit]).fields).partial();
  const create: WriteRoute = {
    ...shared,
    name: `create ${entity}`,
    summary: `Add to ${lowerCase(entity)}`,
    method: 'POST',
    path,
    input: writeInput({ scope: home, row: schema }),
    intentOf: ({ row }) => ({ kind: 'create', entity, id: row.id, row }),
  };
  const edit: WriteRoute = {
    ...shared,
    name: `edit ${entity}`,
    summary: `Change fields of one of ${lowerCase(entity)}`,
    method: 'PATCH',
    path: `${path}/:id`,
    input: writeInput({ scope: home, id: rowId, fields }),
    intentOf: (input) => ({ kind: 'edit', entity, id: input.id, fields: input.fields }),
  };
  const remove: WriteRoute = {
    ...shared,
    name: `delete ${entity}`,
    summary: `Delete one of ${lowerCase(entity)}`,
    method: 'DELETE',
    path: `${path}/:id`,
    input: writeInput({ scope: home, id: rowId }),
    intentOf: ({ id }) => ({ kind: 'delete', entity, id }),
  };
  return [
    ...(writes.create ? [create] : []),
    ...(writes.edit.length > 0 ? [edit] : []),
    ...(writes.delete ? [remove] : []),
  ];
}

function actionRoute(action: ActionName): WriteRoute {
  const { summary, input, by, scopes = ['client'] } = actionOf(action);
  return {
    name: `action ${action}`,
    summary,
    method: 'POST',
    path: `/api/scopes/:scope/actions/${kebabCase(action)}`,
    input: writeInput({ scope: scopeOfKind(scopes), input }),
    output: receipt,
    access: {
      role: 'any',
      claims: (write) => [
        { scope: write.scope, as: by },
        ...(actionOf(action).claims?.(write.input) ?? []),
      ],
    },
    intentOf: (write) => ({ kind: 'action', action, input: write.input }),
  };
}

// Built when first needed, so that a device's first write does not wait for every schema.
const routesOfEntity = memoize(entityRoutes);
const routeOfAction = memoize(actionRoute);

export function writeRoutes(): WriteRoute[] {
  return [...ENTITY_NAMES.flatMap(routesOfEntity), ...ACTION_NAMES.map(routeOfAction)];
}

function partsOf(intent: Intent): Partial<WriteInput> {
  switch (intent.kind) {
    case 'create':
      return { row: intent.row };
    case 'edit':
      return { id: intent.id, fields: intent.fields };
    case 'delete':
      return { id: intent.id };
    case 'action':
      return { input: intent.input };
  }
}

/** The REST call that carries a write. */
export function callFor({ intent, ...envelope }: Write): { route: WriteRoute; input: WriteInput } {
  const name = `${intent.kind} ${intent.kind === 'action' ? intent.action : intent.entity}`;
  const route =
    intent.kind === 'action'
      ? routeOfAction(intent.action)
      : routesOfEntity(intent.entity).find((candidate) => candidate.name === name);
  if (!route) throw new Error(`A device may not ${name}`);
  // See WriteInput: these are the parts that this route's schema holds.
  return { route, input: { ...envelope, ...partsOf(intent) } as WriteInput };
}
