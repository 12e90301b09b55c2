import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { FLOOR_WARM_UP, LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const loadedFlow = defineProgram({
  id: 'loaded-flow',
  title: 'Loaded Flow',
  description:
    'For mobile, experienced movers who want control as well as range. Slow rounds mix light dumbbell lifts with deep bodyweight positions, and the timer keeps you moving for about twenty minutes.',
  level: 'advanced',
  goal: 'mobility',
  equipment: 'dumbbells',
  coverExerciseId: 'lunge-with-rotation',
  progression: {
    moves: ['2x40/10', '2x50/10', '3x40/10', '2x35/10', '3x50/10'],
  },
  notesFromWeek: {
    1: 'Take five seconds over each rep, with a dumbbell that feels too light. Week 4 is shorter.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Low positions', [
      FLOOR_WARM_UP,
      circuit(
        [
          'goblet-squat',
          'cossack-squat',
          'lunge-with-rotation',
          'reverse-nordic',
          'pigeon-stretch',
        ],
        moves,
        30,
      ),
    ]),
    followAlong([3], 'Overhead', [
      UPPER_BODY_WARM_UP,
      circuit(
        [
          'overhead-carry',
          'inchworm',
          'dumbbell-pullover',
          'reverse-plank',
          'downward-dog',
          'cobra',
        ],
        moves,
        30,
      ),
    ]),
    followAlong([5], 'Balance and fold', [
      LOWER_BODY_WARM_UP,
      circuit(
        [
          'single-leg-romanian-deadlift',
          'dumbbell-side-bend',
          'pistol-squat',
          'roll-down',
          'straddle-stretch',
        ],
        moves,
        30,
      ),
    ]),
  ],
});
