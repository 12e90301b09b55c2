import type { Route } from '@coached/domain/contract/route';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useClient } from '../sync/use-client.ts';

const ANSWERS = /^\/api\/(communities|posts|replies|blocks)/;

/** Gives the function that asks again for all that is on screen of communities. */
export function useRefresh(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(
    () =>
      queries.invalidateQueries({
        predicate: ({ queryKey: [path] }) => ANSWERS.test(String(path)),
      }),
    [queries],
  );
}

/** Gives a function that makes a call, which needs a connection, and resolves once its result shows. */
export function useCommunityCall(): <Input extends object>(
  route: Route<Input, unknown, unknown>,
  input: NoInfer<Input>,
) => Promise<void> {
  const { api } = useClient();
  const refresh = useRefresh();
  return useCallback((route, input) => api.call(route, input).then(refresh), [api, refresh]);
}
