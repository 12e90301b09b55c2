import type { Route } from '@coached/domain/contract/route';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useIsLooking } from '../navigation/use-is-looking.ts';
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

/** A screen stays mounted while it is covered, for days in the case of a tab. */
export function useRefreshOnReturn(): void {
  const refresh = useRefresh();
  const isLooking = useIsLooking();
  const wasAway = useRef(false);
  useEffect(() => {
    if (isLooking && wasAway.current) void refresh();
    wasAway.current = !isLooking;
  }, [isLooking, refresh]);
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
