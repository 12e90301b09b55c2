import { readdirSync } from 'node:fs';
import { mediaFaults, motionFaults } from '../checks/clips.ts';
import { exerciseFaults } from '../checks/exercises.ts';
import { programFaults, rangeFaults } from '../checks/programs.ts';
import { rowFaults } from '../checks/rows.ts';
import { exercises } from '../exercises/exercises.ts';
import { MEDIA_FOLDER } from '../media.ts';
import { recipes } from '../nutrition/recipes/recipes.ts';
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

const videos = readdirSync(MEDIA_FOLDER).filter((name) => name.endsWith('.mp4'));
const counts = Object.entries({ exercises, videos, programs, recipes }).map(
  ([kind, all]) => `${all.length} ${kind}`,
);
console.log(counts.join(', '));
