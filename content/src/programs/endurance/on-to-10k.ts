import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, LOWER_BODY_WARM_UP, RUNNING_WARM_UP, easyStart } from '../warm-ups.ts';

export const onToTenK = defineProgram({
  id: 'on-to-10k',
  title: 'On to 10K',
  description:
    'For runners who can cover five kilometres. Each week has an easy run, a faster one, a long one and a short strength session. The long run grows by about a kilometre a week.',
  level: 'intermediate',
  goal: 'endurance',
  equipment: 'none',
  coverExerciseId: 'high-knees',
  progression: {
    easy: ['1x3500m', '1x4000m', '1x4000m', '1x3000m', '1x4500m', '1x5000m', '1x5000m', '1x3000m'],
    fast: ['4x400m', '5x400m', '4x600m', '3x400m', '4x800m', '5x800m', '4x1000m', '3x400m'],
    long: ['1x5000m', '1x6000m', '1x7000m', '1x5000m', '1x7500m', '1x8500m', '1x9000m', '1x10000m'],
    lift: ['2x10', '2x12', '3x10', '2x8', '3x12', '3x12', '3x14', '1x10'],
  },
  notesFromWeek: {
    1: 'Run the repeats at your 5K pace, and all else slowly enough to talk.',
    4: 'A lighter week.',
    5: 'Run the longer repeats at the pace that you hope to hold for 10K.',
    8: 'Rest well, then run your 10K on the last day.',
  },
  week: ({ easy, fast, long, lift }) => [
    workout([1], 'Easy run', [easyStart('walk'), work('run', easy, 0)]),
    workout([3], 'Repeats', [RUNNING_WARM_UP, work('run', fast, 120), LEG_COOL_DOWN]),
    workout([4], "Runner's strength", [
      LOWER_BODY_WARM_UP,
      circuit(
        ['reverse-lunge', 'single-leg-hinge', 'single-leg-calf-raise', 'push-up', 'dead-bug'],
        lift,
        75,
      ),
    ]),
    workout([6], 'Long run', [easyStart('walk'), work('run', long, 0), LEG_COOL_DOWN]),
  ],
});
