import type { Role } from '@coached/domain/accounts/profile';
import { attachmentOf, type ChatMessage } from '@coached/domain/chat/message';
import { listThreads, type Thread } from '@coached/domain/chat/routes';
import { excerpt } from '@coached/domain/strings/excerpt';
import { isThreadEvent, type LiveEvent } from '@coached/domain/sync/live';
import { kindOf } from '@coached/domain/sync/scope';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { type Answer, useAnswer } from '../sync/use-answer.ts';
import { useClient } from '../sync/use-client.ts';

function changesThreads(event: LiveEvent): boolean {
  return (
    isThreadEvent(event) ||
    event.type === 'link' ||
    (event.type === 'moved' && kindOf(event.scope) === 'thread')
  );
}

export function useThreads(): Answer<{ threads: Thread[] }> {
  return useAnswer(listThreads, {}, { live: changesThreads, remember: true });
}

export function useThreadsAs(role: Role): Thread[] {
  return useThreads().data?.threads.filter((thread) => thread.role === role) ?? [];
}

/** A message in one line, for a list. */
export function usePreview(): (shown: ChatMessage) => string {
  const { t } = useTranslation();
  const { userId } = useClient();
  return (shown) => {
    const kind = attachmentOf(shown)?.kind;
    const value = facts(kind && t(`media.kinds.${kind}`), excerpt(shown.text, 160));
    return shown.senderId === userId ? t('app.labelled', { label: t('chat.you'), value }) : value;
  };
}
