import { type Post, postText } from '@coached/domain/communities/post';
import { getPost, listComments, markRepliesSeen } from '@coached/domain/communities/post-routes';
import { getCommunity } from '@coached/domain/communities/routes';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useIsLooking } from '../../navigation/use-is-looking.ts';
import { Unanswered } from '../../sync/answered.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { usePages } from '../../sync/use-pages.ts';
import { Box } from '../../ui/elements';
import { AboveKeyboard } from '../../ui/keyboard';
import { Text } from '../../ui/text.tsx';
import { WriteBox } from '../../ui/write-box.tsx';
import { useReplies } from '../replies.tsx';
import { useCommunityCall } from '../use-community-call.ts';
import { PostCard } from './post-card.tsx';
import { PostList } from './post-list.tsx';
import { usePosting } from './use-posting.ts';

function CommentBox({ parent }: { parent: Post }): ReactNode {
  const { t } = useTranslation();
  const { text, setText, sending } = usePosting({
    communityId: parent.communityId,
    parentId: parent.id,
  });
  return (
    <WriteBox
      label={t('communities.writeComment')}
      text={text}
      schema={postText}
      busy={sending.isPending}
      error={sending.error}
      onChange={setText}
      onSend={() => sending.mutate({})}
    />
  );
}

function Comments({ parent }: { parent: Post }): ReactNode {
  const { t } = useTranslation();
  const call = useCommunityCall();
  const { id: postId, communityId } = parent;
  const isModerator = useAnswer(getCommunity, { communityId }).data?.standing === 'owner';
  const isLooking = useIsLooking();
  const unseenId = useReplies().find(({ parentId }) => parentId === postId)?.id;
  useEffect(() => {
    // If this fails, the replies only stay listed as new.
    if (isLooking && unseenId) call(markRepliesSeen, { postId }).catch(() => {});
  }, [call, isLooking, postId, unseenId]);
  return (
    <PostList
      pages={usePages(listComments, { postId })}
      header={<PostCard shown={parent} isModerator={isModerator} />}
      empty={
        <Text color="muted" centered>
          {t('communities.noComments')}
        </Text>
      }
    >
      {(shown) => (
        <Box style={{ marginLeft: 20 }}>
          <PostCard shown={shown} isModerator={isModerator} />
        </Box>
      )}
    </PostList>
  );
}

export function PostScreen({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: found, error, refetch } = useAnswer(getPost, { postId });
  return (
    <AboveKeyboard style={{ flex: 1 }}>
      <DetailScreen
        title={t('communities.post')}
        fill
        footer={found && <CommentBox key={postId} parent={found} />}
      >
        {found ? <Comments parent={found} /> : <Unanswered error={error} refetch={refetch} />}
      </DetailScreen>
    </AboveKeyboard>
  );
}
