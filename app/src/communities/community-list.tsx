import type { Community } from '@coached/domain/communities/community';
import { listCommunities } from '@coached/domain/communities/routes';
import { partition } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useRole } from '../navigation/use-role.ts';
import { facts } from '../strings/facts.ts';
import { Answered } from '../sync/answered.tsx';
import { useAnswer } from '../sync/use-answer.ts';
import { useServerSearch } from '../sync/use-server-search.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { IconTile } from '../ui/icon.tsx';
import { Stack } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { Pill } from '../ui/pill.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useFound } from '../ui/use-found.ts';
import { BlockedCard } from './blocked-card.tsx';
import { RepliesCard } from './replies.tsx';
import { useRefreshOnReturn } from './use-community-call.ts';

export function useCommunityFacts(): (of: Community) => string {
  const { t } = useTranslation();
  return ({ goal, memberCount, audience }) =>
    facts(
      t(`accounts.goals.${goal}`),
      t('communities.memberCount', { count: memberCount }),
      audience === 'clients' && t('communities.forClients'),
    );
}

function CommunityRow({ listed }: { listed: Community }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isJoined = listed.standing !== 'visitor';
  const sharesGoal = useViewer().goal === listed.goal && !isJoined;
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={UsersRound} tone={isJoined ? 'accent' : 'neutral'} />}
        title={listed.name}
        detail={
          <Stack gap={4} style={{ alignItems: 'flex-start' }}>
            <Caption>{useCommunityFacts()(listed)}</Caption>
            {sharesGoal && <Pill tone="accent" label={t('communities.yourGoal')} />}
            {listed.toReview > 0 && (
              <Pill
                tone="gold"
                label={t('communities.review.waiting', { count: listed.toReview })}
              />
            )}
          </Stack>
        }
        onPress={() => go.to('Community', { communityId: listed.id })}
      />
    </Card>
  );
}

export function CommunityList(): ReactNode {
  const { t } = useTranslation();
  const isCoach = useRole() === 'coach';
  const { field, query } = useServerSearch(t('communities.search'));
  const answer = useAnswer(listCommunities, { query }, { remember: query === '' });
  useFound(query, answer.data?.communities.length);
  useRefreshOnReturn();
  const empty = query ? (
    <Empty icon={SearchX} tone="neutral" title={t('communities.noMatch')} />
  ) : (
    <Empty
      icon={UsersRound}
      title={t('communities.none')}
      text={t(isCoach ? 'communities.noneForCoach' : 'communities.noneHint')}
    />
  );
  return (
    <>
      {field}
      <Answered answer={answer}>
        {({ communities }) => {
          const [[firstOther], [firstJoined]] = partition(
            communities,
            ({ standing }) => standing === 'visitor',
          );
          return (
            <List
              spaced
              items={communities}
              empty={empty}
              header={<RepliesCard />}
              footer={<BlockedCard />}
              renderItem={(listed) => (
                <Stack gap={8}>
                  {listed === firstJoined && (
                    <Text variant="label" level={2}>
                      {t('communities.yours')}
                    </Text>
                  )}
                  {listed === firstOther && (
                    <Text variant="label" level={2}>
                      {t('communities.discover')}
                    </Text>
                  )}
                  <CommunityRow listed={listed} />
                </Stack>
              )}
            />
          );
        }}
      </Answered>
    </>
  );
}
