import type { Post } from '@coached/domain/communities/post';
import { listReported, restorePost } from '@coached/domain/communities/post-routes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { facts } from '../../strings/facts.ts';
import { usePages } from '../../sync/use-pages.ts';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { PostCard } from '../posts/post-card.tsx';
import { PostList } from '../posts/post-list.tsx';
import { DeletePost } from '../posts/post-menu.tsx';
import { useCommunityCall } from '../use-community-call.ts';

function Verdict({ shown: { id: postId, hidden, reportCount } }: { shown: Post }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const [isRemoving, setRemoving] = useState(false);
  return (
    <Row wrap>
      <Row style={{ flexGrow: 1 }}>
        <Pill
          tone={hidden ? 'red' : 'gold'}
          label={facts(
            hidden && t('communities.review.hidden'),
            t('communities.review.reports', { count: reportCount }),
          )}
        />
      </Row>
      <Button
        label={t(hidden ? 'communities.review.restore' : 'communities.review.keep')}
        onPress={() => attempt(call(restorePost, { postId }))}
      />
      <Button
        label={t('communities.review.remove')}
        kind="danger"
        onPress={() => setRemoving(true)}
      />
      {isRemoving && <DeletePost postId={postId} onClose={() => setRemoving(false)} />}
    </Row>
  );
}

export function ReportsScreen({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('communities.review.title')} fill>
      <PostList
        pages={usePages(listReported, { communityId })}
        empty={<Empty icon={ShieldCheck} title={t('communities.review.none')} />}
      >
        {(shown) => (
          <PostCard shown={shown} isModerator>
            <Verdict shown={shown} />
          </PostCard>
        )}
      </PostList>
    </DetailScreen>
  );
}
