import { openClient } from '@coached/client/client';
import { cancelReminders } from '@coached/client/reminders/local';
import type { Storage } from '@coached/client/storage/storage';
import { type Account, signOut } from '@coached/domain/accounts/routes';
import { isRefusal, signedOut } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import type { Platform } from '../platform/platform.ts';
import { ClientContext } from '../sync/use-client.ts';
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

  function App({ account: { email }, followsLink, onChange, onLeave }: SignedInProps): ReactNode {
    const session: Session = {
      email,
      noteEmail: (next) => onChange({ ...account, email: next }),
      async signInAgain() {
        await client.stop();
        await storage.close().finally(onLeave);
      },
      async signOut() {
        await client.api.call(signOut, {}).catch((error: unknown) => {
          if (!isRefusal(error, signedOut)) throw error;
        });
        await client.stop();
        const alarms = platform.notifications?.alarms;
        await Promise.all([
          storage.erase(),
          files.erase(),
          alarms && cancelReminders(alarms),
        ]).finally(onLeave);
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
