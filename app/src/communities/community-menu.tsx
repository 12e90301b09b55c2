import type { Community } from '@coached/domain/communities/community';
import { closeCommunity, setMembership } from '@coached/domain/communities/routes';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Confirm } from '../ui/dialog.tsx';
import { Menu, type MenuItem } from '../ui/menu.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { CommunityDialog } from './community-dialog.tsx';
import { useCommunityCall } from './use-community-call.ts';

export function CommunityMenu({ of }: { of: Community }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const { id: communityId, name } = of;
  const owners: MenuItem[] = [
    {
      label: t('communities.review.title'),
      icon: Flag,
      onPress: () => go.to('Reports', { communityId }),
    },
    {
      label: t('communities.members.title'),
      icon: UsersRound,
      onPress: () => go.to('Members', { communityId }),
    },
    {
      label: t('communities.form.edit'),
      icon: Pencil,
      dialog: (close) => <CommunityDialog existing={of} onClose={close} />,
    },
    {
      label: t('communities.close.action'),
      icon: Trash,
      destructive: true,
      dialog: (close) => (
        <Confirm
          title={t('communities.close.title', { name })}
          text={t('communities.close.text')}
          confirm={t('app.delete')}
          destructive
          onConfirm={() =>
            call(closeCommunity, { communityId }).then(() => go.toTab('Communities'))
          }
          onClose={close}
        />
      ),
    },
  ];
  const members: MenuItem[] = [
    {
      label: t('communities.leave'),
      icon: LogOut,
      onPress: () => attempt(call(setMembership, { communityId, joined: false })),
    },
  ];
  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={of.standing === 'owner' ? owners : members}
    />
  );
}
