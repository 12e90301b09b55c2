import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { faultIn } from '@coached/domain/contract/validate';
import { createExerciseSearch } from '@coached/domain/exercises/search';
import { bundledKey } from '@coached/domain/media/bundled';
import { entitiesIn, entityOf } from '@coached/domain/sync/entities';
import { exercises } from './exercises/exercises.ts';
import { library } from './library.ts';
import { MEDIA_FOLDER } from './media.ts';

test('every bundled row is valid, and has an id of its own', () => {
  for (const entity of entitiesIn('library')) {
    const rows = library[entity] ?? [];
    for (const row of rows) assert.equal(faultIn(entityOf(entity).schema, row), undefined, row.id);
    assert.equal(new Set(rows.map(({ id }) => id)).size, rows.length);
  }
});

test('the media folder holds exactly the clips and posters that exercises name', async () => {
  const named = exercises.flatMap(({ videoKey, posterKey }) =>
    [videoKey, posterKey].filter((key) => key !== null),
  );
  assert.deepEqual(named.toSorted(), (await readdir(MEDIA_FOLDER)).map(bundledKey).toSorted());
});

test('an exercise is found by its name, its nickname, or with a typo', () => {
  const search = createExerciseSearch(exercises);
  for (const { name } of exercises) assert.equal(search(name)[0].name, name);
  const firsts = ['rdl', 'db row', 'squat', 'deadlfit', 'press bench'].map(
    (query) => search(query)[0]?.name,
  );
  assert.deepEqual(firsts, [
    'Romanian deadlift',
    'One-arm dumbbell row',
    'Back squat',
    'Deadlift',
    'Bench press',
  ]);
});
