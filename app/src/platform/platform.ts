import type { HealthStore } from '@coached/client/devices/health-store';
import type { WatchLink } from '@coached/client/devices/watch';
import type { Files } from '@coached/client/media/files';
import type { Alarms } from '@coached/client/reminders/local';
import type { Storage } from '@coached/client/storage/storage';
import type { Tabs } from '@coached/client/store/store';
import type { Network } from '@coached/client/sync/keep-in-sync';
import type { Account, Transport } from '@coached/domain/accounts/routes';
import type { LocalNotification, Subject } from '@coached/domain/notifications/notification';
import type { PushAddress } from '@coached/domain/notifications/routes';
import type { Clock } from '@coached/domain/time/instant';
import type { i18n } from 'i18next';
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

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** Each picker gives an upright JPEG of at most 2048 px with no metadata, or null if none was picked. */
export interface Pictures {
  take(): Promise<Picture | null>;
  choose(): Promise<Picture | null>;
  isCameraDenied(): Promise<boolean>;
  /** A page cannot open its browser's settings. */
  openSettings?(): Promise<void>;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Call it from a tap. */
  requestPermission(): Promise<unknown>;
  pushAddress(webPushKey: string): Promise<PushAddress>;
  /** Calls back when one is tapped, even if that is what started the app. */
  onOpen(listener: (subject: Subject) => void): () => void;
  /** Only a phone can fire them while the app is closed. Android needs leave to do so on time. */
  alarms?: Alarms & { areOnTime(): Promise<boolean>; askToBeOnTime(): Promise<unknown> };
  /**
   * Replaces any with the same id, and does nothing while they are not allowed. A browser shows it
   * only if the page is then open and out of sight.
   */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** Links that lead into the app. */
export interface Links {
  /** The one that opened it, even if that was while nobody was signed in. */
  opening: () => string | null;
  forget: () => void;
  onOpen: (listener: (url: string) => void) => () => void;
}

export interface Chime {
  /** Call it from a tap: a browser lets nothing else start sound. */
  ready(): void;
  /** Sounds over whatever else is playing, and stops none of it. */
  play(): Promise<void>;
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
  pictures: Pictures;
  chime: Chime;
  links: Links;
  /** Gives the link that the page led back to. A browser gives none: it leaves the app, and comes back by itself. */
  openConsentPage(url: string, backLink: string): Promise<string | void>;
  notifications?: Notifications;
  health?: HealthStore;
  watch?: WatchLink;
  /** This is Safari on an iPhone, where only an app on the Home Screen has notifications. */
  needsHomeScreen?: boolean;
  updates?: Updates;
  /** In place of the one for the device's language. */
  translator?: i18n;
}

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('Platform');
