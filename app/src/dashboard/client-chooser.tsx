import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Portrait } from '../accounts/portrait.tsx';
import { facts } from '../strings/facts.ts';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { useClientSearch } from './use-client-search.tsx';
import { useClientWords } from './use-clients.ts';

interface Props {
  header: ReactNode;
  clients: DashboardClient[];
  chosen: string[];
  onChange: (clientIds: string[]) => void;
}

export function ClientChooser({ header, clients, chosen, onChange }: Props): ReactNode {
  const wordsOf = useClientWords();
  const { field, matches, empty } = useClientSearch(clients);
  return (
    <List
      items={matches}
      empty={empty}
      header={
        <>
          {header}
          {field}
        </>
      }
      renderItem={(client) => (
        <ListRow
          leading={<Portrait of={client} />}
          title={client.displayName}
          detail={facts(wordsOf(client).program, wordsOf(client).week)}
          checked={chosen.includes(client.id)}
          onPress={() => onChange(xor(chosen, [client.id]))}
        />
      )}
    />
  );
}
