import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const strongAtHome = defineProgram({
  id: 'strong-at-home',
  title: 'Strong at Home',
  description:
    'For beginners with adjustable dumbbells and no bench. Three short days cover squatting, hinging, pressing, rowing and carrying. Work up each rep range, then take the next weight.',
  level: 'beginner',
  goal: 'strength',
  equipment: 'dumbbells',
  coverExerciseId: 'goblet-squat',
  progression: {
    heavy: ['2x8-10', '3x8-10', '3x8-10', '2x8', '3x6-8', '3x6-8', '4x6-8', '2x6'],
    extra: ['2x8', '2x10', '2x12', '1x10', '2x10', '2x12', '3x10', '2x8'],
    walk: ['2x30s', '2x40s', '3x30s', '2x30s', '3x40s', '3x45s', '3x50s', '2x30s'],
  },
  notesFromWeek: {
    1: 'Leave three reps to spare while you learn the movements.',
    4: 'A lighter week. Keep your weights and do less.',
    5: 'Fewer reps now, so take heavier dumbbells.',
    8: 'An easy week to finish.',
  },
  week: ({ heavy, extra, walk }) => [
    workout([1], 'Squat and floor press', [
      main('goblet-squat', heavy, 120),
      each(['dumbbell-floor-press', 'bent-over-dumbbell-row'], heavy, 120),
      work('farmers-carry', walk, 60),
    ]),
    workout([3], 'Hinge and overhead', [
      main('dumbbell-romanian-deadlift', heavy, 120),
      work('dumbbell-shoulder-press', heavy, 120),
      each(['reverse-fly', 'dead-bug'], extra, 60),
    ]),
    workout([5], 'Lunge and row', [
      main('dumbbell-split-squat', heavy, 120),
      work('bent-over-dumbbell-row', heavy, 120),
      each(['incline-push-up', 'single-leg-glute-bridge'], extra, 60),
    ]),
  ],
});
