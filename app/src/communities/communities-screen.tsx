import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { Button } from '../ui/button.tsx';
import { useIsWide } from '../ui/theme.ts';
import { CommunityDialog } from './community-dialog.tsx';
import { CommunityList } from './community-list.tsx';

export function CommunitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setCreating] = useState(false);
  return (
    <TabScreen
      title={t('communities.title')}
      fill
      actions={
        <Button
          label={t('communities.form.new')}
          kind="primary"
          icon={Plus}
          iconOnly={!useIsWide()}
          onPress={() => setCreating(true)}
        />
      }
    >
      <CommunityList />
      {isCreating && <CommunityDialog onClose={() => setCreating(false)} />}
    </TabScreen>
  );
}
