import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const overheadReady = defineProgram({
  id: 'overhead-ready',
  title: 'Overhead Ready',
  description:
    'For experienced lifters who want a solid overhead squat and front rack. Shoulder, upper-back and ankle drills lead into light, paused barbell work that gets a little heavier each week.',
  level: 'advanced',
  goal: 'mobility',
  equipment: 'gym',
  coverExerciseId: 'overhead-squat',
  progression: {
    drill: ['2x10', '2x12', '3x10', '2x8', '3x12', '3x15'],
    bar: ['4x5@6', '4x5@6.5', '5x4@7', '3x3@6', '5x3@7.5', '5x3@8'],
    holds: ['2x30s', '2x40s', '3x40s', '2x30s', '3x50s', '3x60s'],
  },
  notesFromWeek: {
    1: 'Start with the empty bar, and add weight only while your arms stay behind your ears. Week 4 is lighter.',
  },
  week: ({ drill, bar, holds }) => [
    workout([1], 'Overhead squat', [
      circuit(['band-pass-through', 'ankle-rock', 'thoracic-rotation'], drill, 20),
      main('overhead-squat', bar, 120, { tempo: '3310' }),
      work('deep-squat-hold', holds, 30),
    ]),
    workout([3], 'Hang and press', [
      circuit(['wall-slide', 'scapular-pull-up', 'band-external-rotation'], drill, 20),
      main('overhead-press', bar, 120, { tempo: '2013' }),
      each(['overhead-carry', 'dead-hang'], holds, 45),
    ]),
    workout([5], 'Front rack', [
      circuit(['lunge-with-rotation', 'band-face-pull', 'cossack-squat'], drill, 20),
      main('front-squat', bar, 120, { tempo: '3310' }),
      work('triceps-stretch', holds, 10),
    ]),
  ],
});
