import { addDays, startOfWeek } from '@coached/domain/time/day';
import { setsPerMuscle } from '@coached/domain/workouts/muscles';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Empty } from '../../ui/empty.tsx';
import { Pager } from '../../ui/pager.tsx';
import { MuscleBars } from './muscle-bars.tsx';

function Week(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { scope, today, firstWeekday, isViewer, displayName } = usePerson();
  const [from, setFrom] = useState(startOfWeek(today, firstWeekday));
  const to = addDays(from, 6);
  const isLoaded = useShelf(scope, 'workoutLogs', from, to);
  const logs = useRows(scope, 'workoutLogs').filter(({ date }) => date >= from && date <= to);
  const muscles = setsPerMuscle(logs, useExercises(scope));
  return (
    <DetailScreen
      title={t('workouts.muscles.weekly')}
      subtitle={!isViewer && displayName}
      width="form"
      toolbar={
        <Pager
          title={t('workouts.muscles.week', {
            from: dates.day(from, 'withYear'),
            to: dates.day(to, 'withYear'),
          })}
          earlier={t('workouts.muscles.earlier')}
          later={t('workouts.muscles.later')}
          isLatest={to >= today}
          onStep={(step) => setFrom(addDays(from, step * 7))}
        />
      }
    >
      {muscles.length > 0 ? (
        <MuscleBars muscles={muscles} />
      ) : (
        isLoaded && (
          <Empty
            icon={BicepsFlexed}
            title={t('workouts.muscles.none')}
            text={t('workouts.muscles.noneHint')}
          />
        )
      )}
    </DetailScreen>
  );
}

export function MusclesScreen({ clientId }: { clientId?: string }): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <Week />
    </ForPerson>
  );
}
