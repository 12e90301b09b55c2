import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const bodyweightStrength = defineProgram({
  id: 'bodyweight-strength',
  title: 'Bodyweight Strength',
  description:
    'For people who can do fifteen push-ups and want to be stronger without weights. Harder versions of each movement are done in low reps with long rests, as a lifter would train.',
  level: 'intermediate',
  goal: 'strength',
  equipment: 'none',
  coverExerciseId: 'pike-push-up',
  progression: {
    heavy: ['3x5', '4x5', '4x6', '2x5', '4x7', '5x6', '5x8'],
    extra: ['3x8', '3x9', '3x10', '2x8', '3x11', '3x12', '4x12'],
    core: ['3x15s', '3x20s', '3x25s', '2x20s', '3x30s', '3x35s', '3x40s'],
  },
  notesFromWeek: {
    1: 'Lower for three seconds, and rise as fast as you can.',
    4: 'A lighter week.',
    5: 'Use a lower seat for the squats if you can control it.',
  },
  week: ({ heavy, extra, core }) => [
    workout([1], 'Overhead and squat', [
      WHOLE_BODY_WARM_UP,
      each(['pike-push-up', 'single-leg-box-squat'], heavy, 120),
      work('doorway-row', extra, 75, { notes: 'Use one arm if two are easy.' }),
      work('hollow-hold', core, 45),
    ]),
    workout([3], 'Press and hamstrings', [
      WHOLE_BODY_WARM_UP,
      each(['diamond-push-up', 'sliding-leg-curl'], heavy, 120),
      work('prone-pulldown', extra, 60),
      work('side-plank', core, 45),
    ]),
    workout([5], 'Whole body', [
      WHOLE_BODY_WARM_UP,
      each(
        [
          'bodyweight-bulgarian-split-squat',
          'wide-push-up',
          'single-leg-hip-thrust',
          'doorway-row',
        ],
        extra,
        90,
      ),
    ]),
  ],
});
