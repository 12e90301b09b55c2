import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { ProfileCard } from '../accounts/profile-card.tsx';
import { RoleCard } from '../accounts/role-card.tsx';
import { useSession } from '../accounts/session.ts';
import { SignOutButton } from '../accounts/sign-out-button.tsx';
import { CoachCard } from '../coaching/coach-card.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.title')} subtitle={useSession().email} width="form">
      <RoleCard />
      <ProfileCard />
      {useViewer().roles.includes('client') && <CoachCard />}
      <SignOutButton />
    </DetailScreen>
  );
}
