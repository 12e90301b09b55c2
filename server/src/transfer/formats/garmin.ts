import { mapValues } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';
import type { SheetRow } from '../sheets/row.ts';
import { converted } from '../sheets/unit-names.ts';

const NAMES = {
  type: ['activitytype', 'aktivitatstyp', 'typedactivite', 'aktivitetstyp', 'tipodeactividad'],
  date: ['date', 'datum', 'fecha'],
  title: ['title', 'titel', 'titre', 'namn', 'titulo'],
  distance: ['distance', 'distanz', 'distans', 'distancia'],
  kcal: ['calories', 'kalorien', 'kalorier', 'calorias'],
  time: ['time', 'zeit', 'duree', 'tid', 'tiempo'],
};

/** Swims and track runs are in metres, in the same column. Nobody covers this many kilometres or miles an hour. */
const FASTEST_PER_HOUR = 150;

export const garminActivities: TableFormat = (header) => {
  const at = mapValues(NAMES, (names) => header.take(...names));
  if (!at.type || !at.date || !at.time) return undefined;

  function metersIn(row: SheetRow, seconds: number): number | undefined {
    const meters = row.doubtfulMeters(at.distance);
    const written = row.number(at.distance) ?? 0;
    if (!meters || written <= (FASTEST_PER_HOUR * seconds) / 3600) return meters;
    if (meters === converted(written, 'km', 'distance')) return written;
    // Beside miles, a pool may be in metres or in yards.
    row.skip('distanceUnit', at.distance);
    return undefined;
  }

  return {
    source: 'garmin',
    read(row, found) {
      const workout = {
        start: row.moment(at.date),
        end: row.seconds(at.time) ?? 0,
        title: row.text(at.title) || row.text(at.type),
      };
      found.workouts.addActivity(row.place, workout, {
        kcal: row.number(at.kcal, { isWhole: true }),
        distanceMeters: metersIn(row, workout.end || Infinity),
      });
    },
  };
};
