import './phone/intl.ts';
import { toInstant } from '@coached/domain/time/instant';
import { getRandomValues } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { readUnseen } from '../devices/read-unseen.ts';
import { links } from './links.ts';
import { passkeys } from './passkeys.ts';
import { defineBackgroundTask } from './phone/background.ts';
import { chime } from './phone/chime.ts';
import { openFiles } from './phone/files.ts';
import { network } from './phone/network.ts';
import { notifications } from './phone/notifications.ts';
import { pictures } from './phone/pictures.ts';
import { savedAccount } from './phone/saved-account.ts';
import { openStorage } from './phone/storage.ts';
import { wearables } from './phone/wearables';
import type { Platform } from './platform.ts';

export const platform: Platform = {
  clock: () => toInstant(Date.now()),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  network,
  transport: 'token',
  savedAccount,
  openStorage,
  openFiles,
  passkeys,
  pictures,
  chime,
  links,
  async openConsentPage(url, backLink) {
    const result = await openAuthSessionAsync(url, backLink);
    return result.type === 'success' ? result.url : undefined;
  },
  notifications,
  ...wearables,
};

defineBackgroundTask(() => readUnseen(platform));
