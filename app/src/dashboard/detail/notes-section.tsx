import { faultIn } from '@coached/domain/contract/validate';
import { type ClientNote, clientNoteText } from '@coached/domain/dashboard/private';
import { accountScope } from '@coached/domain/sync/scope';
import { orderBy } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson, useViewer } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useCommand, useDeleteRow } from '../../sync/use-command.ts';
import { useDraftText } from '../../sync/use-draft-text.ts';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { TextField } from '../../ui/input.tsx';
import { Row } from '../../ui/layout.tsx';
import { List } from '../../ui/list.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

function NoteCard({ note }: { note: ClientNote }): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const account = accountScope(useClient().userId);
  const remove = useDeleteRow(account, 'clientNotes');
  const name = t('dashboard.notes.of', { date: useDates().day(note.date, 'withYear') });
  return (
    <Card>
      <Row top>
        <SavedText
          label={name}
          multiline
          grow
          schema={clientNoteText}
          value={note.text}
          onSave={(text) =>
            run((command) => command.edit(account, 'clientNotes', note.id, { text }))
          }
        />
        <IconButton
          label={t('app.remove', { name })}
          icon={Trash}
          onPress={() => remove(note, name)}
        />
      </Row>
    </Card>
  );
}

function NewNote({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const { today: date } = usePerson();
  const [text, setText] = useDraftText(`note ${clientId}`);
  const fault = faultIn(clientNoteText, text);

  async function add(): Promise<void> {
    const note = { id: client.newId(), clientId, date, text: text.trim() };
    await client.command((command) =>
      command.create(accountScope(client.userId), 'clientNotes', note),
    );
    setText('');
  }

  return (
    <Card>
      <TextField
        label={t('dashboard.notes.new')}
        hint={t('dashboard.notes.private')}
        multiline
        value={text}
        error={text.trim() === '' ? undefined : fault}
        onChangeText={setText}
      />
      <Button
        label={t('dashboard.notes.add')}
        kind="primary"
        icon={Lock}
        disabled={fault !== undefined}
        onPress={() => attempt(add())}
      />
    </Card>
  );
}

function useNotes(id: string): ClientNote[] {
  const account = accountScope(useViewer().id);
  useShelf(account, 'clientNotes', id, id);
  const notes = useRows(account, 'clientNotes').filter(({ clientId }) => clientId === id);
  return orderBy(notes, ['date', 'id'], ['desc']);
}

export function PendingNotes({ inviteId }: { inviteId: string }): ReactNode {
  return (
    <>
      <NewNote clientId={inviteId} />
      {useNotes(inviteId).map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
    </>
  );
}

export function NotesSection(): ReactNode {
  const { id } = usePerson();
  return (
    <List
      spaced
      header={<NewNote clientId={id} />}
      items={useNotes(id)}
      renderItem={(note) => <NoteCard note={note} />}
      empty={null}
    />
  );
}
