import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const gymKickStart = defineProgram({
  id: 'gym-kick-start',
  title: 'Gym Kick-Start',
  description:
    'For new gym members who want to lose fat and do not know where to begin. Each visit is four simple lifts and then a spell on a bike or rower, which gets longer week by week.',
  level: 'beginner',
  goal: 'fatLoss',
  equipment: 'gym',
  coverExerciseId: 'kettlebell-deadlift',
  progression: {
    lift: ['2x12-15', '2x12-15', '3x12-15', '2x12', '3x10-12', '3x10-12'],
    steady: ['1x600s', '1x720s', '1x900s', '1x600s', '1x1080s', '1x1200s'],
    bursts: ['5x30/60', '6x30/60', '8x30/60', '4x30/60', '8x40/50', '10x40/50'],
  },
  notesFromWeek: {
    1: 'Lift with three reps to spare, and keep the steady work conversational. Week 4 is lighter.',
  },
  week: ({ lift, steady, bursts }) => [
    workout([1], 'Lift and ride', [
      main('leg-press', lift, 75),
      each(['machine-chest-press', 'seated-cable-row', 'seated-leg-curl'], lift, 60),
      work('cycling', steady, 0),
    ]),
    workout([3], 'Lift and row', [
      main('kettlebell-deadlift', lift, 75),
      each(['lat-pulldown', 'machine-shoulder-press', 'pallof-press'], lift, 60),
      work('rowing-machine', bursts),
    ]),
    workout([5], 'Circuit and ride', [
      main('kettlebell-goblet-squat', lift, 75),
      circuit(['incline-push-up', 'kettlebell-row', 'glute-bridge'], lift, 75),
      work('cycling', steady, 0),
    ]),
  ],
});
