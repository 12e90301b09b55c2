import type { ReactNode } from 'react';
import { StaleBanner } from '../sync/stale-banner.tsx';
import { Loading } from '../ui/empty.tsx';
import { Failure } from '../ui/failure.tsx';
import { List } from '../ui/list.tsx';
import { CompactRow, TableHeadings, TableRow } from './client-rows.tsx';
import { useClientSearch } from './use-client-search.tsx';
import { useClients } from './use-clients.ts';

export function ClientList({
  asTable,
  currentId,
}: {
  asTable?: boolean;
  currentId?: string;
}): ReactNode {
  const { data, error, refetch } = useClients();
  const { field, matches, empty } = useClientSearch(data?.clients ?? []);
  if (!data) return error ? <Failure error={error} onRetry={refetch} /> : <Loading />;
  return (
    <>
      {error && <StaleBanner onRetry={refetch} />}
      {field}
      {asTable && matches.length > 0 && <TableHeadings />}
      <List
        items={matches}
        empty={empty}
        renderItem={(client) =>
          asTable ? (
            <TableRow client={client} />
          ) : (
            <CompactRow client={client} current={client.id === currentId} />
          )
        }
      />
    </>
  );
}
