import { circuit, each } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';

export const deskReset = defineProgram({
  id: 'desk-reset',
  title: 'Desk Reset',
  description:
    'For people who sit for most of the day. Three short breaks a week open the chest and hips and wake the upper back. All of it is done standing, in the clothes that you work in.',
  level: 'beginner',
  goal: 'mobility',
  equipment: 'none',
  coverExerciseId: 'side-stretch',
  progression: {
    moves: ['1x40/5', '2x30/5', '2x40/5', '1x40/5', '2x45/5'],
    holds: ['1x20/5', '1x25/5', '1x30/5', '1x25/5', '1x40/5'],
  },
  notesFromWeek: {
    1: 'Stretch to mild tension, and breathe slowly. Week 4 is shorter.',
  },
  week: ({ moves, holds }) => [
    followAlong([1], 'Neck and chest', [
      circuit(['arm-circle', 'wall-slide', 'standing-twist'], moves, 5),
      each(['neck-stretch', 'doorway-chest-stretch', 'cross-body-shoulder-stretch'], holds),
    ]),
    followAlong([3], 'Hips and legs', [
      circuit(['hip-circle', 'hip-opener', 'chair-squat'], moves, 5),
      each(['quad-stretch', 'calf-stretch', 'standing-forward-fold'], holds),
    ]),
    followAlong([5], 'Back and sides', [
      circuit(['roll-down', 'hip-hinge', 'doorway-row'], moves, 5),
      each(['side-stretch', 'triceps-stretch', 'chest-opener'], holds),
    ]),
  ],
});
