import type { NamedPerson } from '@coached/domain/accounts/profile';
import { removeMember } from '@coached/domain/communities/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../ui/dialog.tsx';
import { useCommunityCall } from '../use-community-call.ts';

export function BanDialog({
  communityId,
  person,
  onClose,
}: {
  communityId: string;
  person: NamedPerson;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const call = useCommunityCall();
  return (
    <Confirm
      title={t('communities.members.ban', { name: person.displayName })}
      text={t('communities.members.banText')}
      confirm={t('communities.members.confirmBan')}
      destructive
      onConfirm={() => call(removeMember, { communityId, userId: person.id, banned: true })}
      onClose={onClose}
    />
  );
}
