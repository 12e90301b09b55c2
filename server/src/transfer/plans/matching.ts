import { EQUIPMENT, type Exercise } from '@coached/domain/exercises/exercise';
import { bareExercise, ownExerciseId } from '@coached/domain/exercises/own';
import type { NamedExercise } from '@coached/domain/transfer/preview';
import type { ChosenMatches } from '@coached/domain/transfer/routes';
import type { LoggedExercise, WorkoutLog } from '@coached/domain/workouts/log';
import { type LoggedSet, measuredField, type SetField } from '@coached/domain/workouts/set';
import { deburr, maxBy, memoize, pick, sumBy, without } from 'es-toolkit';
import { NIL, v5 } from 'uuid';

const MEASURES = ['reps', 'distance', 'time'] as const;
const NAMED_EQUIPMENT = without(EQUIPMENT, 'other');

/** Names that differ only in case, accents, spacing or punctuation are one name. */
function nameKey(name: string): string {
  return (
    deburr(name)
      .toLowerCase()
      .replaceAll(/[\s\p{P}]+/gu, ' ')
      .trim() || name
  );
}

function setsWith(sets: readonly LoggedSet[], field: SetField): number {
  return sumBy(sets, (set) => (set[field] ? 1 : 0));
}

function loadOf(key: string, sets: readonly LoggedSet[]): Exercise['load'] {
  const weighed = setsWith(sets, 'weightKg');
  if (weighed === 0) return 'bodyweight';
  if (/\b(ass?ist|unterstutzt)/.test(key)) return 'assisted';
  return weighed * 2 > sets.length ? 'weighted' : 'added';
}

/** What a name becomes if it is matched to nothing. Its id follows from the name, so a second import finds it. */
function ownExerciseFor(name: string, sets: readonly LoggedSet[]): Exercise {
  const key = nameKey(name);
  const load = loadOf(key, sets);
  return bareExercise({
    id: ownExerciseId(v5(key, NIL)),
    name,
    load,
    measure: maxBy(MEASURES, (measure) => setsWith(sets, measuredField({ measure, load }))),
    equipment:
      NAMED_EQUIPMENT.find((each) => key.includes(each)) ??
      (load === 'bodyweight' || load === 'added' ? 'bodyweight' : 'other'),
  });
}

export interface Naming {
  own: Exercise;
  named: NamedExercise;
}

/**
 * Gives each entry of the logs the id of its name. A name is matched only to an exercise that has
 * exactly that name or nickname, and is measured as its sets are. Earlier candidates win.
 */
export function nameExercises(
  logs: readonly WorkoutLog[],
  candidates: readonly Exercise[],
): Naming[] {
  const byName = new Map(
    candidates
      .flatMap((each) =>
        [each.name, ...each.nicknames].map((name) => [nameKey(name), each] as const),
      )
      .toReversed(),
  );
  const keyOf = memoize(nameKey);
  const groups = Map.groupBy(
    logs.flatMap((log) => log.exercises),
    ({ name }) => keyOf(name),
  );

  return [...groups].map(([key, same]) => {
    const sets = same.flatMap((entry) => entry.sets);
    const own = ownExerciseFor(same[0]?.name ?? key, sets);
    for (const entry of same) entry.exerciseId = own.id;
    const match = byName.get(key);
    const named = {
      ...pick(own, ['id', 'name']),
      sets: sets.length,
      heaviestKg: maxBy(sets, ({ weightKg = 0 }) => weightKg)?.weightKg ?? 0,
      match: match && setsWith(sets, measuredField(match)) > 0 ? pick(match, ['id', 'name']) : null,
    };
    return { own, named };
  });
}

/** A log with each name's id replaced by the exercise that it stands for. */
export function withExercises(log: WorkoutLog, chosen: ReadonlyMap<string, Exercise>): WorkoutLog {
  const entries = log.exercises.map((entry): LoggedExercise => {
    const { id, name, measure, load } = chosen.get(entry.exerciseId) ?? {
      ...entry,
      id: entry.exerciseId,
    };
    // Otherwise the weight on a push-up would be kept, and never shown.
    const isLoaded =
      load === 'bodyweight' && measure !== 'distance' && setsWith(entry.sets, 'weightKg') > 0;
    return { ...entry, exerciseId: id, name, measure, load: isLoaded ? 'added' : load };
  });
  return { ...log, exercises: entries };
}

export function chooseExercises(
  namings: readonly Naming[],
  candidates: readonly Exercise[],
  changes: ChosenMatches,
): Map<string, Exercise> {
  const byId = new Map(candidates.toReversed().map((each) => [each.id, each]));
  const changed = new Map(changes.map(({ id, exerciseId }) => [id, exerciseId ?? id]));
  return new Map(
    namings.map(({ own, named }) => [
      own.id,
      byId.get(changed.get(own.id) ?? named.match?.id ?? own.id) ?? own,
    ]),
  );
}
