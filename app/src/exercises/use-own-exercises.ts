import type { Exercise } from '@coached/domain/exercises/exercise';
import { accountScope, clientScope, type Scope } from '@coached/domain/sync/scope';
import { usePerson } from '../accounts/person.tsx';
import { useRole } from '../navigation/use-role.ts';
import { useClient } from '../sync/use-client.ts';
import { searchAmong, useExercises } from './use-exercises.ts';

/** Where the viewer's own exercises are, in the role that they are in. */
export function useOwnScope(): Scope {
  const { userId } = useClient();
  return useRole() === 'coach' ? accountScope(userId) : clientScope(userId);
}

/** The library's exercises under the viewer's own. */
export function useOwnExercises(): ReadonlyMap<string, Exercise> {
  return useExercises(useOwnScope());
}

export function useOwnSearch(): (name: string) => Exercise[] {
  const all = useOwnExercises();
  return (name) => (name.trim() === '' ? [] : searchAmong(all)(name));
}

/** Whose exercises are on screen: the person's, unless that is a coach at work on their own. */
export function useExerciseScope(): Scope {
  const { id, scope, isViewer } = usePerson();
  return useRole() === 'coach' && isViewer ? accountScope(id) : scope;
}
