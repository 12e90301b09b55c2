import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { HabitsSection } from './habits-section.tsx';

export function HabitsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('habits.title')} width="form" fill>
      <HabitsSection />
    </DetailScreen>
  );
}
