import { circuit, each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const bandsAndBars = defineProgram({
  id: 'bands-and-bars',
  title: 'Bands and Bars',
  description:
    'For new gym-goers whose shoulders, hips or ankles limit their lifts. Bands and easy hanging open the positions that squats and presses need. Do it on rest days or after lifting.',
  level: 'beginner',
  goal: 'mobility',
  equipment: 'gym',
  coverExerciseId: 'band-pull-apart',
  progression: {
    drill: ['2x8', '2x10', '2x12', '1x10', '3x10', '3x12'],
    holds: ['2x15s', '2x20s', '2x25s', '1x20s', '2x30s', '3x30s'],
  },
  notesFromWeek: {
    1: 'Use the lightest band, and keep your feet on a box for the hangs if you need to. Week 4 is lighter.',
  },
  week: ({ drill, holds }) => [
    workout([1], 'Shoulders and upper back', [
      UPPER_BODY_WARM_UP,
      circuit(['band-pull-apart', 'band-external-rotation', 'thoracic-rotation'], drill, 30),
      each(['dead-hang', 'childs-pose'], holds, 30),
    ]),
    workout([4], 'Hips and ankles', [
      LOWER_BODY_WARM_UP,
      circuit(['ankle-rock', 'band-lateral-walk', 'band-good-morning', 'adductor-rock'], drill, 30),
      work('figure-four-stretch', holds, 10),
    ]),
  ],
});
