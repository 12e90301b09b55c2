import {
  type CommunityMember,
  listMembers,
  removeMember,
} from '@coached/domain/communities/routes';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../../accounts/portrait.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { Answered } from '../../sync/answered.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { useServerSearch } from '../../sync/use-server-search.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { Menu } from '../../ui/menu.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useFound } from '../../ui/use-found.ts';
import { useCommunityCall } from '../use-community-call.ts';
import { BanDialog } from './ban-dialog.tsx';

function MemberRow({
  communityId,
  person,
  banned,
}: CommunityMember & { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const { id: userId, displayName: name } = person;
  return (
    <ListRow
      leading={<Portrait of={banned ? { displayName: name } : person} />}
      title={name}
      detail={banned && t('communities.members.banned')}
      trailing={
        <Menu
          label={t('app.optionsFor', { name })}
          title={name}
          items={[
            {
              label: t(banned ? 'communities.members.lift' : 'communities.members.remove'),
              icon: UserMinus,
              onPress: () => attempt(call(removeMember, { communityId, userId, banned: false })),
            },
            !banned && {
              label: t('communities.members.ban', { name }),
              icon: UserX,
              destructive: true,
              dialog: (close) => (
                <BanDialog communityId={communityId} person={person} onClose={close} />
              ),
            },
          ]}
        />
      }
    />
  );
}

export function MembersScreen({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const { field, query } = useServerSearch(t('communities.members.search'));
  const answer = useAnswer(listMembers, { communityId, query });
  useFound(query, answer.data?.members.length);
  return (
    <DetailScreen title={t('communities.members.title')} fill toolbar={field}>
      <Answered answer={answer}>
        {({ members }) => (
          <List
            items={members.map((member) => ({ id: member.person.id, member }))}
            empty={<Empty icon={UsersRound} tone="neutral" title={t('communities.members.none')} />}
            renderItem={({ member }) => <MemberRow {...member} communityId={communityId} />}
          />
        )}
      </Answered>
    </DetailScreen>
  );
}
