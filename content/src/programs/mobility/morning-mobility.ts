import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';

export const morningMobility = defineProgram({
  id: 'morning-mobility',
  title: 'Morning Mobility',
  description:
    'For anyone who wakes up stiff. About ten minutes on six mornings a week, led by the timer: two days each for the spine, the hips and the shoulders. Nothing should hurt.',
  level: 'beginner',
  goal: 'mobility',
  equipment: 'none',
  coverExerciseId: 'cat-cow',
  progression: {
    moves: ['2x30/5', '2x40/5', '2x30/5', '2x50/5'],
  },
  notesFromWeek: {
    1: 'Move gently, within the range that you have today.',
    3: 'A shorter week. Notice what has become easier.',
    4: 'Go a little further on each breath out.',
  },
  week: ({ moves }) => [
    followAlong([1, 4], 'Spine', [
      circuit(['cat-cow', 'knee-roll', 'cobra', 'childs-pose', 'roll-down'], moves, 10),
    ]),
    followAlong([2, 5], 'Hips', [
      circuit(['hip-circle', 'knee-hug', 'glute-bridge', 'hip-flexor-stretch'], moves, 10),
    ]),
    followAlong([3, 6], 'Shoulders', [
      circuit(['arm-circle', 'standing-twist', 'wall-slide', 'side-stretch'], moves, 10),
    ]),
  ],
});
