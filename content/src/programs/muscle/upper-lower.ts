import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const upperLower = defineProgram({
  id: 'upper-lower',
  title: 'Upper / Lower',
  description:
    'For lifters with a year behind them who want more muscle. Every muscle works twice a week over two five-week blocks, the second heavier than the first. Ramp up to the first lift of each day in three lighter sets.',
  level: 'intermediate',
  goal: 'muscle',
  equipment: 'gym',
  coverExerciseId: 'pull-up',
  warmUp: 'Warm up with three lighter sets.',
  progression: {
    heavy: ['3x10', '3x10', '4x10', '4x8', '2x8', '3x8', '4x8', '4x6', '4x6', '2x6'],
    second: ['2x12', '3x12', '3x12', '3x12', '2x10', '3x10', '3x10', '3x8', '4x8', '2x8'],
    small: ['2x15', '2x15', '3x15', '3x15', '2x12', '3x12', '3x12', '3x12', '4x12', '2x12'],
  },
  notesFromWeek: {
    1: 'Find weights that leave three reps to spare.',
    2: 'Stop each set two reps short of failure. Add weight where you made every rep.',
    4: 'The hardest week of the block: take last sets to one rep short of failure.',
    5: 'A lighter week. Use four fifths of your usual weights.',
    6: 'The heavier block. Stop each set two reps short of failure.',
    9: 'The hardest week of all: take last sets to one rep short of failure.',
    10: 'A lighter week to finish. Use four fifths of your usual weights.',
  },
  week: ({ heavy, second, small }) => [
    workout([1], 'Upper body A', [
      work('bench-press', heavy, 150),
      work('barbell-row', heavy, 120),
      each(['dumbbell-shoulder-press', 'lat-pulldown'], second, 90),
      each(['triceps-pushdown', 'face-pull'], small, 60),
    ]),
    workout([2], 'Lower body A', [
      work('back-squat', heavy, 180),
      work('romanian-deadlift', second, 120),
      work('walking-lunge', second, 90),
      each(['standing-calf-raise', 'hanging-knee-raise'], small, 60),
    ]),
    workout([4], 'Upper body B', [
      each(['overhead-press', 'pull-up'], heavy, 150),
      each(['incline-dumbbell-press', 'seated-cable-row'], second, 90),
      each(['lateral-raise', 'dumbbell-curl'], small, 60),
    ]),
    workout([5], 'Lower body B', [
      work('hip-thrust', heavy, 150),
      work('leg-press', second, 120),
      work('bulgarian-split-squat', second, 90),
      each(['lying-leg-curl', 'standing-calf-raise'], small, 60),
    ]),
  ],
});
