import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { assignProgram } from '@coached/domain/programs/routes';
import { later } from '@coached/domain/time/instant';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ClientChooser } from '../../dashboard/client-chooser.tsx';
import { useClients } from '../../dashboard/use-clients.ts';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useCall } from '../../sync/use-call.ts';
import { useClient } from '../../sync/use-client.ts';
import { Loading } from '../../ui/empty.tsx';
import { Failure } from '../../ui/failure.tsx';
import { toast } from '../../ui/toast';
import { ProgramList } from '../program-list.tsx';
import { PlacingFooter } from './placing-footer.tsx';
import { useTimetable } from './use-timetable.tsx';
import { type Placeable, WithTrainingDays } from './with-training-days.tsx';

function AssignForm({
  program,
  days,
  clients,
  to,
}: Placeable & { clients: DashboardClient[]; to: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [enrollmentId] = useState(useClient().newId);
  const [clientIds, setClientIds] = useState(to ? [to] : []);
  const count = clientIds.length;
  // It may already be tomorrow where a client lives.
  const form = useTimetable(
    days,
    clients.map(({ today }) => today).reduce(later, usePerson().today),
  );
  const call = useCall(assignProgram, () => {
    toast.success(t('programs.assign.done', { count }));
    if (to) go.back();
    else go.toTab('Clients');
  });
  const assign = (): void =>
    form.submit((timetable) =>
      call.mutate({
        programId: program.id,
        enrollmentId,
        clientIds,
        timetable,
        pauseCurrent: false,
      }),
    );
  const label = count > 0 ? t('programs.assign.to', { count }) : t('programs.assign.choose');
  return (
    <DetailScreen
      title={t('programs.assign.title')}
      subtitle={program.title}
      width="form"
      fill
      footer={<PlacingFooter label={label} call={call} disabled={count === 0} onPress={assign} />}
    >
      <ClientChooser
        header={form.card}
        clients={clients}
        chosen={clientIds}
        onChange={setClientIds}
      />
    </DetailScreen>
  );
}

/** With no program it first asks which. `to` is a client who is already chosen. */
export function AssignScreen({ programId, to }: { programId?: string; to?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { data, error, refetch } = useClients();
  if (programId && data) {
    return (
      <WithTrainingDays programId={programId}>
        {(placeable) => <AssignForm {...placeable} clients={data.clients} to={to} />}
      </WithTrainingDays>
    );
  }
  const waiting = error ? <Failure error={error} onRetry={refetch} /> : <Loading />;
  return (
    <DetailScreen title={t('programs.assign.title')} width="form" fill>
      {programId ? (
        waiting
      ) : (
        <ProgramList onPick={(picked) => go.to('Assign', { programId: picked, to })} />
      )}
    </DetailScreen>
  );
}
