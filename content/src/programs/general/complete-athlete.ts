import { circuit, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import {
  LEG_COOL_DOWN,
  LOWER_BODY_WARM_UP,
  UPPER_BODY_WARM_UP,
  WHOLE_BODY_WARM_UP,
  easyStart,
} from '../warm-ups.ts';

export const completeAthlete = defineProgram({
  id: 'complete-athlete',
  title: 'Complete Athlete',
  description:
    'For experienced trainees with no season to peak for. Five days cover jumping, heavy lifting, gymnastic strength, hard intervals and easy distance, arranged so that legs get a day between efforts.',
  level: 'advanced',
  goal: 'general',
  equipment: 'gym',
  coverExerciseId: 'box-jump',
  progression: {
    heavy: ['4x5@75%', '4x4@80%', '5x3@84%', '2x4@65%', '4x3@86%', '4x2@89%'],
    jumps: ['4x3', '5x3', '5x4', '3x3', '6x3', '6x4'],
    extra: ['3x8', '3x9', '4x8', '2x8', '4x9', '4x10'],
    rounds: ['4x40/20', '5x40/20', '5x45/15', '3x40/20', '6x40/20', '6x45/15'],
    long: ['1x6000m', '1x7000m', '1x8000m', '1x5000m', '1x9000m', '1x10000m'],
  },
  notesFromWeek: {
    1: 'Do the fast and heavy work fresh, and keep the run easy. Week 4 is light.',
  },
  week: ({ heavy, jumps, extra, rounds, long }) => [
    workout([1], 'Jump and squat', [
      LOWER_BODY_WARM_UP,
      work('box-jump', jumps, 90),
      main('back-squat', heavy, 180),
      work('good-morning', extra, 105),
    ]),
    workout([2], 'Bars', [
      UPPER_BODY_WARM_UP,
      circuit(['pull-up', 'dip'], extra, 120),
      circuit(['inverted-row', 'hanging-leg-raise'], extra, 90),
      work('l-sit', '4x15s', 60),
    ]),
    workout([3], 'Intervals', [
      WHOLE_BODY_WARM_UP,
      circuit(['rowing-machine', 'barbell-thruster', 'skipping', 'kettlebell-swing'], rounds, 75),
    ]),
    workout([5], 'Pull and press', [
      main('deadlift', heavy, 210),
      main('bench-press', heavy, 180),
      circuit(['one-arm-dumbbell-row', 'cable-woodchop'], extra, 75),
    ]),
    workout([6], 'Easy run', [easyStart('walk'), work('run', long, 0), LEG_COOL_DOWN]),
  ],
});
