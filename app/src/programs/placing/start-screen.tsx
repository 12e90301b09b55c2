import { startProgram } from '@coached/domain/programs/routes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useCall } from '../../sync/use-call.ts';
import { useClient } from '../../sync/use-client.ts';
import { PlacingFooter } from './placing-footer.tsx';
import { useTimetable } from './use-timetable.tsx';
import { type Placeable, WithTrainingDays } from './with-training-days.tsx';

function StartForm({ program, days }: Placeable): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [enrollmentId] = useState(useClient().newId);
  const form = useTimetable(days, usePerson().today);
  const call = useCall(startProgram, () => go.toTab('Today'));
  const start = (): void =>
    form.submit((timetable) =>
      call.mutate({ programId: program.id, enrollmentId, timetable, pauseCurrent: false }),
    );
  return (
    <DetailScreen
      title={program.title}
      subtitle={t('programs.when')}
      width="form"
      footer={<PlacingFooter label={t('programs.startProgram')} call={call} onPress={start} />}
    >
      {form.card}
    </DetailScreen>
  );
}

export function StartScreen({ programId }: { programId: string }): ReactNode {
  return (
    <WithTrainingDays programId={programId}>
      {(placeable) => <StartForm {...placeable} />}
    </WithTrainingDays>
  );
}
