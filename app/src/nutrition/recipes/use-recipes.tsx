import type { Recipe } from '@coached/domain/nutrition/recipe';
import { listRecipes } from '@coached/domain/nutrition/routes';
import { accountScope } from '@coached/domain/sync/scope';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { Unanswered } from '../../sync/answered.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';

interface Recipes {
  /** The viewer's own, then the bundled ones, which need a connection the first time. */
  recipes: Recipe[] | undefined;
  /** What to show until they are here. */
  waiting: ReactNode;
  /** Waits for them, or rejects if they cannot be had. */
  load(): Promise<Recipe[]>;
}

export function useRecipes(): Recipes {
  const { api, userId } = useClient();
  const own = useRows(accountScope(userId), 'recipes');
  const { data, error, refetch } = useQuery({
    queryKey: [listRecipes.path],
    queryFn: () => api.call(listRecipes, {}),
    staleTime: Infinity,
  });
  const recipes = useMemo(() => data && [...own, ...data.recipes], [own, data]);
  return {
    recipes,
    waiting: <Unanswered error={error} refetch={() => void refetch()} />,
    load: async () =>
      recipes ?? [...own, ...((await refetch({ throwOnError: true })).data?.recipes ?? [])],
  };
}
