import { arms } from './arms.ts';
import { conditioning } from './conditioning.ts';
import { core } from './core.ts';
import { toExercise } from './entry.ts';
import { hinges } from './hinges.ts';
import { presses } from './presses.ts';
import { pulls } from './pulls.ts';
import { squats } from './squats.ts';

const entries = { ...squats, ...hinges, ...presses, ...pulls, ...arms, ...core, ...conditioning };

export type ExerciseId = keyof typeof entries;

export const exercises = Object.entries(entries).map(([id, entry]) => toExercise(id, entry));
