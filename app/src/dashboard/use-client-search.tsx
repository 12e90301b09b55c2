import { nameMatches } from '@coached/domain/accounts/profile';
import type { Roster } from '@coached/domain/dashboard/routes';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { useFound } from '../ui/use-found.ts';
import { useTags } from './use-tags.ts';

const SEARCH_FROM_CLIENTS = 6;

export interface ClientSearch {
  field: ReactNode;
  isSearching: boolean;
  /** By name or by tag. */
  matches: Roster;
  /** What to show when there is no match, or no client at all. */
  empty: ReactElement;
}

export function useClientSearch({
  clients = [],
  pending = [],
}: Partial<Roster> = {}): ClientSearch {
  const { t } = useTranslation();
  const go = useGo();
  const tags = useTags();
  const [query, setQuery] = useState('');
  const count = clients.length + pending.length;
  const fits = (...words: (string | null)[]): boolean =>
    nameMatches({ displayName: words.join('\n') }, query);
  const matches = {
    clients: clients.filter(({ id, displayName }) => fits(displayName, ...tags.of(id))),
    pending: pending.filter(({ name, email }) => fits(name, email)),
  };
  useFound(query, matches.clients.length + matches.pending.length);
  return {
    field: (count >= SEARCH_FROM_CLIENTS || query !== '') && (
      <SearchField label={t('dashboard.search', { count })} value={query} onChangeText={setQuery} />
    ),
    isSearching: query.trim() !== '',
    matches,
    empty:
      count > 0 ? (
        <Empty icon={SearchX} tone="neutral" title={t('dashboard.noMatch')} />
      ) : (
        <Empty icon={Users} title={t('dashboard.noClients')} text={t('dashboard.noClientsHint')}>
          <Button
            label={t('dashboard.inviteFirst')}
            kind="primary"
            onPress={() => go.to('Invite')}
          />
        </Empty>
      ),
  };
}
