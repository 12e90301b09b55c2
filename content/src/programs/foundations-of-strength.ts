import { defineProgram, hold, reps } from './notation.ts';

const ADD = 'Add the smallest plates to each lift in which you made every rep last time.';

export const foundationsOfStrength = defineProgram({
  id: 'foundations-of-strength',
  title: 'Foundations of Strength',
  description:
    'For your first months with a barbell. Three full-body days a week teach the squat, bench press, deadlift and press, then add a little weight each week. Warm up with two or three lighter sets before the first two lifts.',
  level: 'beginner',
  goal: 'strength',
  equipment: 'gym',
  progression: [
    {
      main: [3, 8],
      extra: [2, 10],
      plank: [2, 20],
      note: 'Start light: finish each set with four reps to spare.',
    },
    { main: [3, 8], extra: [2, 12], plank: [2, 30], note: ADD },
    { main: [3, 6], extra: [3, 10], plank: [3, 30], note: ADD },
    { main: [3, 5], extra: [3, 10], plank: [3, 35], note: ADD },
    {
      main: [2, 5],
      extra: [2, 10],
      plank: [2, 30],
      note: 'A lighter week: take a tenth off every lift.',
    },
    { main: [3, 5], extra: [3, 8], plank: [3, 40], note: 'Go back to the weights of week 4.' },
    { main: [4, 5], extra: [3, 8], plank: [3, 45], note: ADD },
    {
      main: [4, 3],
      extra: [3, 8],
      plank: [3, 45],
      note: 'Your heaviest week. Keep one rep to spare.',
    },
  ],
  week: ({ main, extra, plank }) => [
    {
      day: 1,
      title: 'Squat and bench',
      items: [
        reps('back-squat', main, 150),
        reps('bench-press', main, 150),
        reps('seated-cable-row', extra, 90),
        hold('plank', plank, 60),
      ],
    },
    {
      day: 3,
      title: 'Deadlift and press',
      items: [
        reps('deadlift', [2, main[1]], 180),
        reps('overhead-press', main, 150),
        reps('assisted-pull-up', extra, 90),
        reps('walking-lunge', extra, 90),
      ],
    },
    {
      day: 5,
      title: 'Squat and row',
      items: [
        reps('back-squat', main, 150),
        reps('barbell-row', main, 120),
        reps('push-up', extra, 90),
        reps('romanian-deadlift', extra, 120),
        reps('lateral-raise', extra, 60),
      ],
    },
  ],
});
