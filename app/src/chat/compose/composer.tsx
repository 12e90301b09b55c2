import { type Composed, sendMessage } from '@coached/client/chat/messages';
import type { Attachment } from '@coached/client/media/attachment';
import { messageText } from '@coached/domain/chat/message';
import type { Topic } from '@coached/domain/chat/topic';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Attached } from '../../media/attached.tsx';
import { PictureSources, VideoSources } from '../../media/sources.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useDraftText } from '../../sync/use-draft-text.ts';
import { IconButton } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { WriteBox } from '../../ui/write-box.tsx';
import { useSayTyping } from '../thread/typing.tsx';
import { CoachTools } from './coach-tools.tsx';

interface Props {
  threadId: string;
  /** Set where the viewer is the coach, who has more tools. */
  clientId: string | undefined;
  topic?: Topic;
  /** Offers the video camera first. */
  isFormCheck?: boolean;
  autoFocus?: boolean;
  onSent?: () => void;
}

export function Composer({
  threadId,
  clientId,
  topic,
  isFormCheck,
  autoFocus,
  onSent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const sayTyping = useSayTyping(threadId);
  const [text, setText] = useDraftText(compact([threadId, topic?.id, topic?.part?.id]).join(' '));
  const [attachment, setAttachment] = useState<Attachment>();
  const [isAttaching, setAttaching] = useState(false);
  const sending = useMutation({
    mutationFn: (composed: Composed) => sendMessage(client, threadId, composed),
    scope: { id: threadId },
    onSuccess: onSent,
    onError(_, composed) {
      setText(compact([composed.text, text]).join('\n'));
      setAttachment(composed.attachment);
    },
  });

  function send(): void {
    sending.mutate({ text, attachment, topic });
    // The box is emptied at once, so that the next message can be begun.
    setText('');
    setAttachment(undefined);
  }

  function attach(picked: Attachment): void {
    setAttachment(picked);
    setAttaching(false);
  }

  return (
    <>
      {attachment ? (
        <Attached attachment={attachment} onRemove={() => setAttachment(undefined)} />
      ) : (
        isFormCheck && <VideoSources onPicked={setAttachment} />
      )}
      <WriteBox
        label={t('chat.field')}
        text={text}
        schema={messageText}
        autoFocus={autoFocus}
        hasMore={attachment !== undefined}
        error={sending.error}
        onChange={(typed) => {
          setText(typed);
          sayTyping();
        }}
        onSend={send}
      >
        <Row gap={0}>
          <IconButton
            label={t('chat.attach')}
            icon={Paperclip}
            onPress={() => setAttaching(true)}
          />
          {clientId !== undefined && (
            <CoachTools
              clientId={clientId}
              text={text}
              mayWait={!attachment && !topic}
              onChange={setText}
            />
          )}
        </Row>
      </WriteBox>
      {isAttaching && (
        <Dialog title={t('chat.attach')} onClose={() => setAttaching(false)}>
          <PictureSources onPicked={(picture) => attach({ ...picture, kind: 'image' })} />
          <VideoSources onPicked={attach} />
        </Dialog>
      )}
    </>
  );
}
