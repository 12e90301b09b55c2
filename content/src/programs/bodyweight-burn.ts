import { defineProgram, hold, reps } from './notation.ts';

const BRISK = 'Keep to the rests. When push-ups fail, finish the set with your hands on a chair.';

export const bodyweightBurn = defineProgram({
  id: 'bodyweight-burn',
  title: 'Bodyweight Burn',
  description:
    'Four brisk sessions a week with no equipment, to stay strong and active while you lose fat. For people who can already do ten push-ups. The work grows as the rests shrink. March on the spot for three minutes first.',
  level: 'intermediate',
  goal: 'fatLoss',
  equipment: 'none',
  progression: [
    { legs: [3, 15], upper: [3, 8], timed: [3, 30], rest: 60, note: BRISK },
    { legs: [3, 18], upper: [3, 10], timed: [3, 35], rest: 50, note: BRISK },
    { legs: [4, 18], upper: [4, 10], timed: [4, 35], rest: 45, note: BRISK },
    {
      legs: [2, 15],
      upper: [2, 10],
      timed: [2, 30],
      rest: 60,
      note: 'A lighter week. Walk on the days between.',
    },
    { legs: [4, 20], upper: [4, 12], timed: [4, 40], rest: 40, note: BRISK },
    { legs: [4, 24], upper: [4, 14], timed: [4, 45], rest: 30, note: BRISK },
  ],
  week({ legs, upper, timed, rest }) {
    const squatDay = {
      title: 'Squat and push',
      items: [
        reps('bodyweight-squat', legs, rest),
        reps('push-up', upper, rest),
        hold('mountain-climber', timed, rest),
        hold('plank', timed, rest),
      ],
    };
    const lungeDay = {
      title: 'Lunge and core',
      items: [
        reps('reverse-lunge', upper, rest),
        reps('glute-bridge', legs, rest),
        reps('dead-bug', upper, rest),
        hold('side-plank', timed, rest),
        hold('hip-flexor-stretch', [1, 45], 0),
      ],
    };
    return [
      { day: 1, ...squatDay },
      { day: 2, ...lungeDay },
      { day: 4, ...squatDay },
      { day: 6, ...lungeDay },
    ];
  },
});
