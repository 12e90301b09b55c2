import { noAccess, notFound } from '@coached/domain/contract/problem';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { usePerson, useViewer } from '../accounts/person.tsx';
import { AwaitedScreen, DeadEnd } from '../navigation/dead-end.tsx';
import { useShelvedRow } from './use-rows.ts';

interface Props<Name extends EntityName> {
  entity: Name;
  id: string;
  /** The row is in the viewer's own account, rather than among the shown person's records. */
  own?: boolean;
  children: (row: Row<Name>) => ReactNode;
}

/** Shows a screen about one row, once that has been found. */
export function WithRow<Name extends EntityName>({
  entity,
  id,
  own,
  children,
}: Props<Name>): ReactNode {
  const account = accountScope(useViewer().id);
  const { scope } = usePerson();
  const row = useShelvedRow(own ? account : scope, entity, id);
  if (row) return children(row);
  return row === null ? <DeadEnd problem={own ? noAccess : notFound} /> : <AwaitedScreen />;
}
