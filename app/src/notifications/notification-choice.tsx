import { useMutation } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { HomeScreenOffer } from './home-screen-offer.tsx';
import { useReach } from './use-reach.ts';

/** Asks for permission from a tap of its own, so that the system's prompt is never a surprise. */
export function NotificationChoice(): ReactNode {
  const { t } = useTranslation();
  const { notifications, needsHomeScreen } = usePlatform();
  const { permission, hasAlarms, hasPush, lookAgain } = useReach();
  // The prompt is opened in the tap itself, as Safari demands.
  const prompt = useMutation({
    mutationFn: (answer: Promise<unknown>) => answer,
    onSettled: () => lookAgain(),
  });

  if (needsHomeScreen) return <HomeScreenOffer />;
  if (!notifications) return <Banner icon={BellOff} text={t('notifications.unavailable')} />;
  if (permission === 'denied') return <Banner icon={BellOff} text={t('notifications.denied')} />;
  if (permission !== 'granted') {
    return (
      <Button
        label={t('notifications.allow')}
        icon={Bell}
        busy={prompt.isPending}
        onPress={() => prompt.mutate(notifications.requestPermission())}
      />
    );
  }
  const { alarms } = notifications;
  if (alarms && !hasAlarms) {
    const action = {
      label: t('notifications.allowAlarms'),
      onPress: () => prompt.mutate(alarms.askToBeOnTime()),
    };
    return <Banner icon={AlarmClock} text={t('notifications.noAlarms')} action={action} />;
  }
  if (!hasAlarms && hasPush === false)
    return <Banner icon={BellOff} text={t('notifications.unreached')} />;
  return <Banner icon={Bell} tone="accent" text={t('notifications.allowed')} />;
}
