import type { Roster } from '@coached/domain/dashboard/routes';
import type { Day } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { compact, intersection, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { usePerson } from '../accounts/person.tsx';

const NOBODY: Roster = { clients: [], pending: [] };

interface Recipients {
  count: number;
  recipients: { clientIds: string[]; inviteIds: string[] };
  /** For a `ClientChooser`. */
  chooser: Roster & { chosen: string[]; onChange: (ids: string[]) => void };
  /** The first day that is not over for `to`, or else for any client. */
  firstDay: Day;
  isChanged: boolean;
}

/** The choice of clients and pending clients to assign to, starting with `to`. */
export function useRecipients({ clients, pending } = NOBODY, to?: string): Recipients {
  const given = compact([to]);
  const [chosen, onChange] = useState(given);
  const among = (people: { id: string }[]): string[] =>
    intersection(
      chosen,
      people.map(({ id }) => id),
    );
  const [clientIds, inviteIds] = [among(clients), among(pending)];
  return {
    count: clientIds.length + inviteIds.length,
    recipients: { clientIds, inviteIds },
    chooser: { clients, pending, chosen, onChange },
    firstDay: clients
      .filter(({ id }) => !to || id === to)
      .map(({ today }) => today)
      .reduce(later, usePerson().today),
    isChanged: !isEqual(chosen, given),
  };
}
