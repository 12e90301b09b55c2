import type { Row } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import { groupBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useRows } from '../sync/use-rows.ts';

interface Tags {
  /** Every tag in use, in order. */
  all: string[];
  of(clientId: string): string[];
}

function namesOf(rows: readonly Row<'clientTags'>[]): string[] {
  return uniq(rows.map(({ tag }) => tag)).sort((a, b) => a.localeCompare(b));
}

export function useTags(): Tags {
  const rows = useRows(accountScope(useViewer().id), 'clientTags');
  return useMemo(() => {
    const byClient = groupBy(rows, ({ clientId }) => clientId);
    return {
      all: namesOf(rows),
      of: (clientId) => namesOf(byClient[clientId] ?? []),
    };
  }, [rows]);
}
