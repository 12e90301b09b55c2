import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { BACK_COOL_DOWN, GENTLE_WARM_UP, LEG_COOL_DOWN } from '../warm-ups.ts';

export const lowImpactBurn = defineProgram({
  id: 'low-impact-burn',
  title: 'Low-Impact Burn',
  description:
    'For beginners, sore joints and thin floors: nothing here jumps. Press start and follow the video for fifteen to thirty minutes. It supports fat loss alongside eating a little less and walking more.',
  level: 'beginner',
  goal: 'fatLoss',
  equipment: 'none',
  coverExerciseId: 'step-jack',
  progression: {
    moves: ['2x30/30', '3x30/30', '3x35/25', '2x30/30', '3x40/20', '4x40/20'],
  },
  notesFromWeek: {
    1: 'Move at a pace at which you could speak in short sentences.',
    4: 'A lighter week. Add a walk on a day off.',
    5: 'The rests are shorter now, so start steadily.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Step and squat', [
      GENTLE_WARM_UP,
      circuit(
        ['step-jack', 'chair-squat', 'wall-push-up', 'shadow-boxing', 'hip-hinge'],
        moves,
        45,
      ),
      LEG_COOL_DOWN,
    ]),
    followAlong([3], 'On the mat', [
      GENTLE_WARM_UP,
      circuit(['march', 'glute-bridge', 'prone-pulldown', 'dead-bug', 'knee-plank'], moves, 45),
      BACK_COOL_DOWN,
    ]),
    followAlong([5], 'Box and lunge', [
      GENTLE_WARM_UP,
      circuit(
        ['shadow-boxing', 'forward-lunge', 'doorway-row', 'step-jack', 'incline-push-up'],
        moves,
        45,
      ),
      LEG_COOL_DOWN,
    ]),
  ],
});
