import { defineDraft } from '@coached/client/store/drafts';
import { useState } from 'react';
import { useClient } from './use-client.ts';
import { useCommand } from './use-command.ts';

/** State for text being written, which the device keeps, with every keystroke, until it is emptied. */
export function useDraftText(name: string): [string, (text: string) => void] {
  const client = useClient();
  const run = useCommand();
  const draft = defineDraft<string>(`text ${name}`);
  const [text, setText] = useState(client.draft(draft) ?? '');
  function change(next: string): void {
    setText(next);
    run((command) => command.setDraft(draft, next || undefined));
  }
  return [text, change];
}
