import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { jointsOf, type Skeleton } from '../rig/skeleton.ts';
import type { Clip } from './clip.ts';

const FILE = new URL('../../rendered.json', import.meta.url);

/** By exercise id, what each committed clip was drawn from. */
export type Fingerprints = Record<string, string>;

/** Changes when the clip would: with its movement, equipment, camera or muscles. */
export function fingerprintOf({ exercise, motion, animation, gearAt }: Clip): string {
  const gearPoints = (frame: Skeleton): number[] =>
    gearAt(frame).flatMap(({ rings }) => rings[0]?.at ?? []);
  const places = [animation.poster, ...animation.frames].flatMap(jointsOf).flat();
  // Cut at an odd size, so that round numbers do not sit on an edge where the last bit would decide.
  const coarse = [...places, ...gearPoints(animation.start), ...gearPoints(animation.end)].map(
    (meters) => Math.round(meters * 997.3),
  );
  const { muscleGroups, secondaryMuscles } = exercise;
  return hash(
    'sha256',
    JSON.stringify([coarse, motion.view, motion.mat, muscleGroups, secondaryMuscles]),
  ).slice(0, 12);
}

export function readFingerprints(): Fingerprints {
  // Only `writeFingerprints` writes the file.
  return JSON.parse(readFileSync(FILE, 'utf8')) as Fingerprints;
}

export function writeFingerprints(fingerprints: Fingerprints): void {
  const sorted = Object.fromEntries(sortBy(Object.entries(fingerprints), [([id]) => id]));
  writeFileSync(FILE, `${JSON.stringify(sorted, null, 2)}\n`);
}
