import { each } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { FLOOR_WARM_UP } from '../warm-ups.ts';

export const loosenAndLift = defineProgram({
  id: 'loosen-and-lift',
  title: 'Loosen and Lift',
  description:
    'For stiff beginners who find stretching dull. A light dumbbell draws you a little deeper into each movement, and makes you strong there. Two days a week, beside any other training.',
  level: 'beginner',
  goal: 'mobility',
  equipment: 'dumbbells',
  coverExerciseId: 'sumo-squat',
  progression: {
    slow: ['2x6', '2x8', '2x10', '1x8', '3x8', '3x10'],
    holds: ['1x25s', '1x30s', '1x40s', '1x30s', '2x30s', '2x40s'],
  },
  notesFromWeek: {
    1: 'Keep the weight light, and aim for more range rather than more load. Week 4 is lighter.',
  },
  week: ({ slow, holds }) => [
    workout([1], 'Squat and shoulders', [
      FLOOR_WARM_UP,
      each(['goblet-squat', 'dumbbell-pullover', 'lateral-lunge'], slow, 45, { tempo: '3210' }),
      each(['hip-flexor-stretch', 'doorway-chest-stretch'], holds, 10),
    ]),
    workout([4], 'Hinge and spine', [
      FLOOR_WARM_UP,
      each(['dumbbell-romanian-deadlift', 'sumo-squat', 'dumbbell-side-bend'], slow, 45, {
        tempo: '3210',
      }),
      each(['lying-hamstring-stretch', 'lying-twist'], holds, 10),
    ]),
  ],
});
