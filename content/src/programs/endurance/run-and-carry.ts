import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, RUNNING_WARM_UP, WHOLE_BODY_WARM_UP, easyStart } from '../warm-ups.ts';

export const runAndCarry = defineProgram({
  id: 'run-and-carry',
  title: 'Run and Carry',
  description:
    'For athletes preparing for an obstacle or fitness race. You learn to run on tired legs by alternating laps with lunges, carries and burpees, on top of one strength day and one long run.',
  level: 'advanced',
  goal: 'endurance',
  equipment: 'dumbbells',
  coverExerciseId: 'walking-lunge',
  progression: {
    laps: ['3x90/15', '4x90/15', '5x90/15', '3x60/30', '5x105/15', '5x120/15', '3x90/15'],
    fast: ['5x800m', '6x800m', '5x1000m', '3x800m', '6x1000m', '7x1000m', '3x800m'],
    long: ['1x8000m', '1x9000m', '1x10000m', '1x7000m', '1x11000m', '1x12000m', '1x6000m'],
    lift: ['3x12', '3x15', '4x15', '2x12', '4x18', '4x20', '2x12'],
  },
  notesFromWeek: {
    1: 'Pace the stations so that you can run straight out of them. Week 4 is lighter.',
    7: 'A taper. Race at the end of it if you like.',
  },
  week: ({ laps, fast, long, lift }) => [
    workout([1], 'Repeats', [RUNNING_WARM_UP, work('run', fast, 90)]),
    workout([2], 'Strength endurance', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['dumbbell-thruster', 'bent-over-dumbbell-row', 'dumbbell-romanian-deadlift', 'push-up'],
        lift,
        120,
      ),
    ]),
    workout([4], 'Race practice', [
      RUNNING_WARM_UP,
      circuit(['run', 'walking-lunge', 'run', 'farmers-carry', 'burpee'], laps, 120),
    ]),
    workout([6], 'Long run', [easyStart('walk'), work('run', long, 0), LEG_COOL_DOWN]),
  ],
});
