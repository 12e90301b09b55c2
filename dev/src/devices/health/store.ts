import type { HealthStore } from '@coached/client/devices/health-store';
import { DATA_KINDS, type DataKind } from '@coached/domain/devices/batch';
import type { Sample } from '@coached/domain/devices/health/sample';

/** All that ever happened to a stand-in health store. */
export interface Journal {
  kinds: DataKind[];
  added: Sample[];
  /** Places in `added`. */
  deleted: number[];
}

export function emptyJournal(): Journal {
  return { kinds: [...DATA_KINDS], added: [], deleted: [] };
}

export function createStandInHealthStore(load: () => Promise<Journal>): HealthStore {
  return {
    name: 'appleHealth',
    requestAccess: load,
    access: load,
    async changes(kind, cursor = '0 0') {
      const { added, deleted } = await load();
      const [addedSeen, deletedSeen] = cursor.split(' ').map(Number);
      return {
        cursor: `${added.length} ${deleted.length}`,
        starts: added
          .slice(addedSeen)
          .flatMap((sample) => (sample.kind === kind ? sample.startedAt : [])),
        hasDeletions: deleted.slice(deletedSeen).some((place) => added[place]?.kind === kind),
      };
    },
    async read(kind, { startedAt, endedAt }) {
      const { added, deleted } = await load();
      return added.filter(
        (sample, place) =>
          sample.kind === kind &&
          !deleted.includes(place) &&
          sample.endedAt >= startedAt &&
          sample.startedAt < endedAt,
      );
    },
    // It is read whenever the app comes to the front, which a visit to /dev ends with.
    setWaking: async () => {},
    onChange: () => () => {},
  };
}
