import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { BACK_COOL_DOWN, FLOOR_WARM_UP } from '../warm-ups.ts';

export const coreAndPosture = defineProgram({
  id: 'core-and-posture',
  title: 'Core and Posture',
  description:
    'For people who want a stronger middle and upper back without equipment. Guided rounds train the trunk to hold still, to curl and to turn, with enough leg and arm work to stand alone.',
  level: 'intermediate',
  goal: 'general',
  equipment: 'none',
  coverExerciseId: 'side-plank',
  progression: {
    moves: ['2x30/15', '3x30/15', '3x35/15', '2x30/15', '3x40/15', '3x45/15'],
  },
  notesFromWeek: {
    1: 'When your lower back takes over, rest until the next exercise. Week 4 is lighter.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Hold', [
      FLOOR_WARM_UP,
      circuit(
        ['plank', 'glute-bridge', 'side-plank', 'prone-y-raise', 'wall-sit', 'push-up'],
        moves,
        45,
      ),
    ]),
    followAlong([3], 'Curl', [
      FLOOR_WARM_UP,
      circuit(
        [
          'reverse-crunch',
          'superman',
          'toe-reach',
          'prone-pulldown',
          'flutter-kick',
          'bodyweight-squat',
        ],
        moves,
        45,
      ),
      BACK_COOL_DOWN,
    ]),
    followAlong([5], 'Turn', [
      FLOOR_WARM_UP,
      circuit(
        [
          'russian-twist',
          'bird-dog',
          'shoulder-tap',
          'single-leg-hinge',
          'heel-tap',
          'pike-push-up',
        ],
        moves,
        45,
      ),
    ]),
  ],
});
