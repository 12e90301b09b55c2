import { noAccess } from '@coached/domain/contract/problem';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useViewer } from '../../accounts/person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { useShelvedRow } from '../../sync/use-rows.ts';

interface Props<Name extends EntityName> {
  entity: Name;
  id: string;
  children: (row: Row<Name>) => ReactNode;
}

/** Shows a screen about a row of the viewer's own account. */
export function WithOwn<Name extends EntityName>({ entity, id, children }: Props<Name>): ReactNode {
  const row = useShelvedRow(accountScope(useViewer().id), entity, id);
  if (row) return children(row);
  return row === null ? <DeadEnd problem={noAccess} /> : <AwaitedScreen />;
}
