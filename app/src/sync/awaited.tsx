import { NoAnswer } from '@coached/client/api';
import { StorageFailure } from '@coached/client/storage/failure';
import type { ReactNode } from 'react';
import { Loading } from '../ui/empty.tsx';
import { Failure } from '../ui/failure.tsx';
import { useClient, useSelected } from './use-client.ts';

/** Stands for rows that have yet to come from the server, and says so if they cannot. */
export function Awaited(): ReactNode {
  const client = useClient();
  const contact = useSelected(() => client.status().contact);
  if (contact === 'online' || contact === 'untried') return <Loading />;
  const error =
    contact === 'storageFailed' ? new StorageFailure(undefined) : new NoAnswer(undefined);
  return <Failure error={error} onRetry={() => void client.sync()} />;
}
