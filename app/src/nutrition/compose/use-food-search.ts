import type { Food } from '@coached/domain/nutrition/food';
import { createFoodSearch } from '@coached/domain/nutrition/food-search';
import { MAX_QUERY_LENGTH, searchFoods } from '@coached/domain/nutrition/routes';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';

const FAMILIAR_MATCHES = 5;

interface FoodSearch {
  foods: Food[];
  own: readonly Food[];
  state: 'waiting' | 'answered' | 'offline';
}

/** The user's own and lately eaten foods come first, and need no connection. The food table's follow. */
export function useFoodSearch(typed: string): FoodSearch {
  const { api, userId } = useClient();
  const own = useRows(accountScope(userId), 'foods');
  const entries = useRows(clientScope(userId), 'foodEntries');
  const searchFamiliar = useMemo(() => {
    const eaten = entries.flatMap(({ dish }) => dish.ingredients.map(({ food }) => food));
    return createFoodSearch(uniqBy([...own, ...eaten], ({ id }) => id));
  }, [own, entries]);

  const query = typed.trim().slice(0, MAX_QUERY_LENGTH);
  const { data, isError, isFetching } = useQuery({
    queryKey: [searchFoods.path, query],
    queryFn: () => api.call(searchFoods, { query }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  if (query === '') return { foods: [], own, state: 'waiting' };
  const foods = uniqBy(
    [...searchFamiliar(query, FAMILIAR_MATCHES), ...(data?.foods ?? [])],
    ({ id }) => id,
  );
  if (isFetching) return { foods, own, state: 'waiting' };
  return { foods, own, state: isError ? 'offline' : 'answered' };
}
