import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SavedAccount } from '../platform.ts';

const KEY = 'account';
// Sync may run while the phone is locked, and the token should not travel with a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const savedAccount: SavedAccount = {
  read: async () => JSON.parse((await getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (account) =>
    account ? setItemAsync(KEY, JSON.stringify(account), OPTIONS) : deleteItemAsync(KEY, OPTIONS),
};
