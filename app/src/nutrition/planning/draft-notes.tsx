import type { Client } from '@coached/client/client';
import { defineDraft } from '@coached/client/store/drafts';
import type { Message } from '@coached/domain/strings/message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../../strings/use-say.ts';
import { useClient, useDraft } from '../../sync/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

/** What the latest drafting had to say, kept until it is dismissed. */
const draftNotes = defineDraft<{ templateId: string; notes: Message[] }>('meal-draft-notes');

export function saveDraftNotes(
  client: Client,
  templateId: string,
  notes: Message[],
): Promise<void> {
  return client.command((command) => command.setDraft(draftNotes, { templateId, notes }));
}

export function DraftNotes({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const client = useClient();
  const attempt = useAttempt();
  const latest = useDraft(draftNotes);
  if (latest?.templateId !== templateId || latest.notes.length === 0) return null;
  return (
    <Banner
      tone="gold"
      text={latest.notes.map(say).join(' ')}
      action={{
        label: t('app.close'),
        onPress: () => attempt(saveDraftNotes(client, templateId, [])),
      }}
    />
  );
}
