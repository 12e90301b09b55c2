import { savedReplyForm } from '@coached/domain/chat/coach-tools';
import { excerpt } from '@coached/domain/strings/excerpt';
import type { Row } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import { sortBy } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { useDeleteRow } from '../../sync/use-command.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { Text } from '../../ui/text.tsx';

type Reply = Row<'savedReplies'>;

function ReplyDialog({ reply, onClose }: { reply: Reply; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const form = useSchemaForm(savedReplyForm, { text: reply.text });
  return (
    <SaveDialog
      title={t('chat.replies.one')}
      form={form}
      onSave={({ text }) =>
        client.command((command) =>
          command.create(accountScope(client.userId), 'savedReplies', { id: reply.id, text }),
        )
      }
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="text"
        label={t('chat.replies.text')}
        multiline
        autoFocus
      />
    </SaveDialog>
  );
}

interface Props {
  /** What a new reply starts from. */
  typed: string;
  onChoose: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesDialog({ typed, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const scope = accountScope(client.userId);
  const remove = useDeleteRow(scope, 'savedReplies');
  const replies = sortBy(useRows(scope, 'savedReplies'), ['id']);
  const [editing, setEditing] = useState<Reply>();
  if (editing) return <ReplyDialog reply={editing} onClose={() => setEditing(undefined)} />;

  return (
    <Dialog
      title={t('chat.replies.title')}
      onClose={onClose}
      actions={
        <Button
          label={t('chat.replies.new')}
          icon={Plus}
          grow
          onPress={() => setEditing({ id: client.newId(), text: typed })}
        />
      }
    >
      {replies.length === 0 && <Text color="muted">{t('chat.replies.none')}</Text>}
      {replies.map((reply) => (
        <Card key={reply.id} flush style={{ flexDirection: 'row', alignItems: 'center' }}>
          <Stack grow>
            <ListRow
              title={reply.text}
              trailing={null}
              onPress={() => {
                onChoose(reply.text);
                onClose();
              }}
            />
          </Stack>
          <IconButton
            label={t('app.labelled', { label: t('app.edit'), value: excerpt(reply.text, 40) })}
            icon={Pencil}
            onPress={() => setEditing(reply)}
          />
          <IconButton
            label={t('app.remove', { name: excerpt(reply.text, 40) })}
            icon={Trash}
            onPress={() => remove(reply, t('chat.replies.one'))}
          />
        </Card>
      ))}
    </Dialog>
  );
}
