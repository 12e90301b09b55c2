import { sayTyping } from '@coached/domain/chat/routes';
import type { Scope } from '@coached/domain/sync/scope';
import { debounce, throttle } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Caption } from '../../ui/text.tsx';

const SAY_EVERY_MS = 2500;
const SHOW_FOR_MS = 4000;

/** Gives the function to call on each keystroke. */
export function useSayTyping(threadId: string): () => void {
  const { api } = useClient();
  return useMemo(
    // Nothing is lost if it does not arrive.
    () =>
      throttle(() => void api.call(sayTyping, { threadId }).catch(() => {}), SAY_EVERY_MS, {
        edges: ['leading'],
      }),
    [api, threadId],
  );
}

export function Typing({ scope, name }: { scope: Scope; name: string }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const lapse = debounce(() => setTyping(false), SHOW_FOR_MS);
    return client.onLive((event) => {
      if (!('channel' in event) || event.channel !== scope || event.type === 'read') return;
      setTyping(event.type === 'typing');
      lapse();
    });
  }, [client, scope]);
  return (
    <Caption numberOfLines={1} style={{ minHeight: 18 }}>
      {isTyping && t('chat.typing', { name })}
    </Caption>
  );
}
