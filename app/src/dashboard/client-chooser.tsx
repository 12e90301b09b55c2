import type { Invite } from '@coached/domain/coaching/routes';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { difference, partition, union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../accounts/portrait.tsx';
import { PendingRow } from '../coaching/pending/pending-row.tsx';
import { facts } from '../strings/facts.ts';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { SwitchRow } from '../ui/switch-row.tsx';
import { useClientSearch } from './use-client-search.tsx';
import { useClientWords } from './use-clients.ts';

interface Props {
  header: ReactNode;
  clients: DashboardClient[];
  /** Left out where only those who have joined can be chosen. */
  pending?: Invite[];
  chosen: string[];
  onChange: (ids: string[]) => void;
}

export function ClientChooser({ header, chosen, onChange, ...roster }: Props): ReactNode {
  const { t } = useTranslation();
  const wordsOf = useClientWords();
  const { field, matches, empty, isSearching } = useClientSearch(roster);
  // Whoever came already chosen stands first, where that can be seen.
  const [given] = useState(chosen);
  const people = partition([...matches.clients, ...matches.pending], ({ id }) =>
    given.includes(id),
  ).flat();
  const ids = people.map(({ id }) => id);
  const check = (id: string): { checked: boolean; onPress: () => void } => ({
    checked: chosen.includes(id),
    onPress: () => onChange(xor(chosen, [id])),
  });
  return (
    <List
      items={people}
      empty={empty}
      header={
        <>
          {header}
          {field}
          {ids.length > 1 && (
            <SwitchRow
              label={
                isSearching
                  ? t('dashboard.chooseShown', { count: ids.length })
                  : t('dashboard.chooseAll')
              }
              value={difference(ids, chosen).length === 0}
              onChange={(isAll) => onChange((isAll ? union : difference)(chosen, ids))}
            />
          )}
        </>
      }
      renderItem={(person) =>
        'code' in person ? (
          <PendingRow invite={person} {...check(person.id)} />
        ) : (
          <ListRow
            leading={<Portrait of={person} />}
            title={person.displayName}
            detail={facts(wordsOf(person).program, wordsOf(person).week)}
            {...check(person.id)}
          />
        )
      }
    />
  );
}
