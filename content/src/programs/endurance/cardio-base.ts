import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, easyStart } from '../warm-ups.ts';

export const cardioBase = defineProgram({
  id: 'cardio-base',
  title: 'Cardio Base',
  description:
    'For people who get out of breath on the stairs. The bike, rower and treadmill take a day each, so no joint gets too much. You finish able to keep going for thirty-five minutes.',
  level: 'beginner',
  goal: 'endurance',
  equipment: 'gym',
  coverExerciseId: 'treadmill-run',
  progression: {
    ride: ['1x900s', '1x1080s', '1x1260s', '1x900s', '1x1500s', '1x1680s', '1x1860s', '1x2100s'],
    row: ['4x250m', '5x250m', '4x400m', '4x250m', '4x500m', '3x750m', '3x900m', '3x1000m'],
    jog: [
      '6x60/90',
      '8x60/90',
      '6x90/90',
      '5x60/90',
      '6x120/90',
      '5x180/90',
      '4x240/90',
      '4x300/60',
    ],
    lift: ['2x10', '2x12', '2x15', '1x12', '2x12', '2x15', '3x12', '3x15'],
  },
  notesFromWeek: {
    1: 'Stay at an effort at which you can talk. Walk through the treadmill rests. Week 4 is lighter.',
  },
  week: ({ ride, row, jog, lift }) => [
    workout([1], 'Row', [
      easyStart('rowing-machine'),
      work('rowing-machine', row, 75),
      each(['machine-chest-press', 'dead-bug'], lift, 60),
    ]),
    workout([3], 'Walk and jog', [
      easyStart('walk'),
      work('treadmill-run', jog),
      each(['seated-calf-raise', 'seated-leg-curl'], lift, 60),
    ]),
    workout([6], 'Ride', [easyStart('cycling'), work('cycling', ride, 0), LEG_COOL_DOWN]),
  ],
});
