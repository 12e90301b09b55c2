import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '../exercises/exercise-browser.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { Button } from '../ui/button.tsx';
import { useIsWide } from '../ui/theme.ts';
import { NewProgramDialog } from './editor/new-program-dialog.tsx';
import { ProgramList } from './program-list.tsx';

const SECTIONS: Sections = [
  { name: 'programs', title: 'programs.title', component: ProgramList },
  { name: 'exercises', title: 'exercises.title', component: ExerciseBrowser },
];

export function ProgramsScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setCreating] = useState(false);
  const { children, ...sections } = useSections(SECTIONS, section);
  return (
    <TabScreen
      title={t('programs.title')}
      {...sections}
      actions={
        <Button
          label={t('programs.new')}
          kind="primary"
          icon={Plus}
          iconOnly={!useIsWide()}
          onPress={() => setCreating(true)}
        />
      }
    >
      {children}
      {isCreating && <NewProgramDialog onClose={() => setCreating(false)} />}
    </TabScreen>
  );
}
