import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const highVolumeCalisthenics = defineProgram({
  id: 'high-volume-calisthenics',
  title: 'High-Volume Calisthenics',
  description:
    'For people who can do thirty push-ups and want size without equipment. Three exercises for one area run back to back, from hardest to easiest, so that light loads still take muscles to their limit.',
  level: 'advanced',
  goal: 'muscle',
  equipment: 'none',
  coverExerciseId: 'decline-push-up',
  progression: {
    trio: ['3x8', '3x10', '4x10', '2x8', '4x12', '5x12'],
    core: ['2x12', '3x12', '3x15', '2x10', '3x18', '4x15'],
  },
  notesFromWeek: {
    1: 'The third exercise of each round should end close to failure. Week 4 is light.',
  },
  week: ({ trio, core }) => [
    workout([1], 'Chest', [
      UPPER_BODY_WARM_UP,
      circuit(['decline-push-up', 'wide-push-up', 'incline-push-up'], trio, 150),
      circuit(['doorway-row', 'prone-t-raise'], core, 60),
    ]),
    workout([2], 'Thighs', [
      LOWER_BODY_WARM_UP,
      circuit(
        ['single-leg-box-squat', 'bodyweight-bulgarian-split-squat', 'bodyweight-squat'],
        trio,
        150,
      ),
      work('single-leg-calf-raise', core, 45),
    ]),
    workout([3], 'Back and stomach', [
      UPPER_BODY_WARM_UP,
      circuit(['doorway-row', 'prone-pulldown', 'prone-y-raise'], trio, 90),
      circuit(['v-up', 'bicycle-crunch'], core, 60),
    ]),
    workout([5], 'Shoulders and arms', [
      UPPER_BODY_WARM_UP,
      circuit(['pike-push-up', 'diamond-push-up', 'bench-dip'], trio, 150),
      work('doorway-row', trio, 60, { perSide: true, notes: 'One arm at a time.' }),
    ]),
    workout([6], 'Hips', [
      LOWER_BODY_WARM_UP,
      circuit(['sliding-leg-curl', 'single-leg-hip-thrust', 'glute-bridge'], trio, 120),
      work('side-plank-leg-lift', core, 60),
    ]),
  ],
});
