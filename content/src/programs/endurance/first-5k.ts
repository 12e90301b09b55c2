import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const firstFiveK = defineProgram({
  id: 'first-5k',
  title: 'First 5K',
  description:
    'From walking to running five kilometres without a break, for anyone who can walk briskly for half an hour. Short runs with walks between them grow longer each week, with a little strength work for your hips.',
  level: 'beginner',
  goal: 'endurance',
  equipment: 'none',
  coverExerciseId: 'run',
  warmUp: 'Warm up with a five-minute walk.',
  progression: {
    short: [
      '6x200m',
      '6x300m',
      '5x400m',
      '4x600m',
      '4x400m',
      '3x1000m',
      '2x1600m',
      '2x1800m',
      '1x2500m',
    ],
    long: [
      '8x200m',
      '5x400m',
      '4x600m',
      '3x1000m',
      '2x1000m',
      '2x1600m',
      '1x3200m',
      '1x4000m',
      '1x5000m',
    ],
  },
  notesFromWeek: {
    1: 'Run slowly enough to talk, and walk through each rest.',
    5: 'A lighter week, to let your legs catch up.',
    6: 'The runs are longer now, so keep them slow.',
    9: 'Two easy runs, then your 5K. Start it slower than feels right.',
  },
  week: ({ short, long }) => [
    workout([1], 'Run and hips', [
      work('run', short, 90),
      work('glute-bridge', '2x12', 45),
      work('side-plank', '2x20s', 45),
    ]),
    workout([3], 'Run and legs', [
      work('run', short, 90),
      each(['reverse-lunge', 'dead-bug'], '2x8', 45),
    ]),
    workout([6], 'Long run', [work('run', long, 120), work('hip-flexor-stretch', '1x45s', 0)]),
  ],
});
