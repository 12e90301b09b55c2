import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import {
  FLOOR_WARM_UP,
  LEG_COOL_DOWN,
  LOWER_BODY_WARM_UP,
  UPPER_BODY_WARM_UP,
  WHOLE_BODY_WARM_UP,
} from '../warm-ups.ts';

export const hotelRoom = defineProgram({
  id: 'hotel-room',
  title: 'Hotel Room',
  description:
    'For fit travellers with two metres of floor and a chair. Five guided sessions a week keep strength, wind and range for a month away, and only one of them makes any noise.',
  level: 'advanced',
  goal: 'general',
  equipment: 'none',
  coverExerciseId: 'jump-lunge',
  progression: {
    moves: ['3x40/20', '4x40/20', '3x35/25', '4x50/10'],
  },
  notesFromWeek: {
    1: 'Slow the reps down rather than stopping early.',
    3: 'A lighter week.',
    4: 'Your hardest week: the rests are only long enough to change position.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Legs', [
      LOWER_BODY_WARM_UP,
      circuit(['pistol-squat', 'sliding-leg-curl', 'wall-sit', 'single-leg-calf-raise'], moves, 45),
    ]),
    followAlong([2], 'Upper body', [
      UPPER_BODY_WARM_UP,
      circuit(['decline-push-up', 'doorway-row', 'pike-push-up', 'prone-y-raise'], moves, 45),
    ]),
    followAlong([3], 'Core and range', [
      FLOOR_WARM_UP,
      circuit(['v-up', 'inchworm', 'side-plank-leg-lift', 'deep-squat-hold'], moves, 30),
    ]),
    followAlong([5], 'Whole body', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['single-leg-hip-thrust', 'diamond-push-up', 'cossack-squat', 'prone-pulldown'],
        moves,
        45,
      ),
    ]),
    followAlong([6], 'Sweat', [
      WHOLE_BODY_WARM_UP,
      circuit(['jump-lunge', 'shadow-boxing', 'burpee', 'bear-hold'], moves, 45),
      LEG_COOL_DOWN,
    ]),
  ],
});
