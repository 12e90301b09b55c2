import type { Invite } from '@coached/domain/coaching/routes';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import type { ReactNode } from 'react';
import { PendingRow } from '../coaching/pending/pending-row.tsx';
import { useGo } from '../navigation/use-go.ts';
import { List } from '../ui/list.tsx';
import { useIsWide } from '../ui/theme.ts';
import { Needs } from './needs/needs.tsx';
import { ArrangementBar } from './roster/arrangement-bar.tsx';
import { CompactRow, type OpenClient } from './roster/compact-row.tsx';
import { TableHeadings, TableRow } from './roster/table.tsx';
import { useArrangement } from './use-arrangement.ts';
import type { ClientSearch } from './use-client-search.tsx';

const HEADINGS = { id: 'headings' };

interface Props {
  search: ClientSearch;
  asTable?: boolean;
  /** Beside an open client, the list leaves out who needs the coach. */
  open?: OpenClient;
}

export function ClientList({
  search: { matches, empty, isSearching },
  asTable,
  open,
}: Props): ReactNode {
  const go = useGo();
  const { apply, tag } = useArrangement();
  const across = useIsWide() ? 2 : 1;
  const clients = apply(matches.clients);

  function row(item: DashboardClient | Invite | typeof HEADINGS): ReactNode {
    if ('code' in item)
      return (
        <PendingRow invite={item} onPress={() => go.to('PendingClient', { inviteId: item.id })} />
      );
    if (!('days' in item)) return <TableHeadings />;
    return asTable ? <TableRow client={item} /> : <CompactRow client={item} open={open} />;
  }

  return (
    <List
      items={[
        ...(asTable && clients.length > 0 ? [HEADINGS] : []),
        ...clients,
        ...(tag ? [] : matches.pending),
      ]}
      renderItem={row}
      currentId={open?.clientId}
      empty={empty}
      header={
        matches.clients.length > 0 &&
        !isSearching && (
          <>
            {!open && <Needs clients={clients} across={asTable ? 3 : across} />}
            <ArrangementBar asTable={asTable} />
          </>
        )
      }
    />
  );
}
