import Bell from 'lucide-react-native/icons/bell';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { ProfileCard } from '../accounts/profile-card.tsx';
import { RoleCard } from '../accounts/role-card.tsx';
import { useSession } from '../accounts/session.ts';
import { SignOutButton } from '../accounts/sign-out-button.tsx';
import { CoachCard } from '../coaching/coach-card.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { HomeScreenOffer } from '../notifications/home-screen-offer.tsx';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { DataCard } from './data-card.tsx';
import { PreferencesCard } from './preferences-card.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isClient = useViewer().roles.includes('client');
  return (
    <DetailScreen title={t('settings.title')} subtitle={useSession().email} width="form">
      <HomeScreenOffer />
      <RoleCard />
      <Card flush>
        {isClient && (
          <ListRow
            leading={<IconTile glyph={Bell} size={40} />}
            title={t('reminders.title')}
            detail={t('reminders.hint')}
            onPress={() => go.to('Reminders')}
          />
        )}
        {isClient && (
          <ListRow
            leading={<IconTile glyph={Dumbbell} size={40} />}
            title={t('workouts.settings.title')}
            detail={t('workouts.settings.hint')}
            onPress={() => go.to('WorkoutSettings')}
          />
        )}
        <ListRow
          leading={<IconTile glyph={MessageCircle} size={40} />}
          title={t('notifications.settings.title')}
          detail={t('notifications.settings.hint')}
          onPress={() => go.to('NotificationSettings')}
        />
        {isClient && (
          <ListRow
            leading={<IconTile glyph={Watch} size={40} />}
            title={t('devices.title')}
            detail={t('devices.hint')}
            onPress={() => go.to('Devices')}
          />
        )}
        <ListRow
          leading={<IconTile glyph={ShieldCheck} size={40} />}
          title={t('accounts.security.title')}
          detail={t('accounts.security.hint')}
          onPress={() => go.to('Security')}
        />
      </Card>
      {isClient && <CoachCard />}
      <ProfileCard />
      <PreferencesCard />
      <DataCard />
      <SignOutButton />
    </DetailScreen>
  );
}
