import { circuit, each } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { FLOOR_WARM_UP, LOWER_BODY_WARM_UP } from '../warm-ups.ts';

export const towardsTheSplits = defineProgram({
  id: 'towards-the-splits',
  title: 'Towards the Splits',
  description:
    'For people who can already put their palms on the floor. Two days work towards the front split and two towards the straddle, with strength at the end of the range before the long holds.',
  level: 'advanced',
  goal: 'mobility',
  equipment: 'none',
  coverExerciseId: 'straddle-stretch',
  progression: {
    active: ['2x30/10', '2x40/10', '3x35/10', '1x40/10', '3x40/10', '3x45/10'],
    holds: ['1x45/10', '1x60/10', '2x45/10', '1x45/10', '2x55/10', '2x65/10'],
  },
  notesFromWeek: {
    1: 'Ease off at any sharp feeling, above all near the sitting bones or inside the knee. Week 4 is lighter.',
  },
  week: ({ active, holds }) => [
    followAlong([1, 4], 'Front split', [
      LOWER_BODY_WARM_UP,
      circuit(['lunge-with-rotation', 'single-leg-hinge'], active, 15),
      each(['hip-flexor-stretch', 'half-split-stretch', 'pigeon-stretch'], holds),
    ]),
    followAlong([2, 6], 'Straddle', [
      FLOOR_WARM_UP,
      circuit(['side-leg-swing', 'cossack-squat'], active, 15),
      each(['butterfly-stretch', 'straddle-stretch', 'side-stretch'], holds),
    ]),
  ],
});
