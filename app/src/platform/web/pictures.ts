import { pickers } from '../pictures.ts';
import type { Pictures } from '../platform.ts';

export const pictures: Pictures = {
  ...pickers,
  // The picker's own answer is always "granted" in a browser.
  isCameraDenied: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state === 'denied',
};
