import { circuit, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { BACK_COOL_DOWN, LEG_COOL_DOWN, WHOLE_BODY_WARM_UP, easyStart } from '../warm-ups.ts';

export const allRounder = defineProgram({
  id: 'all-rounder',
  title: 'All-Rounder',
  description:
    'For regular gym-goers who want to be fairly good at everything. Two days are for strength, one for hard conditioning, and one for easy cardio and stretching.',
  level: 'intermediate',
  goal: 'general',
  equipment: 'gym',
  coverExerciseId: 'barbell-row',
  progression: {
    heavy: ['3x6@7', '3x6@8', '4x6@8', '2x6@6', '4x5@7.5', '4x5@8', '4x4@8.5', '2x5@6'],
    extra: ['2x8-12', '3x8-12', '3x8-12', '2x8', '3x8-12', '3x8-12', '3x8-12', '2x8'],
    rounds: [
      '3x30/30',
      '4x30/30',
      '4x40/20',
      '3x30/30',
      '4x40/20',
      '5x40/20',
      '5x45/15',
      '3x30/30',
    ],
    steady: [
      '1x1500s',
      '1x1680s',
      '1x1800s',
      '1x1200s',
      '1x1980s',
      '1x2160s',
      '1x2400s',
      '1x1500s',
    ],
  },
  notesFromWeek: {
    1: 'Finish each session feeling that you could have done a little more. Weeks 4 and 8 are light.',
  },
  week: ({ heavy, extra, rounds, steady }) => [
    workout([1], 'Squat and press', [
      main('back-squat', heavy, 150),
      main('overhead-press', heavy, 120),
      circuit(['lat-pulldown', 'back-extension'], extra, 75),
    ]),
    workout([2], 'Conditioning', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['rowing-machine', 'kettlebell-swing', 'inverted-row', 'skipping', 'farmers-carry'],
        rounds,
        60,
      ),
    ]),
    workout([4], 'Deadlift and bench', [
      main('trap-bar-deadlift', heavy, 150),
      main('bench-press', heavy, 120),
      circuit(['barbell-row', 'dumbbell-reverse-lunge'], extra, 90),
    ]),
    workout([6], 'Easy cardio', [
      easyStart('cycling'),
      work('cycling', steady, 0),
      LEG_COOL_DOWN,
      BACK_COOL_DOWN,
    ]),
  ],
});
