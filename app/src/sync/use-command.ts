import type { Work } from '@coached/client/sync/command';
import type { ActionInput, ActionName } from '@coached/domain/sync/actions';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import { useTranslation } from 'react-i18next';
import { useAttempt, useUndoable } from '../ui/use-attempt.ts';
import { useClient } from './use-client.ts';

/** Gives a function that does one action in a scope. */
export function useAct(
  scope: Scope,
): <Name extends ActionName>(action: Name, input: ActionInput<Name>) => Promise<void> {
  const client = useClient();
  return (action, input) => client.command((command) => command.act(scope, action, input));
}

/** Gives a function that runs a command, and shows a toast if it fails. */
export function useCommand(): (work: Work) => void {
  const client = useClient();
  const attempt = useAttempt();
  return (work) => attempt(client.command(work));
}

/** Gives a function that deletes a row, says so by its name, and offers to bring it back. */
export function useDeleteRow<Name extends EntityName>(
  scope: Scope,
  entity: Name,
): (row: Row<Name>, name: string) => void {
  const { t } = useTranslation();
  const client = useClient();
  const undoable = useUndoable();
  return (row, name) =>
    undoable(
      client.command((command) => command.delete(scope, entity, row.id)),
      t('app.removed', { name }),
      () => client.command((command) => command.create(scope, entity, row)),
    );
}
