import { signInForm } from '@coached/domain/accounts/forms';
import { requestCode } from '@coached/domain/accounts/routes';
import { changeEmail } from '@coached/domain/accounts/security-routes';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Card } from '../../ui/card.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { useSession } from '../session.ts';
import { EMAIL_INPUT } from '../sign-in/email-input.ts';
import { CodeDialog } from './code-dialog.tsx';

function AddressDialog({
  onSent,
  onClose,
}: {
  onSent: (email: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const form = useSchemaForm(signInForm, { email: '' });
  return (
    <SaveDialog
      title={t('accounts.changeEmail.action')}
      confirm={t('accounts.code.send')}
      form={form}
      onSave={({ email }) => api.call(requestCode, { email }).then(() => onSent(email))}
      onClose={onClose}
    >
      <FormText
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('accounts.changeEmail.new')}
        autoFocus
      />
    </SaveDialog>
  );
}

export function EmailCard(): ReactNode {
  const { t } = useTranslation();
  const { api } = useClient();
  const session = useSession();
  const [isAsking, setAsking] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={Mail} size={40} />}
        title={t('accounts.changeEmail.action')}
        detail={session.email}
        onPress={() => setAsking(true)}
      />
      {isAsking ? (
        <AddressDialog onSent={setSentTo} onClose={() => setAsking(false)} />
      ) : (
        sentTo !== undefined && (
          <CodeDialog
            email={sentTo}
            confirm={t('app.continue')}
            onCode={async (code) =>
              session.noteEmail((await api.call(changeEmail, { email: sentTo, code })).email)
            }
            onClose={() => setSentTo(undefined)}
          />
        )
      )}
    </Card>
  );
}
