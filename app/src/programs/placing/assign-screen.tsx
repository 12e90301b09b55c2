import type { Roster } from '@coached/domain/dashboard/routes';
import { assignProgram } from '@coached/domain/programs/routes';
import { addDays, isDay } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ClientChooser } from '../../dashboard/client-chooser.tsx';
import { useClients } from '../../dashboard/use-clients.ts';
import { useRecipients } from '../../dashboard/use-recipients.ts';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { UnsavedGuard } from '../../navigation/unsaved-guard.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Unanswered } from '../../sync/answered.tsx';
import { useCall } from '../../sync/use-call.ts';
import { useClient } from '../../sync/use-client.ts';
import { Row } from '../../ui/layout.tsx';
import { Select } from '../../ui/select.tsx';
import { toast } from '../../ui/toast';
import { useWeekOptions } from '../editor/slot-fields.tsx';
import { ProgramList } from '../program-list.tsx';
import { PlacingFooter } from './placing-footer.tsx';
import { useTimetable } from './use-timetable.tsx';
import { type Placeable, WithTrainingDays } from './with-training-days.tsx';

interface Params {
  /** Left out, the screen first asks which. */
  programId?: string;
  /** A client who is already chosen. */
  to?: string;
  /** The last day of the plan that this one is to follow. */
  after?: string;
}

function AssignForm({
  program,
  days,
  roster,
  to,
  after,
}: Placeable & Omit<Params, 'programId'> & { roster: Roster }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [enrollmentId] = useState(useClient().newId);
  const { count, recipients, chooser, firstDay, isChanged } = useRecipients(roster, to);
  const [firstWeek, setFirstWeek] = useState(1);
  const weeks = useWeekOptions(days.at(-1)?.week ?? 1);
  const remaining = useMemo(() => days.filter(({ week }) => week >= firstWeek), [days, firstWeek]);
  const form = useTimetable(remaining, usePerson().today, {
    firstWeek,
    from: after && isDay(after) ? later(addDays(after, 1), firstDay) : firstDay,
  });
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
        ...recipients,
        firstWeek,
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
        header={
          <>
            {weeks.length > 1 && (
              <Row>
                <Select
                  showsLabel
                  label={t('programs.assign.fromWeek')}
                  options={weeks}
                  value={firstWeek}
                  onChange={setFirstWeek}
                />
              </Row>
            )}
            {form.card}
          </>
        }
        {...chooser}
      />
      <UnsavedGuard when={isChanged || form.isDirty} saving={call} />
    </DetailScreen>
  );
}

export function AssignScreen({ programId, ...params }: Params): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { data, error, refetch } = useClients();
  if (programId && data) {
    return (
      <WithTrainingDays programId={programId}>
        {(placeable) => <AssignForm {...placeable} roster={data} {...params} />}
      </WithTrainingDays>
    );
  }
  return (
    <DetailScreen title={t('programs.assign.title')} width="form" fill>
      {programId ? (
        <Unanswered error={error} refetch={refetch} />
      ) : (
        <ProgramList onPick={(picked) => go.to('Assign', { ...params, programId: picked })} />
      )}
    </DetailScreen>
  );
}
