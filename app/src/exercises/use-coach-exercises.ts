import type { Exercise } from '@coached/domain/exercises/exercise';
import { createExerciseSearch } from '@coached/domain/exercises/search';
import { accountScope, type Scope } from '@coached/domain/sync/scope';
import { usePerson } from '../accounts/person.tsx';
import { useRole } from '../navigation/use-role.ts';
import { useClient } from '../sync/use-client.ts';
import { useExercises } from './use-exercises.ts';

/** The library's exercises under the coach's own. */
export function useCoachExercises(): ReadonlyMap<string, Exercise> {
  return useExercises(accountScope(useClient().userId));
}

const searches = new WeakMap<object, ReturnType<typeof createExerciseSearch>>();

/** Every day of a program may ask: they share one index. */
export function useCoachSearch(): (name: string) => Exercise[] {
  const all = useCoachExercises();
  return (name) => {
    if (name.trim() === '') return [];
    const search = searches.get(all) ?? createExerciseSearch([...all.values()]);
    searches.set(all, search);
    return search(name);
  };
}

/** Whose exercises are on screen: the person's, unless that is a coach at work on their own. */
export function useExerciseScope(): Scope {
  const { id, scope, isViewer } = usePerson();
  return useRole() === 'coach' && isViewer ? accountScope(id) : scope;
}
