import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, use, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { Screen } from '../ui/screen.tsx';
import { MonitorContext } from './use-monitor.ts';

/** Stands in for its children if they crash. Nothing is lost, since all that is on screen is already stored. */
export function CrashGuard({
  onLeave,
  children,
}: {
  onLeave?: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const monitor = use(MonitorContext);
  const [tries, setTries] = useState(0);
  const fallback = (
    <Screen title={t('app.unavailable')}>
      <Empty icon={CircleAlert} tone="red" title={t('app.crashed')} text={t('app.crashedHint')}>
        <Button label={t('app.retry')} kind="primary" onPress={() => setTries(tries + 1)} />
        {onLeave && <Button label={t('app.home')} onPress={onLeave} />}
      </Empty>
    </Screen>
  );
  return (
    <ErrorBoundary
      fallback={fallback}
      resetKeys={[tries]}
      onError={(error) => monitor?.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
