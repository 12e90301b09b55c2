import { defineProgram, reps } from './notation.ts';

function at(percent: number): string {
  return `Do the day's first lift at ${percent} % of your best single in it, and leave three reps to spare in the rest.`;
}

export const powerliftingPeak = defineProgram({
  id: 'powerlifting-peak',
  title: 'Powerlifting Peak',
  description:
    'Ten weeks to a meet or a test of your best singles, for lifters who know their current ones. Fives give way to triples, doubles and singles, with a lighter week after each block. Ramp up to the first lift in four or five sets.',
  level: 'advanced',
  goal: 'strength',
  equipment: 'gym',
  progression: [
    { heavy: [4, 5], volume: [3, 6], extra: [3, 10], note: at(72) },
    { heavy: [5, 5], volume: [4, 6], extra: [3, 10], note: at(75) },
    { heavy: [5, 4], volume: [4, 5], extra: [3, 10], note: at(79) },
    { heavy: [3, 3], volume: [2, 5], extra: [2, 8], note: at(68) },
    { heavy: [5, 3], volume: [4, 4], extra: [3, 8], note: at(82) },
    { heavy: [4, 3], volume: [3, 3], extra: [3, 8], note: at(85) },
    { heavy: [4, 2], volume: [3, 2], extra: [2, 8], note: at(88) },
    { heavy: [3, 1], volume: [2, 1], extra: [2, 6], note: at(92) },
    { heavy: [2, 2], volume: [2, 3], extra: [1, 6], note: at(70) },
    {
      heavy: [3, 1],
      volume: [1, 3],
      extra: [1, 6],
      note: 'Test week. For singles take 91 %, 97 %, then a new best. Keep all else easy.',
    },
  ],
  week: ({ heavy, volume, extra }) => [
    {
      day: 1,
      title: 'Heavy squat',
      items: [
        reps('back-squat', heavy, 240),
        reps('romanian-deadlift', extra, 150),
        reps('hanging-knee-raise', extra, 60),
      ],
    },
    {
      day: 2,
      title: 'Heavy bench',
      items: [
        reps('bench-press', heavy, 240),
        reps('barbell-row', extra, 120),
        reps('dip', extra, 120),
        reps('face-pull', extra, 60),
      ],
    },
    {
      day: 4,
      title: 'Heavy deadlift',
      items: [
        reps('deadlift', heavy, 300),
        reps('front-squat', volume, 180),
        reps('lying-leg-curl', extra, 90),
      ],
    },
    {
      day: 6,
      title: 'Bench practice',
      items: [
        reps('bench-press', volume, 180),
        reps('overhead-press', extra, 120),
        reps('pull-up', extra, 120),
      ],
    },
  ],
});
