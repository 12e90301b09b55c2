import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const threeWeekWaves = defineProgram({
  id: 'three-week-waves',
  title: 'Three-Week Waves',
  description:
    'For lifters who can no longer add weight every session. Each day has one main lift, set as a share of your max. Loads climb for three weeks, drop for one, and start the next wave higher.',
  level: 'intermediate',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'deadlift',
  progression: {
    wave: [
      '4x6@70%',
      '4x5@75%',
      '3x4+@80%',
      '2x5@60%',
      '4x5@75%',
      '4x4@80%',
      '3x3+@85%',
      '2x4@62%',
      '4x4@80%',
      '4x3@85%',
      '3x1+@92%',
      '2x3@65%',
    ],
    second: [
      '3x8@7',
      '3x8@7.5',
      '3x8@8',
      '2x8@6',
      '3x6@7',
      '3x6@7.5',
      '3x6@8',
      '2x6@6',
      '3x5@7',
      '3x5@8',
      '2x5@8',
      '2x5@6',
    ],
    extra: [
      '3x10-12',
      '3x10-12',
      '3x10-12',
      '2x10',
      '3x8-12',
      '3x8-12',
      '3x8-12',
      '2x8',
      '3x8-10',
      '3x8-10',
      '2x8-10',
      '2x8',
    ],
  },
  notesFromWeek: {
    1: 'In each third week, take the last main set to one rep short of failure. Each fourth is light on purpose.',
  },
  week: ({ wave, second, extra }) => [
    workout([1], 'Squat', [
      main('back-squat', wave, 180),
      work('romanian-deadlift', second, 150),
      each(['leg-press', 'hanging-knee-raise'], extra, 90),
    ]),
    workout([2], 'Bench press', [
      main('bench-press', wave, 180),
      work('barbell-row', second, 120),
      each(['incline-dumbbell-press', 'face-pull'], extra, 75),
    ]),
    workout([4], 'Deadlift', [
      main('deadlift', wave, 210),
      work('front-squat', second, 150),
      each(['seated-leg-curl', 'pallof-press'], extra, 75),
    ]),
    workout([5], 'Overhead press', [
      main('overhead-press', wave, 180),
      work('chin-up', second, 120),
      each(['chest-supported-row', 'rope-pushdown'], extra, 75),
    ]),
  ],
});
