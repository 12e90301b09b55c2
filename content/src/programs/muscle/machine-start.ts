import { circuit, each, main } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const machineStart = defineProgram({
  id: 'machine-start',
  title: 'Machine Start',
  description:
    'For your first weeks in a gym. Machines and cables guide each movement, so you can learn what hard work feels like in safety. Every muscle is trained over three whole-body days.',
  level: 'beginner',
  goal: 'muscle',
  equipment: 'gym',
  coverExerciseId: 'machine-chest-press',
  progression: {
    big: ['2x10-12', '2x10-12', '3x10-12', '3x10-12', '2x10', '3x8-12', '3x8-12', '3x8-12'],
    small: ['1x12-15', '2x12-15', '2x12-15', '2x12-15', '1x12', '2x10-15', '3x10-15', '3x10-15'],
  },
  notesFromWeek: {
    1: 'Note each seat setting. Finish sets with three reps to spare.',
    5: 'A lighter week.',
    6: 'Work to two reps short of failure.',
  },
  week: ({ big, small }) => [
    workout([1], 'Whole body A', [
      main('leg-press', big, 120),
      each(['machine-chest-press', 'lat-pulldown', 'seated-leg-curl'], big, 90),
      each(['cable-curl', 'crunch'], small, 60),
    ]),
    workout([3], 'Whole body B', [
      main('machine-row', big, 90),
      each(['machine-shoulder-press', 'leg-extension', 'back-extension'], big, 90),
      each(['triceps-pushdown', 'seated-calf-raise'], small, 60),
    ]),
    workout([5], 'Whole body C', [
      main('smith-squat', big, 120),
      each(['smith-bench-press', 'close-grip-pulldown', 'lying-leg-curl'], big, 90),
      circuit(['pec-deck', 'reverse-pec-deck'], small, 60),
    ]),
  ],
});
