import {
  type CalendarWorkout,
  firstFreeDay,
  isOnBreak,
  replanStart,
  type StandingEnrollment,
} from '@coached/domain/programs/overview';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useAct } from '../../sync/use-command.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { EnrollmentMenu } from './enrollment-menu.tsx';
import { PauseDialog } from './pause-dialog.tsx';

interface Props {
  enrollment: StandingEnrollment;
  workouts: CalendarWorkout[];
}

export function EnrollmentCard({ enrollment, workouts }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const attempt = useAttempt();
  const { scope, today, clientId } = usePerson();
  const act = useAct(scope);
  const [isPausing, setPausing] = useState(false);
  const { id: enrollmentId, title, standing, stateFrom, weekdays, time } = enrollment;
  const progress = { done: workouts.filter(({ done }) => done).length, total: workouts.length };
  const date = useDates().day(stateFrom, 'short');
  const isAway = isOnBreak(enrollment, today);

  function resume(): void {
    if (!isAway) return go.to('ResumeProgram', { enrollmentId, clientId });
    const startDate = firstFreeDay(workouts, today);
    attempt(act('replanEnrollment', { enrollmentId, from: today, startDate, weekdays, time }));
  }

  return (
    <Card role="group" aria-label={title}>
      <Row gap={4}>
        <Stack gap={2} grow>
          <Text variant="strong" level={2}>
            {title}
          </Text>
          <Caption>
            {facts(
              t(isAway ? 'programs.pause.until' : `programs.standings.${standing}`, { date }),
              standing === 'active' && t('app.doneOf', progress),
            )}
          </Caption>
        </Stack>
        {standing === 'paused' || isAway ? (
          <Button label={t('programs.resume')} icon={Play} onPress={resume} />
        ) : (
          <Button
            label={t('programs.pause.action')}
            icon={Pause}
            onPress={() => setPausing(true)}
          />
        )}
        <EnrollmentMenu
          enrollment={enrollment}
          startDate={replanStart(enrollment, workouts, today)}
        />
      </Row>
      {standing === 'active' && (
        <ProgressBar
          label={t('programs.workoutsDone')}
          value={progress.done}
          max={progress.total}
        />
      )}
      {isPausing && <PauseDialog enrollment={enrollment} onClose={() => setPausing(false)} />}
    </Card>
  );
}
