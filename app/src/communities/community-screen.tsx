import type { Community } from '@coached/domain/communities/community';
import { listPosts } from '@coached/domain/communities/post-routes';
import { getCommunity, setMembership } from '@coached/domain/communities/routes';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Unanswered } from '../sync/answered.tsx';
import { useAnswer } from '../sync/use-answer.ts';
import { usePages } from '../sync/use-pages.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Stack } from '../ui/layout.tsx';
import { LinkedText } from '../ui/linked-text.tsx';
import { Section } from '../ui/screen.tsx';
import { Caption } from '../ui/text.tsx';
import { isReport } from './badge.tsx';
import { useCommunityFacts } from './community-list.tsx';
import { CommunityMenu } from './community-menu.tsx';
import { PostCard } from './posts/post-card.tsx';
import { PostDialog } from './posts/post-dialog.tsx';
import { PostList } from './posts/post-list.tsx';
import { useCommunityCall, useRefreshOnReturn } from './use-community-call.ts';

function About({ of }: { of: Community }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap={4}>
      {of.description !== '' && <LinkedText>{of.description}</LinkedText>}
      <Caption>{t('communities.runBy', { name: of.ownerName })}</Caption>
    </Stack>
  );
}

function Invitation({ of }: { of: Community }): ReactNode {
  const { t } = useTranslation();
  const call = useCommunityCall();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => call(setMembership, { communityId: of.id, joined: true }),
  });
  return (
    <Section>
      <Card>
        <About of={of} />
        <Button
          label={t('communities.join')}
          kind="primary"
          large
          busy={isPending}
          onPress={mutate}
        />
        <ErrorBanner error={error} />
        <Caption centered>{t('communities.joinHint')}</Caption>
      </Card>
    </Section>
  );
}

function Feed({ of }: { of: Community }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id: communityId, toReview } = of;
  const [isWriting, setWriting] = useState(false);
  return (
    <>
      <PostList
        pages={usePages(listPosts, { communityId }, { remember: true })}
        empty={
          <Empty
            icon={MessagesSquare}
            title={t('communities.noPosts')}
            text={t('communities.noPostsHint')}
          />
        }
        header={
          <>
            <About of={of} />
            {toReview > 0 && (
              <Banner
                tone="gold"
                icon={Flag}
                text={t('communities.review.waiting', { count: toReview })}
                action={{
                  label: t('communities.review.open'),
                  onPress: () => go.to('Reports', { communityId }),
                }}
              />
            )}
            <Button
              label={t('communities.write')}
              kind="primary"
              icon={Pencil}
              onPress={() => setWriting(true)}
            />
          </>
        }
      >
        {(shown) => <PostCard shown={shown} isModerator={of.standing === 'owner'} />}
      </PostList>
      {isWriting && <PostDialog communityId={communityId} onClose={() => setWriting(false)} />}
    </>
  );
}

export function CommunityScreen({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const factsOf = useCommunityFacts();
  const {
    data: found,
    error,
    refetch,
  } = useAnswer(getCommunity, { communityId }, { remember: true, live: isReport });
  useRefreshOnReturn();
  if (!found)
    return (
      <DetailScreen title={t('communities.community')}>
        <Unanswered error={error} refetch={refetch} />
      </DetailScreen>
    );
  const isJoined = found.standing !== 'visitor';
  return (
    <DetailScreen
      title={found.name}
      subtitle={factsOf(found)}
      fill
      actions={isJoined && <CommunityMenu of={found} />}
    >
      {isJoined ? <Feed of={found} /> : <Invitation of={found} />}
    </DetailScreen>
  );
}
