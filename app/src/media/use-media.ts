import { isRefusal, noAccess } from '@coached/domain/contract/problem';
import { useQuery } from '@tanstack/react-query';
import { useClient } from '../sync/use-client.ts';

const RETRY_MS = 5000;

export interface Media {
  uri: string | undefined;
  /** Why there is no address. It is tried again by itself, unless access was refused. */
  error: Error | null;
  /** Gets a new address, for when a player finds that this one has expired. */
  renew: () => unknown;
}

/** Where to read a file from: this device if it is here, or else the server. */
export function useMedia(key: string): Media {
  const { media } = useClient();
  const { data, error, refetch } = useQuery({
    queryKey: ['media', key],
    queryFn: () => media.uriOf(key),
    // An address holds while it is on screen, and is not trusted after that.
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.error && !isRefusal(state.error, noAccess) ? RETRY_MS : false,
  });
  return { uri: data, error, renew: refetch };
}
