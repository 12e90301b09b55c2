import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../sync/use-client.ts';
import { announce } from '../ui/announce';
import { usePreview, useThreads } from './use-threads.ts';

function Arrival({ words }: { words: string }): ReactNode {
  const say = useEffectEvent(() => announce(words));
  useEffect(() => say(), []);
  return null;
}

/** Reads each new message out to a screen reader, whichever screen is open. */
export function MessageAnnouncer(): ReactNode {
  const { t } = useTranslation();
  const { now, userId } = useClient();
  const preview = usePreview();
  const [openedAt] = useState(now);
  return useThreads().data?.threads.map(
    ({ last, other }) =>
      last?.sentAt &&
      last.sentAt > openedAt &&
      last.senderId !== userId && (
        <Arrival
          key={last.id}
          words={t('chat.arrived', { name: other.displayName, text: preview(last) })}
        />
      ),
  );
}
