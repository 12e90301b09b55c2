import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const glutesAndLegs = defineProgram({
  id: 'glutes-and-legs',
  title: 'Glutes and Legs',
  description:
    'For lifters who want most of their growth below the waist. Three lower-body days each pair a heavy lift with long-range and pumping work, and one day keeps the upper body moving forward.',
  level: 'intermediate',
  goal: 'muscle',
  equipment: 'gym',
  coverExerciseId: 'hip-thrust',
  progression: {
    heavy: ['3x8-10', '3x8-10', '4x8-10', '2x8', '3x6-8', '4x6-8', '4x6-8', '2x6'],
    second: ['3x10-12', '3x10-12', '3x10-12', '2x10', '3x8-12', '3x8-12', '4x8-12', '2x8'],
    small: ['2x15-20', '2x15-20', '3x15-20', '1x15', '2x12-15', '3x12-15', '3x12-15', '1x12'],
  },
  notesFromWeek: {
    1: 'Pause where the muscle is working hardest. Weeks 4 and 8 are light.',
  },
  week: ({ heavy, second, small }) => [
    workout([1], 'Thrust', [
      main('hip-thrust', heavy, 150),
      each(['bulgarian-split-squat', 'seated-leg-curl'], second, 90),
      work('hip-abduction-machine', small, 60),
    ]),
    workout([2], 'Upper body', [
      main('incline-dumbbell-press', second, 90),
      each(['lat-pulldown', 'seated-dumbbell-press', 'seated-cable-row'], second, 90),
      work('cable-crunch', small, 60),
    ]),
    workout([4], 'Squat', [
      main('back-squat', heavy, 180),
      each(['back-extension', 'leg-extension'], second, 90),
      each(['hip-adduction-machine', 'standing-calf-raise'], small, 60),
    ]),
    workout([6], 'Hinge', [
      main('romanian-deadlift', heavy, 150),
      each(['leg-press', 'dumbbell-step-up'], second, 90),
      circuit(['cable-kickback', 'cable-hip-abduction'], small, 60),
    ]),
  ],
});
