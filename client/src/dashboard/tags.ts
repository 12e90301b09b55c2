import { accountScope } from '@coached/domain/sync/scope';
import { difference } from 'es-toolkit';
import type { Client } from '../client.ts';

/** Gives a client exactly these tags. Each is its own row, so tags added on two devices both stay. */
export function setTags(client: Client, clientId: string, tags: readonly string[]): Promise<void> {
  const account = accountScope(client.userId);
  return client.command((command) => {
    const held = client.rows(account, 'clientTags').filter((row) => row.clientId === clientId);
    for (const { id, tag } of held)
      if (!tags.includes(tag)) command.delete(account, 'clientTags', id);
    for (const tag of difference(
      tags,
      held.map((row) => row.tag),
    ))
      command.create(account, 'clientTags', { id: client.newId(), clientId, tag });
  });
}
