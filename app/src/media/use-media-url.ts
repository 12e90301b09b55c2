import { bundledPath } from '@coached/domain/media/bundled';
import { usePlatform } from '../platform/platform.ts';

export function useMediaUrl(key: string): string {
  return usePlatform().network.serverUrl + bundledPath(key);
}
