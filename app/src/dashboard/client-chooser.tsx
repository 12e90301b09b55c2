import type { Invite } from '@coached/domain/coaching/routes';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { difference, union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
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
  const { field, matches, empty } = useClientSearch(roster);
  const people = [...matches.clients, ...matches.pending];
  const ids = people.map(({ id }) => id);
  const isNarrowed = ids.length > 1 && matches.clients.length < roster.clients.length;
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
          {isNarrowed && (
            <SwitchRow
              label={t('dashboard.chooseShown', { count: ids.length })}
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
