import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';

/** Asks for permission from a tap of its own, so that the system's prompt is never a surprise. */
export function NotificationChoice(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const ask = useMutation({ mutationFn: async () => notifications?.requestPermission() });
  if (!notifications) return <Banner icon={BellOff} text={t('notifications.unavailable')} />;
  if (ask.data === true)
    return <Banner icon={Bell} tone="accent" text={t('notifications.allowed')} />;
  if (ask.data === false || ask.isError)
    return <Banner icon={BellOff} text={t('notifications.denied')} />;
  return (
    <Button
      label={t('notifications.allow')}
      icon={Bell}
      busy={ask.isPending}
      onPress={ask.mutate}
    />
  );
}
