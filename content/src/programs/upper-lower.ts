import { defineProgram, reps } from './notation.ts';

const BUILD = 'Stop each set two reps short of failure. Add weight where you made every rep.';
const PUSH = 'The hardest week of the block: take last sets to one rep short of failure.';
const RECOVER = 'A lighter week. Use four fifths of your usual weights.';

export const upperLower = defineProgram({
  id: 'upper-lower',
  title: 'Upper / Lower',
  description:
    'For lifters with a year behind them who want more muscle. Every muscle works twice a week over two five-week blocks, the second heavier than the first. Ramp up to the first lift of each day in three lighter sets.',
  level: 'intermediate',
  goal: 'muscle',
  equipment: 'gym',
  progression: [
    {
      main: [3, 10],
      second: [2, 12],
      small: [2, 15],
      note: 'Find weights that leave three reps to spare.',
    },
    { main: [3, 10], second: [3, 12], small: [2, 15], note: BUILD },
    { main: [4, 10], second: [3, 12], small: [3, 15], note: BUILD },
    { main: [4, 8], second: [3, 12], small: [3, 15], note: PUSH },
    { main: [2, 8], second: [2, 10], small: [2, 12], note: RECOVER },
    { main: [3, 8], second: [3, 10], small: [3, 12], note: BUILD },
    { main: [4, 8], second: [3, 10], small: [3, 12], note: BUILD },
    { main: [4, 6], second: [3, 8], small: [3, 12], note: BUILD },
    { main: [4, 6], second: [4, 8], small: [4, 12], note: PUSH },
    { main: [2, 6], second: [2, 8], small: [2, 12], note: RECOVER },
  ],
  week: ({ main, second, small }) => [
    {
      day: 1,
      title: 'Upper body A',
      items: [
        reps('bench-press', main, 150),
        reps('barbell-row', main, 120),
        reps('dumbbell-shoulder-press', second, 90),
        reps('lat-pulldown', second, 90),
        reps('triceps-pushdown', small, 60),
        reps('face-pull', small, 60),
      ],
    },
    {
      day: 2,
      title: 'Lower body A',
      items: [
        reps('back-squat', main, 180),
        reps('romanian-deadlift', second, 120),
        reps('walking-lunge', second, 90),
        reps('standing-calf-raise', small, 60),
        reps('hanging-knee-raise', small, 60),
      ],
    },
    {
      day: 4,
      title: 'Upper body B',
      items: [
        reps('overhead-press', main, 150),
        reps('pull-up', main, 150),
        reps('incline-dumbbell-press', second, 90),
        reps('seated-cable-row', second, 90),
        reps('lateral-raise', small, 60),
        reps('dumbbell-curl', small, 60),
      ],
    },
    {
      day: 5,
      title: 'Lower body B',
      items: [
        reps('hip-thrust', main, 150),
        reps('leg-press', second, 120),
        reps('bulgarian-split-squat', second, 90),
        reps('lying-leg-curl', small, 60),
        reps('standing-calf-raise', small, 60),
      ],
    },
  ],
});
