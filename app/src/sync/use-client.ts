import type { Client } from '@coached/client/client';
import type { Draft } from '@coached/client/store/drafts';
import { createContext, use, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../ui/required-context.ts';

export const [ClientContext, useClient] = createRequiredContext<Client>('Client');

/** How components hear of changes, where that is not straight from the client. */
export const ChangesContext = createContext<Client['subscribe'] | undefined>(undefined);

/** Renders again when the selection changes. It must be a plain value or one that the client keeps. */
export function useSelected<Selection>(select: (client: Client) => Selection): Selection {
  const client = useClient();
  return useSyncExternalStore(use(ChangesContext) ?? client.subscribe, () => select(client));
}

export function useDraft<Value>(draft: Draft<Value>): Value | undefined {
  return useSelected((client) => client.draft(draft));
}
