import type { Role } from '@coached/domain/accounts/profile';
import type { ReactNode } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useToReview } from '../communities/badge.tsx';
import { useReplies } from '../communities/replies.tsx';
import { useRole } from '../navigation/use-role.ts';
import { CountBadge } from '../ui/count-badge.tsx';
import { useThreadsAs } from './use-threads.ts';
import { useUnread } from './use-unread.ts';

function useUnreadAs(role: Role): number {
  return useUnread(useThreadsAs(role));
}

export function ChatBadge(): ReactNode {
  return <CountBadge count={useUnreadAs('client') + useReplies().length} />;
}

function CoachingBadge(): ReactNode {
  return <CountBadge count={useUnreadAs('coach') + useToReview()} />;
}

/** What waits in the role whose tabs are out of sight. */
export function OtherRoleBadge(): ReactNode {
  const role = useRole();
  if (useViewer().roles.length < 2) return null;
  return role === 'coach' ? <OwnCoachBadge /> : <CoachingBadge />;
}

export function OwnCoachBadge(): ReactNode {
  return <CountBadge count={useUnreadAs('client')} />;
}

export function InboxBadge(): ReactNode {
  return <CountBadge count={useUnreadAs('coach')} />;
}
