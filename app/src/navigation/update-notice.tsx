import { runningWorkout } from '@coached/client/workouts/player';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { useSelected } from '../sync/use-client.ts';
import { Notice } from './notice.tsx';

/** Offers a downloaded update, but never in the middle of a workout. */
export function UpdateNotice(): ReactNode {
  const { t } = useTranslation();
  const { updates } = usePlatform();
  const [update, setUpdate] = useState<{ onPress: () => void }>();
  useEffect(() => void updates?.ready.then((onPress) => setUpdate({ onPress })), [updates]);
  const isTraining = useSelected((client) => client.draft(runningWorkout) !== undefined);
  if (!update || isTraining) return null;
  return (
    <Notice
      icon={Sparkles}
      text={t('app.update.ready')}
      action={{ label: t('app.update.apply'), ...update }}
    />
  );
}
