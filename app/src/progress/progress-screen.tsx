import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgesSection } from '../achievements/badges-section.tsx';
import { BestsSection } from '../achievements/bests-section.tsx';
import { ActivitySection } from '../activity/activity-section.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { AddEntryButton } from './measurements/entry-dialog.tsx';
import { MeasurementsSection } from './measurements/measurements-section.tsx';
import { PhotosSection } from './photos/photos-section.tsx';

export const PROGRESS_SECTIONS: Sections = [
  { name: 'measurements', title: 'progress.measurements', component: MeasurementsSection },
  { name: 'activity', title: 'activity.title', component: ActivitySection },
  { name: 'photos', title: 'progress.photos.title', component: PhotosSection },
  {
    name: 'bests',
    title: 'achievements.bests',
    short: 'achievements.bestsShort',
    component: BestsSection,
  },
  { name: 'badges', title: 'achievements.badges', component: BadgesSection },
];

export function ProgressScreen({ section = 'measurements' }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  const add = section === 'measurements' && <AddEntryButton />;
  return (
    <TabScreen
      title={t('progress.title')}
      actions={add}
      {...useSections(PROGRESS_SECTIONS, section)}
    />
  );
}
