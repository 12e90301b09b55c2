import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const gymTour = defineProgram({
  id: 'gym-tour',
  title: 'Gym Tour',
  description:
    'For newcomers who want to feel at home anywhere in a gym. One day is on machines, one with free weights and one with bands and kettlebells, each with a few minutes of cardio.',
  level: 'beginner',
  goal: 'general',
  equipment: 'gym',
  coverExerciseId: 'lat-pulldown',
  progression: {
    lift: ['2x10', '2x12', '3x10', '2x10', '3x12', '3x15'],
    cardio: ['1x300s', '1x420s', '1x540s', '1x300s', '1x600s', '1x720s'],
  },
  notesFromWeek: {
    1: 'Watch each video before you start, and keep the weights easy.',
    4: 'A lighter week. Try the next weight up on one set.',
    5: 'Use weights that leave two or three reps to spare.',
  },
  week: ({ lift, cardio }) => [
    workout([1], 'Machines', [
      main('leg-press', lift, 75),
      each(['lat-pulldown', 'machine-chest-press', 'lying-leg-curl'], lift, 75),
      work('cycling', cardio, 0),
    ]),
    workout([3], 'Free weights', [
      main('goblet-squat', lift, 75),
      each(['landmine-press', 'one-arm-dumbbell-row', 'barbell-glute-bridge'], lift, 75),
      work('rowing-machine', cardio, 0),
    ]),
    workout([5], 'Bands and bells', [
      main('kettlebell-deadlift', lift, 75),
      circuit(['band-chest-press', 'band-row', 'band-squat', 'dead-bug'], lift, 75),
      work('walk', cardio, 0),
    ]),
  ],
});
