import { createApi } from '@coached/client/api';
import { type Account, getSession } from '@coached/domain/accounts/routes';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Monitored } from '../monitoring/monitored.tsx';
import { usePlatform } from '../platform/platform.ts';
import { Queries } from '../sync/queries.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { loadSignedIn, OpenAccount } from './open-account.tsx';
import { SignInScreen } from './sign-in/sign-in-screen.tsx';

interface Who {
  account: Account | null;
  /** The address at which the app was opened is for the first account only. */
  followsLink: boolean;
}

/** Shows the app of whoever is signed in on this device, or else the sign-in screen. */
export function AccountGate(): ReactNode {
  const { savedAccount, network, transport } = usePlatform();
  const attempt = useAttempt();
  const [who, setWho] = useState<Who>();

  const show = useCallback((account: Account | null, keepsLink = true) => {
    setWho((before) => {
      if (before && before.account?.userId === account?.userId) return { ...before, account };
      return {
        account,
        followsLink: keepsLink && (before?.followsLink ?? true) && !before?.account,
      };
    });
  }, []);

  const switchTo = useCallback(
    async (account: Account | null, keepsLink?: boolean) => {
      await savedAccount.write(account);
      show(account, keepsLink);
    },
    [savedAccount, show],
  );

  useEffect(() => {
    const showSaved = (): Promise<void> => savedAccount.read().then(show);
    async function followCookie(): Promise<void> {
      if (transport !== 'cookie') return;
      // Offline, the saved account is all that there is to go by.
      const answer = await createApi(network)
        .call(getSession, {})
        .catch(() => undefined);
      if (answer?.account) await switchTo(answer.account);
    }
    attempt(showSaved().then(followCookie));
    return savedAccount.watch?.(() => attempt(showSaved()));
  }, [attempt, network, savedAccount, show, switchTo, transport]);

  // It arrives while the user signs in. If it cannot, opening the account tries again and says so.
  useEffect(() => void loadSignedIn().catch(() => {}), []);

  if (!who) return null;
  return (
    <Monitored userId={who.account?.userId}>
      <Queries key={who.account?.userId}>
        {who.account ? (
          <OpenAccount
            account={who.account}
            followsLink={who.followsLink}
            onChange={switchTo}
            onLeave={() => switchTo(null)}
          />
        ) : (
          <SignInScreen onSignedIn={(account, isNew) => attempt(switchTo(account, !isNew))} />
        )}
      </Queries>
    </Monitored>
  );
}
