import { toInstant } from '@coached/domain/time/instant';
import { links } from './links.ts';
import { passkeys } from './passkeys.ts';
import type { Platform } from './platform.ts';
import { chime } from './web/chime.ts';
import { openFiles } from './web/files.ts';
import { carryInviteToHomeScreen, needsHomeScreen } from './web/home-screen.ts';
import { network } from './web/network.ts';
import { notifications } from './web/notifications.ts';
import { pictures } from './web/pictures.ts';
import { savedAccount } from './web/saved-account.ts';
import { openStorage, openTabs } from './web/storage.ts';
import { watchForUpdates } from './web/updates.ts';

carryInviteToHomeScreen();

export const platform: Platform = {
  clock: () => toInstant(Date.now()),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  network,
  transport: 'cookie',
  savedAccount,
  openStorage,
  openFiles,
  openTabs,
  passkeys,
  pictures,
  chime,
  links,
  openConsentPage: async (url) => location.assign(url),
  notifications,
  needsHomeScreen,
  updates: watchForUpdates(),
};
