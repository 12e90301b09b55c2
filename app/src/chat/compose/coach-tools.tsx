import { scheduleMessage } from '@coached/client/chat/messages';
import { compact } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Menu } from '../../ui/menu.tsx';
import { LaterDialog } from './later-dialog.tsx';
import { SavedRepliesDialog } from './saved-replies-dialog.tsx';

interface Props {
  clientId: string;
  text: string;
  /** Only plain text can be sent later. */
  mayWait: boolean;
  onChange: (text: string) => void;
}

export function CoachTools({ clientId, text, mayWait, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  return (
    <Menu
      label={t('chat.tools')}
      title={t('chat.tools')}
      items={[
        {
          label: t('chat.replies.title'),
          icon: Bookmark,
          dialog: (close) => (
            <SavedRepliesDialog
              typed={text}
              onChoose={(reply) => onChange(compact([text.trimEnd(), reply]).join(' '))}
              onClose={close}
            />
          ),
        },
        mayWait && {
          label: t('chat.schedule.later'),
          icon: Clock,
          dialog: (close) => (
            <LaterDialog
              text={text}
              onSave={(words, sendAt) =>
                scheduleMessage(client, [clientId], words, sendAt).then(() => onChange(''))
              }
              onClose={close}
            />
          ),
        },
      ]}
    />
  );
}
