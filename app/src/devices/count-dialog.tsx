import { countableAs } from '@coached/domain/devices/workout';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { usePlan } from '../programs/plan/use-plan.ts';
import { useCommand } from '../sync/use-command.ts';
import { useDates } from '../time/use-dates.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Text } from '../ui/text.tsx';

export function CountDialog({ log, onClose }: { log: WorkoutLog; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const run = useCommand();
  const { scope, today } = usePerson();
  const candidates = countableAs(usePlan().workouts, log.date);

  function countAs(scheduledWorkoutId: string | null): void {
    run((command) => command.edit(scope, 'workoutLogs', log.id, { scheduledWorkoutId }));
    onClose();
  }

  return (
    <Dialog title={t('devices.count.action')} onClose={onClose}>
      {candidates.length > 0 ? (
        <Card flush>
          {candidates.map(({ id, title, date }) => (
            <ListRow
              key={id}
              title={title}
              detail={dates.near(date, today)}
              onPress={() => countAs(id)}
            />
          ))}
        </Card>
      ) : (
        <Text color="muted">{t('devices.count.none')}</Text>
      )}
      {log.scheduledWorkoutId !== null && (
        <Button label={t('devices.count.undo')} onPress={() => countAs(null)} />
      )}
    </Dialog>
  );
}
