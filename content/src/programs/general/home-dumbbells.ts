import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const homeDumbbells = defineProgram({
  id: 'home-dumbbells',
  title: 'Home Dumbbells',
  description:
    'All-round fitness in two sessions a week, with a pair of dumbbells and a bench. Reps climb for three weeks, then you pick up heavier weights and climb again. Warm up with one easy set of the first two exercises.',
  level: 'beginner',
  goal: 'general',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-shoulder-press',
  warmUp: 'Warm up with one easy set.',
  progression: {
    lift: ['2x8', '3x10', '3x12', '2x8', '3x10', '3x12'],
    core: ['2x20s', '2x25s', '3x25s', '2x30s', '3x30s', '3x40s'],
  },
  notesFromWeek: {
    1: 'Choose weights that you could lift twelve times.',
    2: 'Keep the weights of last week, and add the extra reps.',
    4: 'A shorter week. Move up to the next dumbbell.',
    5: 'Keep the new weights, and add the extra reps.',
  },
  week: ({ lift, core }) => [
    workout([1], 'Full body A', [
      each(['goblet-squat', 'dumbbell-bench-press'], lift, 90),
      each(['one-arm-dumbbell-row', 'glute-bridge', 'lateral-raise'], lift, 60),
      work('plank', core, 45),
    ]),
    workout([4], 'Full body B', [
      each(['dumbbell-romanian-deadlift', 'dumbbell-shoulder-press', 'walking-lunge'], lift, 90),
      each(['one-arm-dumbbell-row', 'dumbbell-curl'], lift, 60),
      work('side-plank', core, 45),
    ]),
  ],
});
