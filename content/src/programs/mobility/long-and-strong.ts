import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const longAndStrong = defineProgram({
  id: 'long-and-strong',
  title: 'Long and Strong',
  description:
    'For lifters who feel tight however much they stretch. Slow lifts with a pause at full length build range that lasts, and a hold for the same muscles ends each day.',
  level: 'intermediate',
  goal: 'mobility',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-pullover',
  progression: {
    slow: ['2x8@6', '3x8@6', '3x8@7', '2x6@6', '3x10@7', '3x10@7.5'],
    holds: ['1x40s', '1x50s', '2x40s', '1x40s', '2x50s', '2x60s'],
  },
  notesFromWeek: {
    1: 'Add weight only once you reach the same depth with it. Week 4 is lighter.',
  },
  week: ({ slow, holds }) => [
    workout([1], 'Hamstrings and calves', [
      LOWER_BODY_WARM_UP,
      each(['dumbbell-romanian-deadlift', 'single-leg-hinge', 'single-leg-calf-raise'], slow, 60, {
        tempo: '4210',
      }),
      work('half-split-stretch', holds, 10),
    ]),
    workout([3], 'Chest and shoulders', [
      UPPER_BODY_WARM_UP,
      each(['dumbbell-pullover', 'dumbbell-fly', 'incline-curl', 'prone-y-raise'], slow, 60, {
        tempo: '4210',
      }),
      work('childs-pose', holds, 10),
    ]),
    workout([5], 'Hips and thighs', [
      LOWER_BODY_WARM_UP,
      each(['bulgarian-split-squat', 'dumbbell-lateral-lunge', 'reverse-nordic'], slow, 60, {
        tempo: '4210',
      }),
      work('hip-flexor-stretch', holds, 10),
    ]),
  ],
});
