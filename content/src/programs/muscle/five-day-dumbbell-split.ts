import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const fiveDayDumbbellSplit = defineProgram({
  id: 'five-day-dumbbell-split',
  title: 'Five-Day Dumbbell Split',
  description:
    'For experienced lifters with a full rack of dumbbells. Three days each go deep on one area, and two more visit everything again. Most exercises load the muscle where it is longest.',
  level: 'advanced',
  goal: 'muscle',
  equipment: 'dumbbells',
  coverExerciseId: 'lateral-raise',
  progression: {
    big: ['3x8-12', '4x8-12', '4x8-12', '4x6-10', '5x6-10', '2x8'],
    small: ['3x12-15', '3x12-15', '3x12-20', '4x12-20', '4x12-20', '2x12'],
  },
  notesFromWeek: {
    1: 'Use the fullest range that you can control, and stop two reps short.',
    4: 'Stop one rep short of failure.',
    6: 'A light week.',
  },
  week: ({ big, small }) => [
    workout([1], 'Chest and triceps', [
      main('dumbbell-bench-press', big, 120),
      work('incline-dumbbell-press', big, 120),
      each(['incline-dumbbell-fly', 'overhead-triceps-extension'], small, 60),
    ]),
    workout([2], 'Back and biceps', [
      main('one-arm-dumbbell-row', big, 90),
      work('dumbbell-pullover', big, 90),
      each(['reverse-fly', 'dumbbell-shrug', 'incline-curl'], small, 60),
    ]),
    workout([3], 'Thighs', [
      main('bulgarian-split-squat', big, 120),
      work('dumbbell-front-squat', big, 120),
      each(['sliding-leg-curl', 'single-leg-calf-raise', 'v-up'], small, 60),
    ]),
    workout([5], 'Shoulders and arms', [
      main('seated-dumbbell-press', big, 120),
      work('chest-supported-row', big, 90),
      work('lateral-raise', small, 60, { dropSets: 1 }),
      circuit(['spider-curl', 'triceps-kickback'], small, 60),
    ]),
    workout([6], 'Hips', [
      main('dumbbell-romanian-deadlift', big, 120),
      work('dumbbell-lateral-lunge', big, 90),
      each(['dumbbell-hip-thrust', 'dumbbell-calf-raise'], small, 60),
    ]),
  ],
});
