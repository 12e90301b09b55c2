import { defineProgram, hold, reps } from './notation.ts';

const MORE_REPS = 'Keep the weights of last week, and add the extra reps.';

export const homeDumbbells = defineProgram({
  id: 'home-dumbbells',
  title: 'Home Dumbbells',
  description:
    'All-round fitness in two sessions a week, with a pair of dumbbells and a bench. Reps climb for three weeks, then you pick up heavier weights and climb again. Warm up with one easy set of the first two exercises.',
  level: 'beginner',
  goal: 'general',
  equipment: 'dumbbells',
  progression: [
    { lift: [2, 8], core: [2, 20], note: 'Choose weights that you could lift twelve times.' },
    { lift: [3, 10], core: [2, 25], note: MORE_REPS },
    { lift: [3, 12], core: [3, 25], note: MORE_REPS },
    { lift: [2, 8], core: [2, 30], note: 'A shorter week. Move up to the next dumbbell.' },
    { lift: [3, 10], core: [3, 30], note: MORE_REPS },
    { lift: [3, 12], core: [3, 40], note: MORE_REPS },
  ],
  week: ({ lift, core }) => [
    {
      day: 1,
      title: 'Full body A',
      items: [
        reps('goblet-squat', lift, 90),
        reps('dumbbell-bench-press', lift, 90),
        reps('one-arm-dumbbell-row', lift, 60),
        reps('glute-bridge', lift, 60),
        reps('lateral-raise', lift, 60),
        hold('plank', core, 45),
      ],
    },
    {
      day: 4,
      title: 'Full body B',
      items: [
        reps('dumbbell-romanian-deadlift', lift, 90),
        reps('dumbbell-shoulder-press', lift, 90),
        reps('walking-lunge', lift, 90),
        reps('one-arm-dumbbell-row', lift, 60),
        reps('dumbbell-curl', lift, 60),
        hold('side-plank', core, 45),
      ],
    },
  ],
});
