import { readdirSync } from 'node:fs';
import { mediaFaults, motionFaults } from '../checks/clips.ts';
import { exerciseFaults } from '../checks/exercises.ts';
import { programFaults, rangeFaults } from '../checks/programs.ts';
import { rowFaults } from '../checks/rows.ts';
import { exercises } from '../exercises/exercises.ts';
import { library } from '../library.ts';
import { MEDIA_FOLDER } from '../media.ts';
import { programs } from '../programs/programs.ts';

const faults = [
  ...rowFaults(),
  ...exerciseFaults(exercises),
  ...mediaFaults(exercises),
  ...motionFaults(exercises),
  ...programs.flatMap(programFaults),
  ...rangeFaults(programs),
];
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;

const held: Partial<Record<string, unknown[]>> = {
  ...library,
  videos: readdirSync(MEDIA_FOLDER).filter((name) => name.endsWith('.mp4')),
};
console.log(
  ['exercises', 'videos', 'programs', 'recipes']
    .map((kind) => `${held[kind]?.length ?? 0} ${kind}`)
    .join(', '),
);
