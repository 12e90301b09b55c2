import type { LoggedSet } from '@coached/domain/workouts/set';
import { mapValues } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';

const NAMES = {
  title: 'title',
  start: 'starttime',
  end: 'endtime',
  workoutNote: 'description',
  exercise: 'exercisetitle',
  superset: 'supersetid',
  note: 'exercisenotes',
  order: 'setindex',
  kind: 'settype',
  weight: 'weight',
  reps: 'reps',
  distance: 'distance',
  seconds: 'durationseconds',
  rpe: 'rpe',
};

const KINDS = new Map<string, LoggedSet['kind']>([
  ['warmup', 'warmup'],
  ['dropset', 'drop'],
  ['failure', 'failure'],
]);

export const hevyWorkouts: TableFormat = (header) => {
  if (!header.has(NAMES.start, NAMES.exercise, NAMES.reps)) return undefined;
  const at = mapValues(NAMES, (name) => header.take(name));
  return {
    source: 'hevy',
    read(row, found) {
      const [superset] = /^\d{1,9}/.exec(row.text(at.superset)) ?? [];
      found.workouts.addLift(row.place, {
        workout: {
          start: row.moment(at.start),
          end: row.text(at.end) ? row.moment(at.end) : undefined,
          title: row.text(at.title),
          note: row.note(at.workoutNote),
        },
        exercise: {
          name: row.text(at.exercise),
          note: row.note(at.note),
          group: superset && `superset-${superset}`,
        },
        set: {
          kind: KINDS.get(row.text(at.kind).toLowerCase()),
          weightKg: row.amount(at.weight, 'weight'),
          reps: row.number(at.reps),
          seconds: row.seconds(at.seconds),
          distanceMeters: row.amount(at.distance, 'distance'),
          rpe: row.number(at.rpe),
        },
      });
    },
  };
};
