import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormList } from '../checkins/builder/form-list.tsx';
import { NewCheckIn } from '../checkins/builder/new-check-in.tsx';
import { NewExercise } from '../exercises/editor/new-exercise.tsx';
import { ExerciseBrowser } from '../exercises/exercise-browser.tsx';
import { NewHabit } from '../habits/templates/new-habit.tsx';
import { HabitTemplateList } from '../habits/templates/template-list.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useSections } from '../navigation/use-sections.tsx';
import { NewProgram } from './editor/new-program.tsx';
import { ProgramList } from './program-list.tsx';

const SECTIONS = [
  { name: 'programs', title: 'programs.title', component: ProgramList, New: NewProgram },
  { name: 'exercises', title: 'exercises.title', component: ExerciseBrowser, New: NewExercise },
  { name: 'habits', title: 'habits.title', component: HabitTemplateList, New: NewHabit },
  { name: 'check-ins', title: 'checkIns.title', component: FormList, New: NewCheckIn },
] as const;

export function ProgramsScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  const { New } = SECTIONS.find(({ name }) => name === section) ?? SECTIONS[0];
  return (
    <TabScreen
      title={t('programs.library')}
      actions={<New />}
      {...useSections(SECTIONS, section)}
    />
  );
}
