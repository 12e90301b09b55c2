import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { Button } from '../ui/button.tsx';
import { useIsWide } from '../ui/theme.ts';
import { NewProgramDialog } from './editor/new-program-dialog.tsx';
import { ProgramList } from './program-list.tsx';

export function ProgramsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setCreating] = useState(false);
  return (
    <TabScreen
      title={t('programs.title')}
      fill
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
      <ProgramList />
      {isCreating && <NewProgramDialog onClose={() => setCreating(false)} />}
    </TabScreen>
  );
}
