import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const foundationsOfStrength = defineProgram({
  id: 'foundations-of-strength',
  title: 'Foundations of Strength',
  description:
    'For your first months with a barbell. Three full-body days a week teach the squat, bench press, deadlift and press, then add a little weight each week. Warm up with two or three lighter sets before the first two lifts.',
  level: 'beginner',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'back-squat',
  warmUp: 'Warm up with two or three lighter sets.',
  progression: {
    heavy: ['3x8', '3x8', '3x6', '3x5', '2x5', '3x5', '4x5', '4x3'],
    pull: ['2x8', '2x8', '2x6', '2x5', '2x5', '2x5', '2x5', '2x3'],
    extra: ['2x10', '2x12', '3x10', '3x10', '2x10', '3x8', '3x8', '3x8'],
    core: ['2x20s', '2x30s', '3x30s', '3x35s', '2x30s', '3x40s', '3x45s', '3x45s'],
  },
  notesFromWeek: {
    1: 'Start light: finish each set with four reps to spare.',
    2: 'Add the smallest plates to each lift in which you made every rep last time.',
    5: 'A lighter week: take a tenth off every lift.',
    6: 'Go back to the weights of week 4.',
    7: 'Add the smallest plates wherever you made every rep.',
    8: 'Your heaviest week. Keep one rep to spare.',
  },
  week: ({ heavy, pull, extra, core }) => [
    workout([1], 'Squat and bench', [
      work('back-squat', heavy, 150),
      work('bench-press', heavy, 150),
      work('seated-cable-row', extra, 90),
      work('plank', core, 60),
    ]),
    workout([3], 'Deadlift and press', [
      work('deadlift', pull, 180),
      work('overhead-press', heavy, 150),
      each(['assisted-pull-up', 'walking-lunge'], extra, 90),
    ]),
    workout([5], 'Squat and row', [
      work('back-squat', heavy, 150),
      work('barbell-row', heavy, 120),
      work('push-up', extra, 90),
      work('romanian-deadlift', extra, 120),
      work('lateral-raise', extra, 60),
    ]),
  ],
});
