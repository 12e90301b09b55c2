import type { Clock } from '@coached/domain/time/instant';
import type { Api } from '../api.ts';
import type { Store } from '../store/store.ts';

/** What the parts of sync work with. */
export interface Device {
  userId: string;
  api: Api;
  store: Store;
  clock: Clock;
  newId(): string;
  /** The platform's guess. Requests are tried regardless; it only decides whether a failure counts. */
  isOnline(): boolean;
}
