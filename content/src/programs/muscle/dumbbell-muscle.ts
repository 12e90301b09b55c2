import { circuit, each, main } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const dumbbellMuscle = defineProgram({
  id: 'dumbbell-muscle',
  title: 'Dumbbell Muscle',
  description:
    'For beginners who want to build muscle at home with dumbbells and a bench. Each of three days has a leg lift, a press and a row, then a pair of smaller exercises back to back.',
  level: 'beginner',
  goal: 'muscle',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-curl',
  progression: {
    big: ['2x8-12', '3x8-12', '3x8-12', '3x8-12', '2x8', '3x8-12', '4x8-12', '4x8-12'],
    small: ['2x10-15', '2x10-15', '2x10-15', '3x10-15', '1x10', '2x10-15', '3x10-15', '3x10-15'],
  },
  notesFromWeek: {
    1: 'Add a rep each time. At the top of the range, take the next dumbbell.',
    5: 'A lighter week.',
    6: 'Take last sets to one or two reps short of failure.',
  },
  week: ({ big, small }) => [
    workout([1], 'Chest and arms lead', [
      main('dumbbell-bench-press', big, 90),
      each(['goblet-squat', 'one-arm-dumbbell-row'], big, 90),
      circuit(['dumbbell-curl', 'overhead-triceps-extension'], small, 60),
    ]),
    workout([3], 'Hips and shoulders lead', [
      main('dumbbell-romanian-deadlift', big, 120),
      each(['seated-dumbbell-press', 'chest-supported-row'], big, 90),
      circuit(['lateral-raise', 'reverse-crunch'], small, 60),
    ]),
    workout([5], 'Legs and back lead', [
      main('dumbbell-reverse-lunge', big, 90),
      each(['incline-dumbbell-press', 'bent-over-dumbbell-row'], big, 90),
      circuit(['dumbbell-hip-thrust', 'dumbbell-calf-raise'], small, 60),
    ]),
  ],
});
