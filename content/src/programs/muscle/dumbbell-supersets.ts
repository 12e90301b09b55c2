import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const dumbbellSupersets = defineProgram({
  id: 'dumbbell-supersets',
  title: 'Dumbbell Supersets',
  description:
    'For busy lifters with dumbbells and an adjustable bench. Opposing muscles take turns, which fits a full session into about half an hour. Sets build for three weeks at a time.',
  level: 'intermediate',
  goal: 'muscle',
  equipment: 'dumbbells',
  coverExerciseId: 'incline-dumbbell-press',
  progression: {
    big: ['3x8-12', '3x8-12', '4x8-12', '2x8', '4x6-10', '4x6-10', '5x6-10'],
    small: ['2x12-15', '3x12-15', '3x12-15', '2x12', '3x10-15', '3x10-15', '4x10-15'],
  },
  notesFromWeek: {
    1: 'Go straight from the first of a pair to the second, then rest. Week 4 is light.',
  },
  week: ({ big, small }) => [
    workout([1], 'Chest and back', [
      UPPER_BODY_WARM_UP,
      circuit(['incline-dumbbell-press', 'chest-supported-row'], big, 105),
      circuit(['dumbbell-fly', 'reverse-fly'], small, 60),
      circuit(['incline-curl', 'dumbbell-skull-crusher'], small, 60),
    ]),
    workout([2], 'Thighs', [
      LOWER_BODY_WARM_UP,
      circuit(['dumbbell-front-squat', 'sliding-leg-curl'], big, 120),
      circuit(['walking-lunge', 'lying-leg-raise'], small, 90),
      work('single-leg-calf-raise', small, 45),
    ]),
    workout([4], 'Shoulders and back', [
      UPPER_BODY_WARM_UP,
      circuit(['arnold-press', 'one-arm-dumbbell-row'], big, 105),
      circuit(['dumbbell-squeeze-press', 'dumbbell-pullover'], small, 75),
      circuit(['lateral-raise', 'hammer-curl'], small, 60),
    ]),
    workout([5], 'Hips', [
      LOWER_BODY_WARM_UP,
      circuit(['dumbbell-romanian-deadlift', 'sumo-squat'], big, 120),
      circuit(['dumbbell-hip-thrust', 'dumbbell-side-bend'], small, 75),
      work('dumbbell-calf-raise', small, 45),
    ]),
  ],
});
