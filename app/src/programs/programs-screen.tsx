import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormList } from '../checkins/builder/form-list.tsx';
import { ExerciseBrowser } from '../exercises/exercise-browser.tsx';
import { HabitTemplateList } from '../habits/templates/template-list.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { useClient } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { useIsWide } from '../ui/theme.ts';
import { NewProgramDialog } from './editor/new-program-dialog.tsx';
import { ProgramList } from './program-list.tsx';

const SECTIONS: Sections = [
  { name: 'programs', title: 'programs.title', component: ProgramList },
  { name: 'exercises', title: 'exercises.title', component: ExerciseBrowser },
  { name: 'habits', title: 'habits.title', component: HabitTemplateList },
  { name: 'check-ins', title: 'checkIns.title', component: FormList },
];

export function ProgramsScreen({ section = 'programs' }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { newId } = useClient();
  const [isCreating, setCreating] = useState(false);
  const { children, ...sections } = useSections(SECTIONS, section);
  const look = { kind: 'primary', icon: Plus, iconOnly: !useIsWide() } as const;
  return (
    <TabScreen
      title={t('programs.library')}
      {...sections}
      actions={
        <>
          {section === 'programs' && (
            <Button {...look} label={t('programs.new')} onPress={() => setCreating(true)} />
          )}
          {section === 'exercises' && (
            <Button
              {...look}
              label={t('exercises.editor.new')}
              onPress={() => go.to('ExerciseEditor', { exerciseId: newId() })}
            />
          )}
        </>
      }
    >
      {children}
      {isCreating && <NewProgramDialog onClose={() => setCreating(false)} />}
    </TabScreen>
  );
}
