import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { bundledKey } from '@coached/domain/media/bundled';
import { attempt, difference, sumBy } from 'es-toolkit';
import { type Clip, clipOf } from '../clips/clip.ts';
import { fingerprintOf, readFingerprints } from '../clips/fingerprints.ts';
import { formFaults } from '../form/faults.ts';
import { MEDIA_FOLDER } from '../media.ts';
import { about, shared, unless } from './rule.ts';

const MAX_MEDIA_BYTES = 40_000_000;

export function mediaFaults(exercises: readonly Exercise[]): string[] {
  const files = readdirSync(MEDIA_FOLDER).map((name) => ({
    key: bundledKey(name),
    bytes: readFileSync(join(MEDIA_FOLDER, name)),
  }));
  const present = files.map(({ key }) => key);
  const named = exercises.flatMap(({ videoKey, posterKey }) => [videoKey, posterKey]);
  const size = sumBy(files, ({ bytes }) => bytes.length);
  return [
    ...difference(named, present).map((key) => `${key} is missing`),
    ...difference(present, named).map((key) => `${key} belongs to no exercise`),
    // ffmpeg writes a video's index last, so one that was cut short has none.
    ...files.flatMap(({ key, bytes }) =>
      unless(!key.endsWith('.mp4') || bytes.includes('moov'), `${key} is incomplete`),
    ),
    ...shared(
      'their content',
      files.map(({ key, bytes }) => [key, hash('sha1', bytes)]),
    ),
    ...unless(size < MAX_MEDIA_BYTES, `The media take ${size} bytes, over ${MAX_MEDIA_BYTES}`),
  ];
}

/** Each exercise's form, and that its committed clip was drawn from the motion that was checked. */
export function motionFaults(exercises: readonly Exercise[]): string[] {
  const rendered = readFingerprints();
  const lost = difference(
    Object.keys(rendered),
    exercises.map(({ id }) => id),
  );
  const faults = exercises.flatMap((exercise) => {
    const [error, clip] = attempt<Clip, Error>(() => clipOf(exercise));
    if (error) return about(exercise.id, [error.message]);
    return about(exercise.id, [
      ...formFaults(clip),
      ...unless(
        rendered[exercise.id] === fingerprintOf(clip),
        'its clip is out of date; run content:render',
      ),
    ]);
  });
  return [...lost.map((id) => `${id} is gone, though users' programs may name it`), ...faults];
}
