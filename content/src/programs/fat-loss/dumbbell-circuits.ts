import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { BACK_COOL_DOWN, LEG_COOL_DOWN, WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const dumbbellCircuits = defineProgram({
  id: 'dumbbell-circuits',
  title: 'Dumbbell Circuits',
  description:
    'For people who know the basic lifts and want to sweat for half an hour without counting. Follow the timer through rounds that alternate upper and lower body, with one moderate pair of dumbbells.',
  level: 'intermediate',
  goal: 'fatLoss',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-thruster',
  progression: {
    moves: ['3x35/25', '3x40/20', '4x40/20', '2x35/25', '4x45/15', '5x40/20'],
  },
  notesFromWeek: {
    1: 'Choose a pair that you could press overhead fifteen times.',
    4: 'A lighter week.',
    5: "Try to match your first round's reps in the last.",
  },
  week: ({ moves }) => [
    followAlong([1], 'Squat and row', [
      WHOLE_BODY_WARM_UP,
      circuit(
        [
          'dumbbell-thruster',
          'bent-over-dumbbell-row',
          'dumbbell-romanian-deadlift',
          'push-up',
          'mountain-climber',
        ],
        moves,
        60,
      ),
      LEG_COOL_DOWN,
    ]),
    followAlong([3], 'Lunge and press', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['walking-lunge', 'dumbbell-shoulder-press', 'glute-bridge', 'reverse-fly', 'jumping-jack'],
        moves,
        60,
      ),
      BACK_COOL_DOWN,
    ]),
    followAlong([5], 'Carry and core', [
      WHOLE_BODY_WARM_UP,
      circuit(
        [
          'sumo-squat',
          'dumbbell-floor-press',
          'farmers-carry',
          'bent-over-dumbbell-row',
          'russian-twist',
        ],
        moves,
        60,
      ),
      LEG_COOL_DOWN,
    ]),
  ],
});
