import type { Tables } from '@coached/domain/sync/action';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import { zipObject } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { useAttempt } from '../ui/use-attempt.ts';
import { useClient, useSelected } from './use-client.ts';

const PAGE_ROWS = 50;

/** The loaded rows, in no order: the working set, and whatever of the shelf has been asked for. */
export function useRows<Name extends EntityName>(scope: Scope, entity: Name): readonly Row<Name>[] {
  return useSelected((client) => client.rows(scope, entity));
}

export function useRow<Name extends EntityName>(
  scope: Scope,
  entity: Name,
  id: string,
): Row<Name> | undefined {
  return useSelected((client) => client.rows(scope, entity).find((row) => row.id === id));
}

const together = weakMapMemoize((names: readonly EntityName[], ...rows: unknown[]) =>
  zipObject(names, rows),
);

/** Several entities' rows, as the same object until one of them changes. `names` must be a constant. */
export function useTables<Name extends EntityName>(
  scope: Scope,
  names: readonly Name[],
): Tables<Name> {
  const tables = useSelected((client) =>
    together(names, ...names.map((name) => client.rows(scope, name))),
  );
  // Each name was paired with its own rows.
  return tables as Tables<Name>;
}

/** Runs a load, if there is one, and tells when it is done. */
function useLoaded(load: (() => Promise<void>) | undefined): boolean {
  const attempt = useAttempt();
  const [finished, setFinished] = useState<{ load: unknown }>();
  useEffect(() => {
    if (!load) return undefined;
    // What is already in memory is painted first.
    const frame = requestAnimationFrame(() => attempt(load().then(() => setFinished({ load }))));
    return () => cancelAnimationFrame(frame);
  }, [attempt, load]);
  return !load || finished?.load === load;
}

/** Loads shelved rows from a day on, or through another, or of one group. Tells when it has. */
export function useShelf(
  scope: Scope,
  entity: EntityName,
  from: string,
  through?: string,
): boolean {
  const client = useClient();
  return useLoaded(
    useMemo(
      () =>
        client.hasShelf(scope, entity, from, through)
          ? undefined
          : () => client.loadShelf(scope, entity, from, through),
      [client, scope, entity, from, through],
    ),
  );
}

/** One row wherever it is shelved: undefined while it may still come, and null if there is none. */
export function useShelvedRow<Name extends EntityName>(
  scope: Scope,
  entity: Name,
  id: string,
): Row<Name> | null | undefined {
  const client = useClient();
  const arrived = useSelected(() => client.arrived(scope));
  const load = useCallback(
    async () => (arrived === 'nothing' ? undefined : client.loadRow(scope, entity, id)),
    [client, scope, entity, id, arrived],
  );
  const hasLooked = useLoaded(load) && arrived === 'everything';
  return useRow(scope, entity, id) ?? (hasLooked ? null : undefined);
}

export interface History<Name extends EntityName> {
  rows: readonly Row<Name>[];
  /** There are no older rows, here or still to come from the server. */
  isComplete: boolean;
  loadMore: () => void;
}

/** Rows for a list that scrolls back through all of history, a page at a time. */
export function useHistory<Name extends EntityName>(scope: Scope, entity: Name): History<Name> {
  const client = useClient();
  const attempt = useAttempt();
  const [hasMore, setHasMore] = useState(true);
  const loadMore = useCallback(
    () => attempt(client.loadOlder(scope, entity, PAGE_ROWS).then(setHasMore)),
    [attempt, client, scope, entity],
  );
  const rows = useRows(scope, entity);
  const isShort = rows.length < PAGE_ROWS;
  useEffect(() => (isShort ? loadMore() : undefined), [isShort, loadMore]);
  const hasArrived = useSelected(() => client.arrived(scope) === 'everything');
  return { rows, isComplete: hasArrived && !hasMore, loadMore };
}
