import type { Topic } from '@coached/domain/chat/topic';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { IconButton } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { toast } from '../ui/toast';
import { Composer } from './compose/composer.tsx';

interface Props {
  topic: Topic;
  isFormCheck?: boolean;
  onClose: () => void;
}

/** Writes a message about something of the person on screen, to their thread. */
export function TopicDialog({ topic, isFormCheck, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { threadId, clientId } = usePerson();
  if (!threadId) return null;
  function finish(): void {
    toast(t('chat.delivered'));
    onClose();
  }
  return (
    <Dialog title={t('chat.comment', { name: topic.part?.name ?? topic.title })} onClose={onClose}>
      <Composer
        threadId={threadId}
        clientId={clientId}
        topic={topic}
        isFormCheck={isFormCheck}
        autoFocus={!isFormCheck}
        onSent={finish}
      />
    </Dialog>
  );
}

export function TopicButton({ topic }: Pick<Props, 'topic'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!usePerson().threadId) return null;
  return (
    <>
      <IconButton
        label={t('chat.comment', { name: topic.part?.name ?? topic.title })}
        icon={MessageCircle}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TopicDialog topic={topic} onClose={() => setOpen(false)} />}
    </>
  );
}
