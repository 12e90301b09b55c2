import { createApi } from '@coached/client/api';
import { explain } from '@coached/client/explain';
import { normalizeCode } from '@coached/domain/accounts/sign-in-code';
import { INVITE_LENGTH } from '@coached/domain/coaching/invite';
import { previewInvite } from '@coached/domain/coaching/routes';
import { useQuery } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { Banner } from '../ui/banner.tsx';
import { type Bound, FormText } from '../ui/form.tsx';

interface Props<Values extends FieldValues> extends Bound<Values> {
  optional?: boolean;
  onSubmit: () => void;
}

/** Takes an invite code, and says under it whose it is and what accepting it shares. */
export function InviteField<Values extends FieldValues>({
  optional,
  onSubmit,
  ...bound
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { network } = usePlatform();
  const code = normalizeCode(useWatch(bound));
  const { data, error } = useQuery({
    queryKey: [previewInvite.path, code],
    queryFn: () => createApi(network).call(previewInvite, { code }),
    enabled: code.length >= INVITE_LENGTH,
    refetchOnWindowFocus: false,
  });
  return (
    <>
      <FormText
        {...bound}
        label={t(optional ? 'coaching.invite.optionalLabel' : 'coaching.invite.label')}
        hint={data ? undefined : t('coaching.invite.form', { length: INVITE_LENGTH })}
        error={error ? explain(error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      {data && (
        <Banner
          isNews
          tone="accent"
          icon={UserCheck}
          text={t('coaching.invite.shares', { name: data.coachName })}
        />
      )}
    </>
  );
}
