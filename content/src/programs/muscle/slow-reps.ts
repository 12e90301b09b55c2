import { circuit, each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const slowReps = defineProgram({
  id: 'slow-reps',
  title: 'Slow Reps',
  description:
    'For people who find ordinary push-ups and squats easy and have no weights. A four-second descent and a pause keep muscles loaded for longer, and each day ends with one set to the limit.',
  level: 'intermediate',
  goal: 'muscle',
  equipment: 'none',
  coverExerciseId: 'diamond-push-up',
  progression: {
    slow: ['3x6', '3x8', '4x8', '2x6', '4x9', '4x10'],
    extra: ['3x10', '3x12', '3x14', '2x10', '3x15', '4x15'],
    last: ['1x12+', '1x14+', '1x16+', '1x10', '1x18+', '1x20+'],
  },
  notesFromWeek: {
    1: 'Count the tempo honestly: it is the load. Week 4 is light.',
  },
  week: ({ slow, extra, last }) => [
    workout([1], 'Chest and back', [
      UPPER_BODY_WARM_UP,
      each(['wide-push-up', 'doorway-row'], slow, 90, { tempo: '4110' }),
      circuit(['bench-dip', 'prone-t-raise'], extra, 60),
      work('incline-push-up', last, 0),
    ]),
    workout([2], 'Thighs', [
      LOWER_BODY_WARM_UP,
      each(['bodyweight-bulgarian-split-squat', 'reverse-nordic'], slow, 90, { tempo: '4110' }),
      circuit(['single-leg-glute-bridge', 'lying-leg-raise'], extra, 60),
      work('bodyweight-squat', last, 0),
    ]),
    workout([4], 'Shoulders and arms', [
      UPPER_BODY_WARM_UP,
      each(['pike-push-up', 'diamond-push-up'], slow, 90, { tempo: '4010' }),
      circuit(['prone-pulldown', 'prone-y-raise'], extra, 60),
      work('doorway-row', last, 0),
    ]),
    workout([5], 'Hips', [
      LOWER_BODY_WARM_UP,
      each(['sliding-leg-curl', 'single-leg-hip-thrust'], slow, 90, { tempo: '4011' }),
      circuit(['curtsy-lunge', 'single-leg-calf-raise'], extra, 60),
      work('glute-bridge', last, 0),
    ]),
  ],
});
