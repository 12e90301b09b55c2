import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, easyStart } from '../warm-ups.ts';

export const rowRideRun = defineProgram({
  id: 'row-ride-run',
  title: 'Row, Ride, Run',
  description:
    'For fit people who want a big engine without running every day. Five sessions spread hard and easy work over three machines, and the weekend joins them into an indoor triathlon.',
  level: 'advanced',
  goal: 'endurance',
  equipment: 'gym',
  coverExerciseId: 'cycling',
  progression: {
    row: ['5x750m', '6x750m', '5x1000m', '3x750m', '6x1000m', '4x1500m'],
    ride: ['1x2400s', '1x2700s', '1x3000s', '1x1800s', '1x3300s', '1x3600s'],
    run: ['3x360/120', '4x360/120', '3x540/120', '2x360/120', '3x600/120', '2x1080/180'],
    leg: ['1x600s', '1x780s', '1x900s', '1x600s', '1x1080s', '1x1200s'],
    lift: ['3x6@7', '3x6@7.5', '3x5@8', '2x5@6', '3x5@8', '3x4@8'],
  },
  notesFromWeek: {
    1: 'Keep the ride truly easy, so that the row and the run can be hard. Week 4 is lighter.',
  },
  week: ({ row, ride, run, leg, lift }) => [
    workout([1], 'Hard row', [easyStart('rowing-machine'), work('rowing-machine', row, 120)]),
    workout([2], 'Easy ride', [easyStart('cycling'), work('cycling', ride, 0)]),
    workout([3], 'Strength', [
      main('front-squat', lift, 150),
      each(['romanian-deadlift', 'pull-up', 'overhead-press'], lift, 120),
    ]),
    workout([5], 'Threshold run', [
      easyStart('treadmill-run'),
      work('treadmill-run', run),
      LEG_COOL_DOWN,
    ]),
    workout([7], 'All three', [
      easyStart('rowing-machine'),
      each(['rowing-machine', 'cycling', 'treadmill-run'], leg, 60),
    ]),
  ],
});
