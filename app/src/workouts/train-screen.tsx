import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '../exercises/exercise-browser.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { PlanSection } from '../programs/plan/plan-section.tsx';
import { ProgramList } from '../programs/program-list.tsx';
import { HistoryList } from './history-list.tsx';

const SECTIONS: Sections = [
  { name: 'plan', title: 'programs.myPlan', component: PlanSection },
  { name: 'library', title: 'programs.title', component: ProgramList },
  { name: 'exercises', title: 'exercises.title', component: ExerciseBrowser },
  { name: 'history', title: 'workouts.history', component: HistoryList },
];

export function TrainScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('workouts.train')} {...useSections(SECTIONS, section)} />;
}
