import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from './platform.ts';

/** Something that can be changed in the system's settings, so it is read again when the app wakes. */
export function usePermission<State>(
  name: string,
  read: () => Promise<State>,
): UseQueryResult<State> {
  const { network } = usePlatform();
  const query = useQuery({ queryKey: ['permission', name], queryFn: read, gcTime: 0 });
  const { refetch } = query;
  useEffect(() => network.onWake(() => void refetch({ cancelRefetch: false })), [network, refetch]);
  return query;
}
