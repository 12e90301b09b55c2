import { areTwins } from '@coached/domain/devices/duplicates';
import { countableAs, countableSpan } from '@coached/domain/devices/workout';
import { completedIds, type WorkoutLog } from '@coached/domain/workouts/log';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { usePlan } from '../programs/plan/use-plan.ts';
import { facts } from '../strings/facts.ts';
import { sourceName } from '../strings/source-name.ts';
import { useRows, useShelf } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useLogSize } from '../workouts/log/use-log-size.ts';
import { CountDialog } from './count-dialog.tsx';

function Twin({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { clientId } = usePerson();
  return (
    <ListRow
      leading={<IconTile glyph={Watch} size={40} />}
      title={t('devices.alsoRecordedBy', {
        name: log.origin ? sourceName(log.origin.source) : t('app.name'),
      })}
      detail={facts(log.title, useLogSize(log))}
      onPress={() => go.to('WorkoutLog', { logId: log.id, clientId })}
    />
  );
}

function Counting({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const { scope, isViewer } = usePerson();
  const { from, through } = countableSpan(log.date);
  useShelf(scope, 'scheduledWorkouts', from, through);
  useShelf(scope, 'workoutLogs', from, through);
  const [isChoosing, setChoosing] = useState(false);
  const { workouts } = usePlan();
  const planned = workouts.find(({ id }) => id === log.scheduledWorkoutId);
  const canCount = isViewer && countableAs(workouts, log.date).length > 0;
  if (!planned && !canCount) return null;
  return (
    <>
      <ListRow
        leading={<IconTile glyph={CalendarCheck} tone={planned ? 'accent' : 'neutral'} size={40} />}
        title={
          planned ? t('devices.count.counted', { title: planned.title }) : t('devices.count.action')
        }
        onPress={isViewer ? () => setChoosing(true) : undefined}
      />
      {isChoosing && <CountDialog log={log} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** Which other apps and devices recorded a workout, and what an imported one counts as. */
export function Recordings({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const { origin } = log;
  const twins = useRows(usePerson().scope, 'workoutLogs').filter(
    (other) => other.date === log.date && areTwins(log, other),
  );
  if (!origin && twins.length === 0) return null;
  return (
    <Card flush>
      {origin && (
        <ListRow
          leading={<IconTile glyph={Watch} size={40} />}
          title={t('devices.recordedBy', { name: sourceName(origin.source) })}
          detail={origin.device}
        />
      )}
      {twins.map((twin) => (
        <Twin key={twin.id} log={twin} />
      ))}
      {origin && (log.scheduledWorkoutId !== null || completedIds(twins).size === 0) && (
        <Counting log={log} />
      )}
    </Card>
  );
}
