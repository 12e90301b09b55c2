import { defineDraft } from '@coached/client/store/drafts';
import type { Route } from '@coached/domain/contract/route';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useClient, useDraft } from './use-client.ts';

const LIVE_THROTTLE_MS = 500;

interface Options {
  /** Keeps the last answer on the device, to show when offline. Not for inputs without bound. */
  remember?: boolean;
  /** Asks again whenever a scope that the user can read moves. */
  live?: boolean;
}

export interface Answer<Output> {
  /** With an error, this is the last answer that there was. */
  data: Output | undefined;
  error: Error | null;
  refetch: () => void;
}

/** The server's answer to a route, for screens that are not built on synced rows. */
export function useAnswer<Input extends object, Output>(
  route: Route<Input, Output, unknown>,
  input: NoInfer<Input>,
  { remember, live }: Options = {},
): Answer<Output> {
  const client = useClient();
  const queries = useQueryClient();
  const last = defineDraft<Output>(`answer ${route.path} ${JSON.stringify(input)}`);
  const { data, error, refetch } = useQuery({
    queryKey: [route.path, input],
    async queryFn() {
      const output = await client.api.call(route, input);
      // A full device is reported by sync; it is no reason to withhold the answer.
      if (remember) client.command((command) => command.setDraft(last, output)).catch(() => {});
      return output;
    },
  });

  useEffect(() => {
    if (!live) return undefined;
    async function askAgain(): Promise<void> {
      // An answer already on its way may be from before the change.
      if (queries.isFetching({ queryKey: [route.path] })) await refetch({ cancelRefetch: false });
      await refetch({ cancelRefetch: false });
    }
    const refresh = throttle(() => void askAgain(), LIVE_THROTTLE_MS);
    const stop = client.onLive(
      ({ type }) => (type === 'moved' || type === 'connected') && refresh(),
    );
    return () => {
      stop();
      refresh.cancel();
    };
  }, [client, live, queries, refetch, route.path]);

  const remembered = useDraft(last);
  return { data: data ?? remembered, error, refetch: () => void refetch() };
}
