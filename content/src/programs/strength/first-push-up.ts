import { each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const firstPushUp = defineProgram({
  id: 'first-push-up',
  title: 'First Push-Up',
  description:
    'For anyone who cannot yet do a push-up from the floor. You practise on a lower and lower surface, and balance the pressing with rows, leg work and planks. You need only a worktop, a chair and a doorway.',
  level: 'beginner',
  goal: 'strength',
  equipment: 'none',
  coverExerciseId: 'incline-push-up',
  progression: {
    press: ['3x6', '3x8', '3x10', '2x6', '4x6', '4x8'],
    floor: ['2x2', '2x3', '3x3', '2x2', '4x3', '4x4'],
    extra: ['2x8', '2x10', '3x10', '2x8', '3x10', '3x12'],
    core: ['2x15s', '2x20s', '3x20s', '2x20s', '3x30s', '3x35s'],
  },
  notesFromWeek: {
    1: 'Use a surface high enough to leave two reps to spare.',
    4: 'A lighter week. Try a lower surface.',
    5: 'Stay on the lower surface.',
    6: 'On the last day, try full push-ups while you are fresh.',
  },
  week: ({ press, floor, extra, core }) => [
    workout([1], 'Incline practice', [
      UPPER_BODY_WARM_UP,
      work('incline-push-up', press, 90),
      each(['doorway-row', 'bodyweight-squat'], extra, 60),
      work('high-plank', core, 45),
    ]),
    workout([3], 'From the knees', [
      UPPER_BODY_WARM_UP,
      work('knee-push-up', press, 90),
      each(['prone-pulldown', 'glute-bridge', 'dead-bug'], extra, 60),
    ]),
    workout([5], 'To the floor', [
      UPPER_BODY_WARM_UP,
      work('push-up', floor, 120, {
        tempo: '5010',
        notes: 'Lower slowly from your toes. Use your knees to get back up.',
      }),
      each(['doorway-row', 'split-squat', 'hip-hinge'], extra, 60),
    ]),
  ],
});
