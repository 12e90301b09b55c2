import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { BACK_COOL_DOWN, FLOOR_WARM_UP, GENTLE_WARM_UP, LEG_COOL_DOWN } from '../warm-ups.ts';

export const startMoving = defineProgram({
  id: 'start-moving',
  title: 'Start Moving',
  description:
    'For anyone who has not exercised in years. Three guided sessions of about a quarter of an hour practise getting up, pushing, pulling and balancing, with as much rest as work.',
  level: 'beginner',
  goal: 'general',
  equipment: 'none',
  coverExerciseId: 'march',
  progression: {
    moves: ['2x20/25', '2x30/30', '2x20/25', '3x30/25'],
  },
  notesFromWeek: {
    1: 'Stop any exercise early if you need to. Turning up is the aim.',
    3: 'An easier week.',
    4: 'One more round than before.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Up and about', [
      GENTLE_WARM_UP,
      circuit(['chair-squat', 'wall-push-up', 'hip-hinge', 'doorway-row'], moves, 45),
      LEG_COOL_DOWN,
    ]),
    followAlong([3], 'On the floor', [
      FLOOR_WARM_UP,
      circuit(['glute-bridge', 'bird-dog', 'clamshell', 'prone-t-raise'], moves, 45),
      BACK_COOL_DOWN,
    ]),
    followAlong([5], 'Steady on your feet', [
      GENTLE_WARM_UP,
      circuit(['step-up', 'wall-push-up', 'bodyweight-calf-raise', 'step-jack'], moves, 45),
      LEG_COOL_DOWN,
    ]),
  ],
});
