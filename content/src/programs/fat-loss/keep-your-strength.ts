import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { easyStart } from '../warm-ups.ts';

export const keepYourStrength = defineProgram({
  id: 'keep-your-strength',
  title: 'Keep Your Strength',
  description:
    'For experienced lifters on a diet. A few heavy sets tell your body to keep its muscle, while total lifting stays low enough to recover from. Easy cardio grows to use more energy.',
  level: 'advanced',
  goal: 'fatLoss',
  equipment: 'gym',
  coverExerciseId: 'front-squat',
  progression: {
    heavy: ['3x5@78%', '3x5@80%', '3x4@82%', '2x4@70%', '3x4@82%', '3x3@85%', '3x3@85%', '2x3@72%'],
    extra: ['3x8@8', '3x8@8', '3x8@8', '2x8@6', '3x8@8', '2x8@8', '2x8@8.5', '2x8@6'],
    steady: [
      '1x1500s',
      '1x1800s',
      '1x2100s',
      '1x1500s',
      '1x2400s',
      '1x2700s',
      '1x3000s',
      '1x1800s',
    ],
    bursts: [
      '6x30/60',
      '7x30/60',
      '8x30/60',
      '4x30/60',
      '8x30/45',
      '9x30/45',
      '10x30/45',
      '5x30/60',
    ],
  },
  notesFromWeek: {
    1: 'If your lifts fall two weeks running, eat more or drop the intervals. Weeks 4 and 8 are light.',
  },
  week: ({ heavy, extra, steady, bursts }) => [
    workout([1], 'Squat', [
      main('back-squat', heavy, 180),
      each(['romanian-deadlift', 'hanging-leg-raise'], extra, 105),
      work('cycling', bursts),
    ]),
    workout([2], 'Bench press', [
      main('bench-press', heavy, 180),
      circuit(['pull-up', 'seated-dumbbell-press'], extra, 105),
      work('seated-cable-row', extra, 75),
    ]),
    workout([4], 'Deadlift', [
      main('deadlift', heavy, 210),
      each(['front-squat', 'standing-calf-raise'], extra, 120),
    ]),
    workout([5], 'Overhead press', [
      main('overhead-press', heavy, 150),
      circuit(['chest-supported-row', 'dip'], extra, 105),
      work('rowing-machine', bursts),
    ]),
    workout([6], 'Easy ride', [easyStart('cycling'), work('cycling', steady, 0)]),
  ],
});
