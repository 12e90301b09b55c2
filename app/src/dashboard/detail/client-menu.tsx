import Tag from 'lucide-react-native/icons/tag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { EndCoachingDialog } from '../../coaching/end-coaching-dialog.tsx';
import { Menu } from '../../ui/menu.tsx';
import { TagsDialog } from './tags-button.tsx';

export function ClientMenu(): ReactNode {
  const { t } = useTranslation();
  const { id, displayName: name } = usePerson();
  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={[
        {
          label: t('dashboard.tags.title'),
          icon: Tag,
          dialog: (close) => <TagsDialog id={id} onClose={close} />,
        },
        {
          label: t('coaching.link.end'),
          icon: UserMinus,
          destructive: true,
          dialog: (close) => <EndCoachingDialog onClose={close} />,
        },
      ]}
    />
  );
}
