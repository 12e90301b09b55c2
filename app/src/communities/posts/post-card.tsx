import type { Post } from '@coached/domain/communities/post';
import { setLiked } from '@coached/domain/communities/post-routes';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../../accounts/portrait.tsx';
import { MediaImage } from '../../media/media-image.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useMoment } from '../../time/use-moment.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Box } from '../../ui/elements';
import { Row, Stack } from '../../ui/layout.tsx';
import { LinkedText } from '../../ui/linked-text.tsx';
import { Pill } from '../../ui/pill.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useCommunityCall } from '../use-community-call.ts';
import { PostMenu } from './post-menu.tsx';
import { SharedCard } from './shared-card.tsx';

function Responses({ shown: { id: postId, parentId, ...shown } }: { shown: Post }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const liking = useMutation({
    mutationFn: (liked: boolean) => call(setLiked, { postId, liked }),
    scope: { id: postId },
  });
  const isLiked = liking.isPending ? liking.variables : shown.liked;
  const count = shown.likeCount + Number(isLiked) - Number(shown.liked);
  return (
    <Row gap={0} style={{ marginHorizontal: -16, marginVertical: -8 }}>
      <Button
        label={count > 0 ? t('communities.likeCount', { count }) : t('communities.like')}
        kind={isLiked ? 'plain' : 'quiet'}
        icon={ThumbsUp}
        pressed={isLiked}
        onPress={() => attempt(liking.mutateAsync(!isLiked))}
      />
      {parentId === null && (
        <Button
          label={
            shown.commentCount > 0
              ? t('communities.commentCount', { count: shown.commentCount })
              : t('communities.comment')
          }
          kind="quiet"
          icon={MessageCircle}
          onPress={() => go.to('Post', { postId })}
        />
      )}
    </Row>
  );
}

interface Props {
  shown: Post;
  isModerator: boolean;
  /** Takes the place of liking and commenting. */
  children?: ReactNode;
}

/** A post or a comment. */
export function PostCard({
  shown,
  isModerator,
  children = <Responses shown={shown} />,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { displayName: name } = shown.author;
  const title = t(`communities.by.${shown.parentId ? 'comment' : 'post'}`, { name });
  return (
    <Card role="article" aria-label={title} gap={8}>
      <Row gap={12} style={{ marginTop: -4, marginRight: -8 }}>
        <Portrait of={shown.author} size={shown.parentId ? 32 : 40} />
        <Stack gap={0} grow>
          <Text variant="label">{name}</Text>
          <Caption>
            {facts(
              useMoment()(shown.createdAt),
              shown.edited && t('communities.edited'),
              shown.reported && t('communities.report.done'),
            )}
          </Caption>
        </Stack>
        {shown.pinned && <Pill tone="accent" icon={Pin} label={t('communities.pinned')} />}
        <PostMenu shown={shown} title={title} isModerator={isModerator} />
      </Row>
      {shown.text !== '' && <LinkedText>{shown.text}</LinkedText>}
      {shown.imageKey !== null && (
        <Box style={{ maxWidth: 420 }}>
          <MediaImage
            mediaKey={shown.imageKey}
            label={t('chat.from.image', { name })}
            aspectRatio={shown.aspectRatio ?? 1}
            fit="contain"
          />
        </Box>
      )}
      {shown.shared && <SharedCard shared={shown.shared} />}
      {children}
    </Card>
  );
}
