import type { Post } from '@coached/domain/communities/post';
import { listReplies } from '@coached/domain/communities/post-routes';
import { excerpt } from '@coached/domain/strings/excerpt';
import type { LiveEvent } from '@coached/domain/sync/live';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../accounts/portrait.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { Card } from '../ui/card.tsx';
import { CountBadge } from '../ui/count-badge.tsx';
import { ListRow } from '../ui/list-row.tsx';

function isReply({ type }: LiveEvent): boolean {
  return type === 'reply';
}

export function useReplies(): Post[] {
  return useAnswer(listReplies, {}, { live: isReply }).data?.replies ?? [];
}

export function RepliesBadge(): ReactNode {
  return <CountBadge count={useReplies().length} />;
}

export function RepliesCard(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const replies = useReplies();
  if (replies.length === 0) return null;
  return (
    <Card flush title={t('communities.replies')}>
      {replies.map(({ id, parentId, author, text }) => (
        <ListRow
          key={id}
          leading={<Portrait of={author} />}
          title={t('communities.replied', { name: author.displayName })}
          detail={excerpt(text, 80)}
          onPress={() => go.to('Post', { postId: parentId ?? id })}
        />
      ))}
    </Card>
  );
}
