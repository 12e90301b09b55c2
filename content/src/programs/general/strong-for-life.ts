import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { GENTLE_WARM_UP } from '../warm-ups.ts';

export const strongForLife = defineProgram({
  id: 'strong-for-life',
  title: 'Strong for Life',
  description:
    'For older beginners, and anyone who prefers a slow start. Two sessions a week train what daily life asks for: standing up, climbing stairs, lifting, carrying and balancing. Each month ends with an easy week and the next dumbbell.',
  level: 'beginner',
  goal: 'general',
  equipment: 'dumbbells',
  coverExerciseId: 'chair-squat',
  progression: {
    lift: [
      '1x8',
      '2x8',
      '2x10',
      '1x8',
      '2x8',
      '2x10',
      '2x12',
      '1x10',
      '3x8',
      '3x10',
      '3x12',
      '2x8',
      '3x8',
      '3x10',
      '3x12',
      '2x8',
    ],
    carry: [
      '1x20s',
      '2x20s',
      '2x25s',
      '1x20s',
      '2x25s',
      '2x30s',
      '2x40s',
      '1x30s',
      '3x30s',
      '3x35s',
      '3x40s',
      '2x30s',
      '3x40s',
      '3x50s',
      '3x60s',
      '2x30s',
    ],
  },
  notesFromWeek: {
    1: 'Keep something firm within reach for balance. In each fourth week, do less and try a slightly heavier dumbbell.',
  },
  week: ({ lift, carry }) => [
    workout([1], 'Stand and carry', [
      GENTLE_WARM_UP,
      each(['chair-squat', 'incline-push-up', 'one-arm-dumbbell-row', 'glute-bridge'], lift, 75),
      work('farmers-carry', carry, 60),
    ]),
    workout([4], 'Climb and lift', [
      GENTLE_WARM_UP,
      each(
        [
          'step-up',
          'seated-dumbbell-press',
          'dumbbell-romanian-deadlift',
          'doorway-row',
          'bodyweight-calf-raise',
        ],
        lift,
        75,
      ),
    ]),
  ],
});
