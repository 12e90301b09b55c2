import { validate } from '@coached/domain/contract/validate';
import { type ActionInput, type ActionName, actionOf } from '@coached/domain/sync/actions';
import { createRow, deleteRow } from '@coached/domain/sync/change';
import { type Edit, type EntityName, entityOf, type Row } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import type { Scope } from '@coached/domain/sync/scope';
import type { Intent } from '@coached/domain/sync/write';
import { callFor } from '@coached/domain/sync/write-routes';
import type { Operation } from '../storage/storage.ts';
import type { Draft } from '../store/drafts.ts';
import type { Device } from './device.ts';
import { outbox, UNTRIED } from './outbox.ts';
import type { Reading } from './reading.ts';
import { advance, readStamper, saveStamper } from './stamps.ts';

/** What a command can do. All of it is stored in one transaction, or none of it. */
export interface Command {
  create<Name extends EntityName>(scope: Scope, entity: Name, row: Row<Name>): void;
  edit<Name extends EntityName>(scope: Scope, entity: Name, id: string, fields: Edit<Name>): void;
  /**
   * Edits a row that is stored only once it is changed, and until then stands as `usual`. Its entity
   * must append, so that this leaves alone one that another device has stored meanwhile.
   */
  amend<Name extends EntityName>(
    scope: Scope,
    entity: Name,
    usual: Row<Name>,
    fields: Edit<Name>,
  ): void;
  delete(scope: Scope, entity: EntityName, id: string): void;
  act<Name extends ActionName>(scope: Scope, action: Name, input: ActionInput<Name>): void;
  readDraft<Value>(draft: Draft<Value>): Promise<Value | undefined>;
  setDraft<Value>(draft: Draft<Value>, value: Value | undefined): void;
}

/** Await nothing in it but `readDraft`. The client's rows are up to date while it runs. */
export type Work = (command: Command) => void | Promise<void>;

/** The row as the intent will leave it, or as it was if deleted, where the device has it loaded. */
function rowAfter(reading: Reading, scope: Scope, intent: Intent): AnyRow | undefined {
  if (intent.kind === 'action') return undefined;
  if (intent.kind === 'create') return intent.row;
  const row = reading.rows(scope, intent.entity).find(({ id }) => id === intent.id);
  return row && intent.kind === 'edit' ? { ...row, ...intent.fields } : row;
}

function subjectOf(intent: Intent, row: AnyRow | undefined): string {
  if (intent.kind === 'action') return actionOf(intent.action).subject(intent.input);
  const { parent, writes } = entityOf(intent.entity);
  if (writes?.onArrival) return intent.entity;
  const parentId = parent && row?.[parent.field];
  return typeof parentId === 'string' ? parentId : intent.id;
}

export function runCommand(device: Device, reading: Reading, work: Work): Promise<void> {
  return device.store.write(async (reader) => {
    const operations: Operation[] = [];
    let stamper = await readStamper(reader);

    function queue(scope: Scope, intent: Intent): void {
      stamper = advance(stamper, device.clock());
      const write = { writeId: device.newId(), stamp: stamper.stamp, scope, intent };
      const { route, input } = callFor(write);
      validate(route.input, input);
      const row = rowAfter(reading, scope, intent);
      if (row && intent.kind === 'edit') validate(entityOf(intent.entity).schema, row);
      const lane = `${scope} ${subjectOf(intent, row)}`;
      operations.push(
        outbox.put(write.writeId, { write, lane, sequence: stamper.sequence, delivery: UNTRIED }),
      );
    }

    await work({
      create: (scope, entity, row) => queue(scope, createRow(entity, row)),
      edit: (scope, entity, id, fields) => queue(scope, { kind: 'edit', entity, id, fields }),
      amend(scope, entity, usual, fields) {
        const { id } = usual;
        if (reading.rows(scope, entity).every((row) => row.id !== id))
          queue(scope, createRow(entity, usual));
        queue(scope, { kind: 'edit', entity, id, fields });
      },
      delete: (scope, entity, id) => queue(scope, deleteRow(entity, id)),
      act: (scope, action, input) => queue(scope, { kind: 'action', action, input }),
      readDraft: ({ table, id }) => table.get(reader, id),
      setDraft({ table, id }, value) {
        operations.push(value === undefined ? table.delete(id) : table.put(id, value));
      },
    });
    return [...operations, saveStamper(stamper)];
  });
}
