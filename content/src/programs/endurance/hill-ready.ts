import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { GENTLE_WARM_UP, LEG_COOL_DOWN, WALKING_WARM_UP } from '../warm-ups.ts';

export const hillReady = defineProgram({
  id: 'hill-ready',
  title: 'Hill Ready',
  description:
    'For anyone with a walking holiday ahead. Step-ups and carries prepare you for climbs and a rucksack, slow lunges for the way down, and the weekend walk grows to ten kilometres.',
  level: 'beginner',
  goal: 'endurance',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-step-up',
  progression: {
    legs: ['2x10', '2x12', '3x12', '2x10', '3x14', '3x16', '3x20', '2x12'],
    carry: ['2x40s', '3x40s', '3x50s', '2x40s', '3x60s', '4x60s', '4x75s', '2x60s'],
    long: ['1x4000m', '1x5000m', '1x6000m', '1x4000m', '1x7000m', '1x8500m', '1x10000m', '1x5000m'],
  },
  notesFromWeek: {
    1: 'Keep the dumbbells light. Walk in the shoes that you will take, on hills if you can.',
    4: 'A lighter week.',
    5: 'Take your rucksack on the long walk.',
    8: 'An easy week, so that you set off fresh.',
  },
  week: ({ legs, carry, long }) => [
    workout([1], 'Going up', [
      GENTLE_WARM_UP,
      each(['dumbbell-step-up', 'dumbbell-romanian-deadlift', 'dumbbell-calf-raise'], legs, 60),
      work('farmers-carry', carry, 60),
    ]),
    workout([3], 'Coming down', [
      GENTLE_WARM_UP,
      work('split-squat', legs, 60, { tempo: '3010' }),
      each(['bent-over-dumbbell-row', 'tibialis-raise', 'side-lying-leg-raise'], legs, 45),
    ]),
    workout([6], 'Long walk', [WALKING_WARM_UP, work('walk', long, 0), LEG_COOL_DOWN]),
  ],
});
