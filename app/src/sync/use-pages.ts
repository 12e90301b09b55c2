import type { Route } from '@coached/domain/contract/route';
import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { type Answer, useRemembered } from './use-answer.ts';
import { useClient } from './use-client.ts';

interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Pages<Item> extends Answer<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

function itemsOf<Item extends { id: string }>({ pages }: { pages: Page<Item>[] }): Item[] {
  return uniqBy(
    pages.flatMap(({ items }) => items),
    ({ id }) => id,
  );
}

/** A long list of the server's, a page at a time. */
export function usePages<Input extends { cursor?: string }, Item extends { id: string }>(
  route: Route<Input, Page<Item>, unknown>,
  input: NoInfer<Input>,
  { remember }: { remember?: boolean } = {},
): Pages<Item> {
  const { api } = useClient();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [route.path, input],
    queryFn: ({ pageParam }) => api.call(route, { ...input, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: itemsOf<Item>,
  });
  return {
    data: useRemembered([route.path, input], remember, { data, error }),
    error,
    refetch: () => void refetch(),
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
