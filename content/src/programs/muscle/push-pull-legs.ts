import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const pushPullLegs = defineProgram({
  id: 'push-pull-legs',
  title: 'Push, Pull, Legs',
  description:
    'For experienced lifters who sleep and eat well enough for six days a week. Each muscle gets a heavy day and a lighter one. Sets rise for five weeks, and the sixth lets you recover.',
  level: 'advanced',
  goal: 'muscle',
  equipment: 'gym',
  coverExerciseId: 'cable-crossover',
  progression: {
    heavy: ['3x6-8', '3x6-8', '4x6-8', '4x5-7', '4x5-7', '2x5'],
    second: ['2x10-12', '3x10-12', '3x10-12', '3x8-12', '4x8-12', '2x8'],
    small: ['2x12-15', '2x12-15', '3x12-15', '3x12-15', '3x12-15', '1x12'],
  },
  notesFromWeek: {
    1: 'Leave three reps to spare.',
    3: 'Leave one or two reps to spare.',
    5: 'Take the small exercises to failure.',
    6: 'A light week. Use four fifths of your weights.',
  },
  week: ({ heavy, second, small }) => [
    workout([1], 'Push, heavy', [
      main('bench-press', heavy, 180),
      each(['seated-dumbbell-press', 'dip'], second, 105),
      each(['cable-lateral-raise', 'cable-overhead-extension'], small, 60),
    ]),
    workout([2], 'Pull, heavy', [
      main('barbell-row', heavy, 150),
      each(['wide-grip-pull-up', 'barbell-shrug'], second, 105),
      each(['face-pull', 'barbell-curl'], small, 60),
    ]),
    workout([3], 'Legs, squat', [
      main('back-squat', heavy, 180),
      each(['leg-press', 'lying-leg-curl'], second, 105),
      each(['standing-calf-raise', 'hanging-leg-raise'], small, 60),
    ]),
    workout([4], 'Push, volume', [
      main('incline-bench-press', second, 120),
      work('machine-shoulder-press', second, 90),
      each(['cable-crossover', 'skull-crusher'], small, 60),
      work('lateral-raise', small, 60, { dropSets: 1 }),
    ]),
    workout([5], 'Pull, volume', [
      main('underhand-pulldown', second, 105),
      work('machine-row', second, 90),
      each(['straight-arm-pulldown', 'reverse-pec-deck', 'preacher-curl'], small, 60),
    ]),
    workout([6], 'Legs, hinge', [
      main('romanian-deadlift', heavy, 180),
      each(['hack-squat', 'seated-leg-curl'], second, 105),
      each(['leg-extension', 'seated-calf-raise'], small, 60),
    ]),
  ],
});
