import type { SkipReason } from '@coached/domain/transfer/preview';
import type { LoggedSet } from '@coached/domain/workouts/set';
import { mapValues, without } from 'es-toolkit';
import type { Lift } from '../findings/workouts.ts';
import type { TableFormat } from '../sheets/format.ts';
import type { SheetColumn, SheetHeader } from '../sheets/header.ts';
import type { SheetRow } from '../sheets/row.ts';

/** In the order of the iOS layout, which holds in every language. */
const NAMES = {
  date: ['date', 'datum', 'data'],
  title: ['workoutname', 'nomdelentrainement', 'nomedotreino'],
  duration: ['duration', 'workoutduration', 'dauer', 'duree', 'duracao'],
  exercise: ['exercisename', 'namederubung', 'nomdelexercice', 'nomedoexercicio'],
  order: ['setorder', 'reihenfolgefestlegen', 'ordredelaserie', 'ordemdaserie'],
  weight: ['weight', 'gewicht', 'poids', 'peso'],
  reps: ['reps', 'wiederh'],
  distance: ['distance', 'entfernung', 'distancia'],
  seconds: ['seconds', 'sekunden', 'secondes', 'segundos'],
  note: ['notes', 'notizen', 'notas'],
  workoutNote: ['workoutnotes', 'workoutnotizen', 'notesdentrainement', 'notasdotreino'],
  rpe: ['rpe'],
};

const LAYOUTS = [Object.keys(NAMES), without(Object.keys(NAMES), 'note', 'workoutNote')];
const KINDS = new Map<string, LoggedSet['kind']>([
  ['w', 'warmup'],
  ['d', 'drop'],
  ['f', 'failure'],
]);
const OTHER_ROWS = new Map<string, SkipReason>([
  ['rest timer', 'restTimer'],
  ['ruhezeit', 'restTimer'],
  ['note', 'note'],
]);

type Columns = Record<keyof typeof NAMES, SheetColumn | undefined>;

/** For a language that is not listed. */
function byPosition(header: SheetHeader): Columns | undefined {
  const { columns } = header;
  const layout = LAYOUTS.find(({ length }) => length === columns.length);
  if (!layout || columns.at(-1)?.name !== 'rpe') return undefined;
  return mapValues(NAMES, (_, part) => header.take(columns[layout.indexOf(part)]?.name ?? ''));
}

export const strongWorkouts: TableFormat = (header) => {
  const named = mapValues(NAMES, (names) => header.take(...names));
  const at = named.date && named.exercise && named.order && named.reps ? named : byPosition(header);
  if (!at) return undefined;
  const [weightUnit, distanceUnit] = ['weightunit', 'distanceunit', 'workout'].map((name) =>
    header.take(name),
  );

  const setIn = (row: SheetRow, marker: string): Lift['set'] => {
    // A letter that is not known is a translated kind of set, and so still a set.
    if (!/^(\d+([.,]0+)?|\p{L})$/u.test(marker)) return OTHER_ROWS.get(marker) ?? 'unknownMarker';
    return {
      kind: KINDS.get(marker),
      weightKg: row.amount(at.weight, 'weight', row.text(weightUnit)),
      reps: row.number(at.reps),
      seconds: row.seconds(at.seconds),
      distanceMeters: row.amount(at.distance, 'distance', row.text(distanceUnit)),
      rpe: row.number(at.rpe),
    };
  };

  return {
    source: 'strong',
    read(row, found) {
      const start = row.moment(at.date);
      if (at !== named && !row.text(at.date).includes(':')) return row.skip('date', at.date);
      const set = setIn(row, row.text(at.order).normalize('NFKC').toLowerCase());
      let end: number | undefined;
      row.attempt(() => (end = row.seconds(at.duration)));
      found.workouts.addLift(row.place, {
        workout: { start, end, title: row.text(at.title), note: row.note(at.workoutNote) },
        exercise: {
          name: row.text(at.exercise),
          note: row.note(at.note),
          restSeconds: set === 'restTimer' ? row.seconds(at.seconds) : undefined,
        },
        set,
      });
    },
  };
};
