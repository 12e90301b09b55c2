import { notFound } from '@coached/domain/contract/problem';
import { type Enrollment, timetableForm } from '@coached/domain/programs/enrollment';
import { resumeEnrollment } from '@coached/domain/programs/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useCall } from '../../sync/use-call.ts';
import { useRow } from '../../sync/use-rows.ts';
import { useSchemaForm } from '../../ui/form.tsx';
import { PlacingFooter } from './placing-footer.tsx';
import { TimetableCard } from './timetable-card.tsx';

function ResumeForm({ id: enrollmentId, title, weekdays, time }: Enrollment): ReactNode {
  const { t } = useTranslation();
  const { id: clientId, today } = usePerson();
  const { control, handleSubmit } = useSchemaForm(timetableForm(weekdays.length), {
    startDate: today,
    weekdays,
    time,
  });
  const call = useCall(resumeEnrollment, useGo().back);
  const resume = handleSubmit((timetable) =>
    call.mutate({ clientId, enrollmentId, timetable, pauseCurrent: false }),
  );
  return (
    <DetailScreen
      title={title}
      subtitle={t('programs.when')}
      width="form"
      footer={
        <PlacingFooter
          label={t('programs.resumeProgram')}
          call={call}
          onPress={() => void resume()}
        />
      }
    >
      <TimetableCard control={control} earliest={today} outcome={t('programs.resumesWhereLeft')} />
    </DetailScreen>
  );
}

function Found({ enrollmentId }: { enrollmentId: string }): ReactNode {
  const enrollment = useRow(usePerson().scope, 'enrollments', enrollmentId);
  return enrollment ? <ResumeForm {...enrollment} /> : <DeadEnd problem={notFound} />;
}

export function ResumeScreen({
  enrollmentId,
  clientId,
}: {
  enrollmentId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <Found enrollmentId={enrollmentId} />
    </ForPerson>
  );
}
