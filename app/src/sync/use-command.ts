import type { Work } from '@coached/client/sync/command';
import type { ActionInput, ActionName } from '@coached/domain/sync/actions';
import type { Scope } from '@coached/domain/sync/scope';
import { useAttempt } from '../ui/use-attempt.ts';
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
