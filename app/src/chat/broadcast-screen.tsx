import { scheduleMessage } from '@coached/client/chat/messages';
import { messageText } from '@coached/domain/chat/message';
import { faultIn } from '@coached/domain/contract/validate';
import type { Instant } from '@coached/domain/time/instant';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientChooser } from '../dashboard/client-chooser.tsx';
import { useClients } from '../dashboard/use-clients.ts';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Answered } from '../sync/answered.tsx';
import { useClient } from '../sync/use-client.ts';
import { useDraftText } from '../sync/use-draft-text.ts';
import { Button } from '../ui/button.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { TextField } from '../ui/input.tsx';
import { Row } from '../ui/layout.tsx';
import { LaterDialog } from './compose/later-dialog.tsx';

export function BroadcastScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const answer = useClients();
  const [text, setText] = useDraftText('broadcast');
  const [chosen, setChosen] = useState<string[]>([]);
  const [isScheduling, setScheduling] = useState(false);

  async function send(words: string, sendAt?: Instant): Promise<void> {
    await scheduleMessage(client, chosen, words, sendAt);
    setText('');
    go.toTab('Messages');
  }
  const sending = useMutation({ mutationFn: () => send(text) });
  const fault = faultIn(messageText, text);
  const isReady = !fault && text.trim() !== '' && chosen.length > 0;

  return (
    <DetailScreen
      title={t('chat.schedule.title')}
      fill
      footer={
        <>
          <ErrorBanner error={sending.error} />
          <Row wrap>
            <Button
              label={t('chat.schedule.later')}
              icon={Clock}
              disabled={!isReady}
              onPress={() => setScheduling(true)}
            />
            <Button
              label={t('chat.schedule.sendTo', { count: chosen.length })}
              kind="primary"
              grow
              disabled={!isReady}
              busy={sending.isPending}
              onPress={sending.mutate}
            />
          </Row>
        </>
      }
    >
      <Answered answer={answer}>
        {({ clients }) => (
          <ClientChooser
            clients={clients}
            chosen={chosen}
            onChange={setChosen}
            header={
              <TextField
                label={t('chat.field')}
                hint={t('chat.schedule.hint')}
                multiline
                value={text}
                error={fault}
                onChangeText={setText}
              />
            }
          />
        )}
      </Answered>
      {isScheduling && (
        <LaterDialog text={text} onSave={send} onClose={() => setScheduling(false)} />
      )}
    </DetailScreen>
  );
}
