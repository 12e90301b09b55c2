import { runningWorkout } from '@coached/client/workouts/player';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../navigation/notice.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useSelected } from '../sync/use-client.ts';

export function RunningNotice(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const title = useSelected((client) => client.draft(runningWorkout)?.title);
  if (title === undefined) return null;
  return (
    <Notice
      tone="accent"
      icon={Dumbbell}
      text={t('workouts.inProgress', { title })}
      action={{ label: t('workouts.return'), onPress: () => go.to('Player') }}
    />
  );
}
