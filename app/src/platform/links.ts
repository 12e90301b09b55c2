import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { Links } from './platform.ts';

export const links: Links = {
  opening: getLinkingURL,
  forget: clearInitialURL,
  onOpen(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
