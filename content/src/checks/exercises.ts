import type { Exercise } from '@coached/domain/exercises/exercise';
import { intersection, words } from 'es-toolkit';
import { about, shared, unless } from './rule.ts';

function ownFaults(exercise: Exercise, ids: ReadonlySet<string>): string[] {
  const {
    id,
    nicknames,
    muscleGroups,
    secondaryMuscles,
    pattern,
    setup,
    cues,
    mistake,
    easierIds,
    harderIds,
  } = exercise;
  const alternatives = [...easierIds, ...harderIds];
  return [
    ...unless(nicknames.length > 0, 'it has no nickname'),
    ...unless(pattern !== null && muscleGroups.length > 0, 'it lacks a pattern or a muscle'),
    ...unless(
      intersection(muscleGroups, secondaryMuscles).length === 0,
      'a muscle is listed twice',
    ),
    ...unless(
      setup !== '' && cues.length > 1 && mistake !== '',
      'it lacks a set-up, cues or a mistake',
    ),
    ...unless(alternatives.length > 0, 'it has no alternative'),
    ...unless(
      intersection(easierIds, harderIds).length === 0,
      'an alternative is both easier and harder',
    ),
    ...alternatives.flatMap((other) =>
      unless(ids.has(other) && other !== id, `${other} cannot be its alternative`),
    ),
  ];
}

export function exerciseFaults(exercises: readonly Exercise[]): string[] {
  const ids = new Set(exercises.map(({ id }) => id));
  const owned = (texts: (exercise: Exercise) => string[]): [string, string][] =>
    exercises.flatMap((each) =>
      texts(each).map((text): [string, string] => [each.id, words(text.toLowerCase()).join(' ')]),
    );
  return [
    ...exercises.flatMap((exercise) => about(exercise.id, ownFaults(exercise, ids))),
    ...shared(
      'a name',
      owned(({ name, nicknames }) => [name, ...nicknames]),
    ),
    ...shared(
      'a sentence',
      owned(({ setup, cues, mistake }) => [setup, ...cues, mistake]),
    ),
  ];
}
