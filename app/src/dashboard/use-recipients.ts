import type { Roster } from '@coached/domain/dashboard/routes';
import { intersection } from 'es-toolkit';
import { useState } from 'react';

const NOBODY: Roster = { clients: [], pending: [] };

interface Recipients {
  count: number;
  recipients: { clientIds: string[]; inviteIds: string[] };
  /** For a `ClientChooser`. */
  chooser: Roster & { chosen: string[]; onChange: (ids: string[]) => void };
}

/** The choice of clients and pending clients to assign to, starting with `to`. */
export function useRecipients(roster = NOBODY, to?: string): Recipients {
  const [chosen, onChange] = useState(to ? [to] : []);
  const among = (people: { id: string }[]): string[] =>
    intersection(
      chosen,
      people.map(({ id }) => id),
    );
  const [clientIds, inviteIds] = [among(roster.clients), among(roster.pending)];
  return {
    count: clientIds.length + inviteIds.length,
    recipients: { clientIds, inviteIds },
    chooser: { ...roster, chosen, onChange },
  };
}
