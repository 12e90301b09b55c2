import type { Files } from '@coached/client/media/files';
import type { Storage } from '@coached/client/storage/storage';
import type { Tabs } from '@coached/client/store/store';
import type { Network } from '@coached/client/sync/keep-in-sync';
import type { Account, Transport } from '@coached/domain/accounts/routes';
import type { Notification } from '@coached/domain/notifications/notification';
import type { Clock, Instant } from '@coached/domain/time/instant';
import { createRequiredContext } from '../ui/required-context.ts';

/** Who is signed in on this device. */
export interface SavedAccount {
  read(): Promise<Account | null>;
  write(account: Account | null): Promise<void>;
  /** Calls back when another tab changes it. */
  watch?(listener: () => void): () => void;
}

/** Both take and give WebAuthn's JSON forms, and give null when the prompt was refused. */
export interface Passkeys {
  create(options: object): Promise<{ id: string } | null>;
  get(options: object): Promise<{ id: string } | null>;
}

export interface LocalNotification extends Notification {
  id: string;
  at: Instant;
}

export interface Notifications {
  /** Call it from a tap. Tells whether they are now allowed. */
  requestPermission(): Promise<boolean>;
  /**
   * Replaces any with the same id, and does nothing while they are not allowed. A browser shows it
   * only if the page is then open and out of sight.
   */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Updates {
  /** Resolves, with the function that switches to it, once a newer app has been downloaded. */
  ready: Promise<() => void>;
}

/** Everything outside the app that it touches. An optional port is absent where a platform lacks it. */
export interface Platform {
  clock: Clock;
  randomBytes(count: number): Uint8Array;
  network: Network;
  transport: Transport;
  savedAccount: SavedAccount;
  openStorage(userId: string): Promise<Storage>;
  openFiles(userId: string): Files;
  openTabs?(userId: string): Tabs;
  passkeys?: Passkeys;
  notifications?: Notifications;
  updates?: Updates;
}

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('Platform');
