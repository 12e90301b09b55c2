import { noAccess } from '@coached/domain/contract/problem';
import { faultIn } from '@coached/domain/contract/validate';
import { clientScope, scope as scopeSchema } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { PersonProvider, useViewer } from '../accounts/person.tsx';
import { AwaitedScreen, DeadEnd } from '../navigation/dead-end.tsx';
import { useActingAs } from '../navigation/use-role.ts';
import { useClient, useSelected } from '../sync/use-client.ts';
import { useRow } from '../sync/use-rows.ts';
import { useVisit } from '../sync/use-visit.ts';

function Visit({ clientId, children }: { clientId: string; children: ReactNode }): ReactNode {
  const client = useClient();

  const scope = clientScope(clientId);

  useVisit(scope);
  const profile = useRow(scope, 'profiles', clientId);
  const isLost = useSelected(() => client.status().lost.includes(scope));
  useActingAs(profile && 'coach');
  if (profile) return <PersonProvider profile={profile}>{children}</PersonProvider>;
  return isLost ? <DeadEnd problem={noAccess} /> : <AwaitedScreen />;
}

/** Shows a screen for one of the viewer's clients, or with no `clientId`, for the viewer. */
export function ForPerson({
  clientId,
  children,
}: {
  clientId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const viewer = useViewer();
  if (!clientId || clientId === viewer.id) return children;
  if (faultIn(scopeSchema, clientScope(clientId))) return <DeadEnd problem={noAccess} />;
  return (
    <Visit key={clientId} clientId={clientId}>
      {children}
    </Visit>
  );
}
