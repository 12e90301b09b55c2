import { accountScope } from '@coached/domain/sync/scope';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useRows } from '../sync/use-rows.ts';

interface Tags {
  /** Every tag in use, in order. */
  all: string[];
  of(clientId: string): string[];
}

export function useTags(): Tags {
  const rows = useRows(accountScope(useViewer().id), 'clientTags');
  return useMemo(() => {
    const byClient = new Map(rows.map(({ id, tags }) => [id, tags]));
    return {
      all: uniq(rows.flatMap(({ tags }) => tags)).sort((a, b) => a.localeCompare(b)),
      of: (clientId) => byClient.get(clientId) ?? [],
    };
  }, [rows]);
}
