import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const bodyweightBurn = defineProgram({
  id: 'bodyweight-burn',
  title: 'Bodyweight Burn',
  description:
    'Four brisk sessions a week with no equipment, to stay strong and active while you lose fat. For people who can already do ten push-ups. The work grows as the rests shrink. March on the spot for three minutes first.',
  level: 'intermediate',
  goal: 'fatLoss',
  equipment: 'none',
  coverExerciseId: 'mountain-climber',
  warmUp: 'Warm up by marching for three minutes.',
  progression: {
    legs: ['3x15', '3x18', '4x18', '2x15', '4x20', '4x24'],
    upper: ['3x8', '3x10', '4x10', '2x10', '4x12', '4x14'],
    timed: ['3x30s', '3x35s', '4x35s', '2x30s', '4x40s', '4x45s'],
    rest: [60, 50, 45, 60, 40, 30],
  },
  notesFromWeek: {
    1: 'Keep to the rests. When push-ups fail, finish the set with your hands on a chair.',
    4: 'A lighter week. Walk on the days between.',
    5: 'The rests are short now. Slow your reps rather than stopping.',
  },
  week: ({ legs, upper, timed, rest }) => [
    workout([1, 4], 'Squat and push', [
      work('bodyweight-squat', legs, rest),
      work('push-up', upper, rest),
      each(['mountain-climber', 'plank'], timed, rest),
      work('doorway-row', upper, rest),
    ]),
    workout([2, 6], 'Lunge and core', [
      work('reverse-lunge', upper, rest),
      work('glute-bridge', legs, rest),
      work('dead-bug', upper, rest),
      work('side-plank', timed, rest),
      work('hip-flexor-stretch', '1x45s', 0),
    ]),
  ],
});
