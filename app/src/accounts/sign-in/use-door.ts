import { type Api, createApi } from '@coached/client/api';
import type { Applicant } from '@coached/domain/accounts/forms';
import * as routes from '@coached/domain/accounts/routes';
import { acceptInvite } from '@coached/domain/coaching/routes';
import { useTranslation } from 'react-i18next';
import { deviceTimezone } from '../../platform/locale.ts';
import { type Passkeys, usePlatform } from '../../platform/platform.ts';
import { toast } from '../../ui/toast';

/** The user closed the system's passkey prompt, or has no passkey on this device. */
export class PromptRefused extends Error {}

export async function registerPasskey(api: Api, passkeys: Passkeys | undefined): Promise<void> {
  const { challengeId, options } = await api.call(routes.beginPasskey, {});
  const response = await passkeys?.create(options);
  if (!response) throw new PromptRefused();
  await api.call(routes.addPasskey, { challengeId, response });
}

/** The ways in. Each needs a connection. */
export interface Door {
  sendCode(applicant: Applicant): Promise<Applicant>;
  enterWithCode(applicant: Applicant & { code: string }): Promise<routes.Account>;
  enterWithPasskey(): Promise<routes.Account>;
  addPasskey(account: routes.Account): Promise<void>;
}

export function useDoor(): Door {
  const { t } = useTranslation();
  const { network, transport, passkeys } = usePlatform();
  const api = createApi(network);

  return {
    async sendCode(applicant) {
      await api.call(routes.requestCode, { email: applicant.email });
      return applicant;
    },
    async enterWithCode({ email, code, role, inviteCode }) {
      const signUp = role && { role, timezone: deviceTimezone() };
      const account = await api.call(routes.signInWithCode, { email, code, transport, signUp });
      if (role === 'client' && inviteCode?.trim()) {
        await createApi({ ...network, account })
          .call(acceptInvite, { code: inviteCode })
          .catch(() => toast.error(t('coaching.invite.notLinked')));
      }
      return account;
    },
    async enterWithPasskey() {
      const { challengeId, options } = await api.call(routes.beginPasskeySignIn, {});
      const response = await passkeys?.get(options);
      if (!response) throw new PromptRefused();
      return api.call(routes.signInWithPasskey, { challengeId, response, transport });
    },
    addPasskey: (account) => registerPasskey(createApi({ ...network, account }), passkeys),
  };
}
