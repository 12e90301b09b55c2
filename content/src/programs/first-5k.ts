import { cover, defineProgram, hold, reps } from './notation.ts';

const EASY = 'Run slowly enough to talk, and walk through each rest.';

export const firstFiveK = defineProgram({
  id: 'first-5k',
  title: 'First 5K',
  description:
    'From walking to running five kilometres without a break, for anyone who can walk briskly for half an hour. Short runs with walks between them grow longer each week, with a little strength work for your hips.',
  level: 'beginner',
  goal: 'endurance',
  equipment: 'none',
  progression: [
    { short: [6, 200], long: [8, 200], note: EASY },
    { short: [6, 300], long: [5, 400], note: EASY },
    { short: [5, 400], long: [4, 600], note: EASY },
    { short: [4, 600], long: [3, 1000], note: EASY },
    { short: [4, 400], long: [2, 1000], note: 'A lighter week, to let your legs catch up.' },
    { short: [3, 1000], long: [2, 1600], note: EASY },
    { short: [2, 1600], long: [1, 3200], note: EASY },
    { short: [2, 1800], long: [1, 4000], note: EASY },
    {
      short: [1, 2500],
      long: [1, 5000],
      note: 'Two easy runs, then your 5K. Start it slower than feels right.',
    },
  ],
  week: ({ short, long }) => [
    {
      day: 1,
      title: 'Run and hips',
      items: [
        cover('run', short, 90),
        reps('glute-bridge', [2, 12], 45),
        hold('side-plank', [2, 20], 45),
      ],
    },
    {
      day: 3,
      title: 'Run and legs',
      items: [
        cover('run', short, 90),
        reps('reverse-lunge', [2, 8], 45),
        reps('dead-bug', [2, 8], 45),
      ],
    },
    {
      day: 6,
      title: 'Long run',
      items: [cover('run', long, 120), hold('hip-flexor-stretch', [1, 45], 0)],
    },
  ],
});
