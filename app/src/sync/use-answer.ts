import { defineDraft } from '@coached/client/store/drafts';
import { isRefusal, noAccess } from '@coached/domain/contract/problem';
import type { Route } from '@coached/domain/contract/route';
import type { LiveEvent } from '@coached/domain/sync/live';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isEqual, throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useClient, useSelected } from './use-client.ts';

const LIVE_THROTTLE_MS = 500;

interface Options {
  /** Keeps the last answer on the device, to show when offline. Not for inputs without bound. */
  remember?: boolean;
  /** Asks again on these words of the socket's, and whenever some may have been missed. */
  live?: (event: LiveEvent) => boolean;
}

export interface Answer<Output> {
  /** With an error, this is the last answer that there was. */
  data: Output | undefined;
  error: Error | null;
  refetch: () => void;
}

/** A query's answer, or the last one under its key. That is forgotten once access is refused. */
export function useRemembered<Output>(
  queryKey: [path: string, input: object],
  remember: boolean | undefined,
  { data, error }: Omit<Answer<Output>, 'refetch'>,
): Output | undefined {
  const client = useClient();
  const id = `answer ${JSON.stringify(queryKey)}`;
  const isRefused = isRefusal(error, noAccess);
  const kept = isRefused ? undefined : data;
  useEffect(() => {
    const last = defineDraft<Output>(id);
    if (!remember || !(kept || isRefused) || isEqual(kept, client.draft(last))) return;
    // A full device is reported by sync; it is no reason to withhold the answer.
    client.command((command) => command.setDraft(last, kept)).catch(() => {});
  }, [client, id, remember, kept, isRefused]);
  return useSelected(() =>
    isRefused ? undefined : (data ?? client.draft(defineDraft<Output>(id))),
  );
}

/** The server's answer to a route, for screens that are not built on synced rows. */
export function useAnswer<Input extends object, Output>(
  route: Route<Input, Output, unknown>,
  input: NoInfer<Input>,
  { remember, live }: Options = {},
): Answer<Output> {
  const client = useClient();
  const queries = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: [route.path, input],
    queryFn: () => client.api.call(route, input),
  });

  useEffect(() => {
    if (!live) return undefined;
    async function askAgain(): Promise<void> {
      // An answer already on its way may be from before the change.
      const early =
        queries.isFetching({ queryKey: [route.path] }) > 0 && refetch({ cancelRefetch: false });
      // Waiting in either case lets all who heard the same event share one request.
      await early;
      await refetch({ cancelRefetch: false });
    }
    const refresh = throttle(() => void askAgain(), LIVE_THROTTLE_MS);
    const stop = client.onLive((event) => (event.type === 'connected' || live(event)) && refresh());
    return () => {
      stop();
      refresh.cancel();
    };
  }, [client, live, queries, refetch, route.path]);

  return {
    data: useRemembered([route.path, input], remember, { data, error }),
    error,
    refetch: () => void refetch(),
  };
}
