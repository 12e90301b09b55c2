import { GOALS } from '@coached/domain/accounts/profile';
import { AUDIENCES, type Community, communityForm } from '@coached/domain/communities/community';
import { saveCommunity } from '@coached/domain/communities/routes';
import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { useClient } from '../sync/use-client.ts';
import { FormChoice, FormText, useSchemaForm } from '../ui/form.tsx';
import { SaveDialog } from '../ui/save-dialog.tsx';
import { useCommunityCall } from './use-community-call.ts';

/** A new community has no audience until its owner chooses one. */
export function CommunityDialog({
  existing,
  onClose,
}: {
  existing?: Community;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const call = useCommunityCall();
  const [communityId] = useState(() => existing?.id ?? client.newId());
  const form = useSchemaForm(
    communityForm,
    existing
      ? pick(existing, ['name', 'description', 'goal', 'audience'])
      : { name: '', description: '' },
  );
  const { control } = form;
  return (
    <SaveDialog
      title={t(existing ? 'communities.form.edit' : 'communities.form.new')}
      form={form}
      onSave={(details) =>
        call(saveCommunity, { ...details, communityId }).then(() =>
          go.to('Community', { communityId }),
        )
      }
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('communities.form.name')}
        autoFocus={!existing}
      />
      <FormText
        control={control}
        name="description"
        label={t('communities.form.description')}
        multiline
      />
      <FormChoice
        control={control}
        name="goal"
        label={t('communities.form.goal')}
        options={GOALS.map((value) => ({ value, label: t(`accounts.goals.${value}`) }))}
      />
      <FormChoice
        control={control}
        name="audience"
        label={t('communities.form.audience')}
        options={AUDIENCES.map((value) => ({ value, label: t(`communities.audiences.${value}`) }))}
      />
    </SaveDialog>
  );
}
