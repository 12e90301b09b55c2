import { openClient } from '@coached/client/client';
import { cancelReminders } from '@coached/client/reminders/local';
import type { Storage } from '@coached/client/storage/storage';
import { accountDeleted } from '@coached/domain/accounts/deletion-routes';
import { type Account, signOut } from '@coached/domain/accounts/routes';
import { isRefusal, signedOut } from '@coached/domain/contract/problem';
import { type ReactNode, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Platform } from '../platform/platform.ts';
import { ClientContext } from '../sync/use-client.ts';
import { toast } from '../ui/toast';
import { useAttempt } from '../ui/use-attempt.ts';
import { Home } from './home.tsx';
import { type Session, SessionContext } from './session.ts';

export interface SignedInProps {
  account: Account;
  followsLink: boolean;
  onChange: (account: Account) => Promise<void>;
  onLeave: () => Promise<void>;
}

export interface Opened {
  App: (props: SignedInProps) => ReactNode;
  /** Starts syncing, and gives the function that stops it. */
  run(): () => void;
}

export async function openApp(
  platform: Platform,
  account: Account,
  storage: Storage,
): Promise<Opened> {
  const files = platform.openFiles(account.userId);
  const client = await openClient({
    ...platform,
    account,
    storage,
    files,
    tabs: platform.openTabs?.(account.userId),
  });

  async function wipe(): Promise<void> {
    await client.stop();
    const alarms = platform.notifications?.alarms;
    await Promise.all([storage.erase(), files.erase(), alarms && cancelReminders(alarms)]);
  }

  function App({ account: { email }, followsLink, onChange, onLeave }: SignedInProps): ReactNode {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const isDeleted = useSyncExternalStore(
      client.subscribe,
      () => client.status().contact === 'accountDeleted',
    );
    const onDeleted = useEffectEvent(() => {
      toast(t('accounts.deletion.done'));
      attempt(wipe().finally(onLeave));
    });
    useEffect(() => {
      if (isDeleted) onDeleted();
    }, [isDeleted]);

    const session: Session = {
      email,
      noteEmail: (next) => onChange({ ...account, email: next }),
      async signInAgain() {
        await client.stop();
        await storage.close().finally(onLeave);
      },
      async signOut() {
        await client.api.call(signOut, {}).catch((error: unknown) => {
          if (!isRefusal(error, signedOut) && !isRefusal(error, accountDeleted)) throw error;
        });
        await wipe().finally(onLeave);
      },
    };
    return (
      <ClientContext value={client}>
        <SessionContext value={session}>
          <Home followsLink={followsLink} />
        </SessionContext>
      </ClientContext>
    );
  }

  return {
    App,
    run() {
      client.start();
      return () => void client.stop();
    },
  };
}
