import { isUnreadBy } from '@coached/domain/chat/transcript';
import { threadScope } from '@coached/domain/sync/scope';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useToReview } from '../communities/badge.tsx';
import { useReplies } from '../communities/replies.tsx';
import { useRole } from '../navigation/use-role.ts';
import { useSelected } from '../sync/use-client.ts';
import { CountBadge } from '../ui/count-badge.tsx';
import { useThreadsAs } from './use-threads.ts';

function useUnreadFromClients(): number {
  return sumBy(useThreadsAs('coach'), ({ unread }) => unread);
}

/** The device follows this thread, and so knows of reads that the server has yet to hear of. */
function useUnreadFromCoach(): number {
  const { id: userId, threadId } = useViewer();
  const threads = useThreadsAs('client');
  return useSelected((client) =>
    sumBy(threads, ({ id, unread, firstUnreadAt }) =>
      id === threadId &&
      firstUnreadAt &&
      client.hasShelf(threadScope(id), 'messages', firstUnreadAt)
        ? client.rows(threadScope(id), 'messages').filter((each) => isUnreadBy(userId, each)).length
        : unread,
    ),
  );
}

export function ChatBadge(): ReactNode {
  return <CountBadge count={useUnreadFromCoach() + useReplies().length} />;
}

function CoachingBadge(): ReactNode {
  return <CountBadge count={useUnreadFromClients() + useToReview()} />;
}

/** What waits in the role whose tabs are out of sight. */
export function OtherRoleBadge(): ReactNode {
  const role = useRole();
  if (useViewer().roles.length < 2) return null;
  return role === 'coach' ? <OwnCoachBadge /> : <CoachingBadge />;
}

export function OwnCoachBadge(): ReactNode {
  return <CountBadge count={useUnreadFromCoach()} />;
}

export function InboxBadge(): ReactNode {
  return <CountBadge count={useUnreadFromClients()} />;
}
