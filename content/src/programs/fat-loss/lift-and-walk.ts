import { circuit, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, WALKING_WARM_UP } from '../warm-ups.ts';

export const liftAndWalk = defineProgram({
  id: 'lift-and-walk',
  title: 'Lift and Walk',
  description:
    'For beginners who are eating less and want to lose fat rather than muscle. Two short dumbbell days keep you strong, and two brisk walks grow from two kilometres to five.',
  level: 'beginner',
  goal: 'fatLoss',
  equipment: 'dumbbells',
  coverExerciseId: 'farmers-carry',
  progression: {
    lift: ['2x10-12', '2x10-12', '3x10-12', '2x10', '3x10-12', '3x8-12', '3x8-12', '3x8-12'],
    short: ['1x2000m', '1x2200m', '1x2500m', '1x2000m', '1x2800m', '1x3000m', '1x3200m', '1x3500m'],
    long: ['1x2500m', '1x3000m', '1x3500m', '1x2500m', '1x4000m', '1x4300m', '1x4600m', '1x5000m'],
  },
  notesFromWeek: {
    1: 'Walk fast enough to feel warm. Keeping your weights while you diet is progress. Week 4 is lighter.',
  },
  week: ({ lift, short, long }) => [
    workout([1], 'Lift A', [
      main('dumbbell-squat', lift, 75),
      circuit(['dumbbell-floor-press', 'bent-over-dumbbell-row', 'glute-bridge'], lift, 75),
      work('farmers-carry', '2x40s', 60),
    ]),
    workout([2], 'Brisk walk', [WALKING_WARM_UP, work('walk', short, 0)]),
    workout([4], 'Lift B', [
      main('dumbbell-romanian-deadlift', lift, 75),
      circuit(['dumbbell-shoulder-press', 'one-arm-dumbbell-row', 'step-up'], lift, 75),
      work('plank', '2x25s', 45),
    ]),
    workout([6], 'Long walk', [WALKING_WARM_UP, work('walk', long, 0), LEG_COOL_DOWN]),
  ],
});
