import type { Role } from '@coached/domain/accounts/profile';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useReplies } from '../communities/replies.tsx';
import { CountBadge } from '../ui/count-badge.tsx';
import { useThreads } from './use-threads.ts';

function useUnread(as: Role): number {
  return sumBy(useThreads().data?.threads ?? [], ({ role, unread }) => (role === as ? unread : 0));
}

export function ChatBadge(): ReactNode {
  return <CountBadge count={useUnread('client') + useReplies().length} />;
}

export function InboxBadge(): ReactNode {
  return <CountBadge count={useUnread('coach')} />;
}
