import { parseArgs } from 'node:util';
import { clipOf } from '../clips/clip.ts';
import { fingerprintOf, readFingerprints, writeFingerprints } from '../clips/fingerprints.ts';
import { exercises } from '../exercises/exercises.ts';
import { encode } from '../render/encode.ts';

const { values } = parseArgs({ options: { all: { type: 'boolean' } } });
const rendered = values.all ? {} : readFingerprints();

for (const exercise of exercises) {
  const clip = clipOf(exercise);
  const fingerprint = fingerprintOf(clip);
  if (rendered[exercise.id] === fingerprint) continue;
  encode(clip);
  rendered[exercise.id] = fingerprint;
  writeFingerprints(rendered);
  console.log(exercise.id);
}
