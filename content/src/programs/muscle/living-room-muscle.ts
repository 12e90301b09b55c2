import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { GENTLE_WARM_UP } from '../warm-ups.ts';

export const livingRoomMuscle = defineProgram({
  id: 'living-room-muscle',
  title: 'Living Room Muscle',
  description:
    'For beginners who want firmer, stronger muscles before buying anything. Exercises come in pairs, and reps climb each week. Slow lowering makes your own weight enough.',
  level: 'beginner',
  goal: 'muscle',
  equipment: 'none',
  coverExerciseId: 'split-squat',
  progression: {
    big: ['2x10', '3x10', '3x12', '2x10', '3x14', '4x12'],
    small: ['2x8', '2x10', '2x12', '1x10', '3x12', '3x15'],
  },
  notesFromWeek: {
    1: 'Take three seconds to lower on every rep.',
    4: 'A lighter week.',
    5: 'Swap to a harder version of anything that leaves five reps to spare.',
  },
  week: ({ big, small }) => [
    workout([1], 'Thighs and chest', [
      GENTLE_WARM_UP,
      circuit(['bodyweight-squat', 'incline-push-up'], big, 75),
      circuit(['glute-bridge', 'doorway-row'], big, 75),
      work('crunch', small, 45),
    ]),
    workout([3], 'Hips and back', [
      GENTLE_WARM_UP,
      circuit(['single-leg-glute-bridge', 'prone-pulldown'], big, 75),
      circuit(['step-up', 'bench-dip'], small, 75),
      work('bodyweight-calf-raise', big, 45),
    ]),
    workout([5], 'Whole body', [
      GENTLE_WARM_UP,
      circuit(['split-squat', 'knee-push-up'], small, 75),
      circuit(['donkey-kick', 'doorway-row'], big, 75),
      work('reverse-crunch', small, 45),
    ]),
  ],
});
