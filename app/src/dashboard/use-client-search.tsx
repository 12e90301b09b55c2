import { nameMatches } from '@coached/domain/accounts/profile';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { SearchField } from '../ui/search-field.tsx';

const SEARCH_FROM_CLIENTS = 6;

interface ClientSearch {
  field: ReactNode;
  matches: DashboardClient[];
  /** What to show when there is no match, or no client at all. */
  empty: ReactElement;
}

export function useClientSearch(clients: readonly DashboardClient[]): ClientSearch {
  const { t } = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const count = clients.length;
  return {
    field: count >= SEARCH_FROM_CLIENTS && (
      <SearchField label={t('dashboard.search', { count })} value={query} onChangeText={setQuery} />
    ),
    matches: clients.filter((client) => nameMatches(client, query)),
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
