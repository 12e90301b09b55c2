import { listCommunities } from '@coached/domain/communities/routes';
import type { LiveEvent } from '@coached/domain/sync/live';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useAnswer } from '../sync/use-answer.ts';
import { CountBadge } from '../ui/count-badge.tsx';
import { useReplies } from './replies.tsx';

export function isReport({ type }: LiveEvent): boolean {
  return type === 'report';
}

/** How many posts in the viewer's own communities wait for their review. */
export function useToReview(): number {
  const { data } = useAnswer(listCommunities, { query: '' }, { live: isReport });
  return sumBy(data?.communities ?? [], ({ toReview }) => toReview);
}

export function CommunitiesBadge(): ReactNode {
  return <CountBadge count={useReplies().length + useToReview()} />;
}
