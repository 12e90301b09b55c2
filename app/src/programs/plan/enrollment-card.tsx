import type { CalendarWorkout, PlanOverview } from '@coached/domain/programs/overview';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Caption, Text } from '../../ui/text.tsx';

interface Props {
  enrollment: PlanOverview['enrollments'][number];
  workouts: CalendarWorkout[];
}

export function EnrollmentCard({ enrollment, workouts }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const { scope, today, clientId } = usePerson();
  const [isPausing, setPausing] = useState(false);
  const { id: enrollmentId, title, standing, stateFrom } = enrollment;
  const progress = { done: workouts.filter(({ done }) => done).length, total: workouts.length };
  const date = useDates().day(stateFrom, 'short');
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Stack gap={2} grow>
          <Text variant="strong" level={2}>
            {title}
          </Text>
          <Caption>
            {facts(
              t(`programs.standings.${standing}`, { date }),
              standing === 'active' && t('app.doneOf', progress),
            )}
          </Caption>
        </Stack>
        {standing === 'paused' ? (
          <Button
            label={t('programs.resume')}
            icon={Play}
            onPress={() => go.to('ResumeProgram', { enrollmentId, clientId })}
          />
        ) : (
          <Button
            label={t('programs.pause.action')}
            icon={Pause}
            onPress={() => setPausing(true)}
          />
        )}
      </Row>
      {standing === 'active' && (
        <ProgressBar
          label={t('programs.workoutsDone')}
          value={progress.done}
          max={progress.total}
        />
      )}
      {isPausing && (
        <Confirm
          title={t('programs.pause.title', { title })}
          text={t('programs.pause.text')}
          confirm={t('programs.pause.action')}
          onConfirm={() =>
            client.command((command) =>
              command.act(scope, 'pauseEnrollment', { enrollmentId, from: today }),
            )
          }
          onClose={() => setPausing(false)}
        />
      )}
    </Card>
  );
}
