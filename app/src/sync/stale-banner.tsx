import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner.tsx';

/** Goes above an earlier answer of the server's, when a newer one could not be had. */
export function StaleBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CloudOff}
      text={t('sync.stale')}
      action={{ label: t('app.retry'), onPress: onRetry }}
    />
  );
}
