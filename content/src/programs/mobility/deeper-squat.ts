import { circuit, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const deeperSquat = defineProgram({
  id: 'deeper-squat',
  title: 'A Deeper Squat',
  description:
    'For lifters whose heels rise or whose back rounds at the bottom. Each day frees one area, then uses the new range straight away in paused squats.',
  level: 'intermediate',
  goal: 'mobility',
  equipment: 'gym',
  coverExerciseId: 'deep-squat-hold',
  progression: {
    drill: ['2x8', '2x10', '3x10', '2x8', '3x12', '3x12'],
    paused: ['3x5@6', '3x5@6.5', '4x5@6.5', '2x5@6', '4x5@7', '4x6@7'],
    holds: ['2x30s', '2x40s', '2x50s', '1x40s', '2x60s', '2x75s'],
  },
  notesFromWeek: {
    1: 'Film one set from the side each week. Depth comes before weight. Week 4 is lighter.',
  },
  week: ({ drill, paused, holds }) => [
    workout([1], 'Ankles', [
      circuit(['ankle-rock', 'tibialis-raise'], drill, 20),
      work('seated-calf-raise', drill, 45, { tempo: '3310' }),
      work('kettlebell-goblet-squat', paused, 90, { tempo: '3310' }),
      work('calf-stretch', holds, 10),
    ]),
    workout([3], 'Hips', [
      circuit(['hip-opener', 'adductor-rock', 'lateral-lunge'], drill, 20),
      main('back-squat', paused, 120, { tempo: '3210' }),
      work('deep-squat-hold', holds, 30),
    ]),
    workout([5], 'Upper back', [
      circuit(['cat-cow', 'thoracic-rotation', 'band-pass-through'], drill, 20),
      main('front-squat', paused, 120, { tempo: '3210' }),
      work('dead-hang', holds, 45),
    ]),
  ],
});
