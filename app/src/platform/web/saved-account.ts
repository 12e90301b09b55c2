import type { SavedAccount } from '../platform.ts';

const KEY = 'coached-account';

/** Says whose data to open before the server answers. The session itself is in a cookie. */
export const savedAccount: SavedAccount = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (account) =>
    account ? localStorage.setItem(KEY, JSON.stringify(account)) : localStorage.removeItem(KEY),
  watch(listener) {
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
