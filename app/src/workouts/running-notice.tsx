import { formatClock } from '@coached/domain/units/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../navigation/notice.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Box } from '../ui/elements';
import { useSecondsLeft, useWorkout } from './player/use-workout.ts';

/** Leads back to the running workout. `atEdge` keeps it clear of the home bar. */
export function RunningNotice({ atEdge }: { atEdge?: boolean }): ReactNode {
  const title = useWorkout((workout) => workout.title);
  const { bottom } = useSafeAreaInsets();
  if (title === undefined) return null;
  return (
    <Box style={atEdge && { paddingBottom: bottom }}>
      <WayBack title={title} />
    </Box>
  );
}

function WayBack({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const left = useSecondsLeft(useWorkout(({ countdown }) => countdown));
  return (
    <Notice
      isNews={false}
      tone="accent"
      icon={Dumbbell}
      text={t('workouts.inProgress', { title })}
      clock={left > 0 ? formatClock(left) : undefined}
      action={{ label: t('workouts.return'), onPress: () => go.backTo('Player') }}
    />
  );
}
