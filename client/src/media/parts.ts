import type { Device } from '../sync/device.ts';
import type { Files } from './files.ts';

/** What the cache and the upload queue work with. */
export interface MediaParts extends Device {
  files: Files;
  serverUrl: string;
}
