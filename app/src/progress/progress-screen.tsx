import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgesSection } from '../achievements/badges-section.tsx';
import { BestsSection } from '../achievements/bests-section.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { type Sections, useSections } from '../navigation/use-sections.tsx';

export const PROGRESS_SECTIONS: Sections = [
  { name: 'bests', title: 'achievements.bests', component: BestsSection },
  { name: 'badges', title: 'achievements.badges', component: BadgesSection },
];

export function ProgressScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('progress.title')} {...useSections(PROGRESS_SECTIONS, section)} />;
}
