import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { GENTLE_WARM_UP, LEG_COOL_DOWN } from '../warm-ups.ts';

export const stayingPower = defineProgram({
  id: 'staying-power',
  title: 'Staying Power',
  description:
    'For people who are strong enough but tire early. Light dumbbell work alternates with easy cardio, with hardly a pause, so that your heart rate stays level. Sessions grow to forty minutes.',
  level: 'intermediate',
  goal: 'endurance',
  equipment: 'dumbbells',
  coverExerciseId: 'shadow-boxing',
  progression: {
    moves: ['3x45/15', '4x45/15', '4x50/10', '3x45/15', '5x50/10', '6x50/10'],
  },
  notesFromWeek: {
    1: 'Go light, and find a rhythm that you could hold for an hour. Week 4 is shorter.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Squat and box', [
      GENTLE_WARM_UP,
      circuit(
        [
          'goblet-squat',
          'shadow-boxing',
          'bent-over-dumbbell-row',
          'heel-flick',
          'dumbbell-floor-press',
          'march',
        ],
        moves,
        20,
      ),
    ]),
    followAlong([3], 'Hinge and carry', [
      GENTLE_WARM_UP,
      circuit(
        [
          'dumbbell-romanian-deadlift',
          'jumping-jack',
          'farmers-carry',
          'step-jack',
          'alternating-curl',
          'shoulder-tap',
        ],
        moves,
        20,
      ),
    ]),
    followAlong([5], 'Lunge and climb', [
      GENTLE_WARM_UP,
      circuit(
        [
          'walking-lunge',
          'shadow-boxing',
          'dumbbell-shoulder-press',
          'march',
          'glute-bridge',
          'mountain-climber',
        ],
        moves,
        20,
      ),
      LEG_COOL_DOWN,
    ]),
  ],
});
