import type { Client } from '@coached/client/client';
import type { Thread } from '@coached/domain/chat/routes';
import { isUnreadBy } from '@coached/domain/chat/transcript';
import { threadScope } from '@coached/domain/sync/scope';
import { sumBy } from 'es-toolkit';
import { useSelected } from '../sync/use-client.ts';

/** A device that holds a thread knows of reads that the server has yet to hear of. */
function unreadIn(client: Client, { id, unread, firstUnreadAt }: Thread): number {
  const scope = threadScope(id);
  const isHeld =
    firstUnreadAt &&
    client.arrived(scope) !== 'nothing' &&
    client.hasShelf(scope, 'messages', firstUnreadAt);
  return isHeld
    ? client.rows(scope, 'messages').filter((each) => isUnreadBy(client.userId, each)).length
    : unread;
}

export function useUnread(threads: readonly Thread[]): number {
  return useSelected((client) => sumBy(threads, (thread) => unreadIn(client, thread)));
}
