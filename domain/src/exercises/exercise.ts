import { LEVELS } from '../accounts/profile.ts';
import { choice, type Infer, list, record, requiredText, rowId, text } from '../contract/fields.ts';
import { videoSource } from '../media/video.ts';
import { defineEntity } from '../sync/entity.ts';

export const MUSCLES = [
  'chest',
  'lats',
  'upperBack',
  'lowerBack',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'hipFlexors',
  'calves',
  'shins',
] as const;

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'band',
  'bodyweight',
  'other',
] as const;

const PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'hipExtension',
  'hipSideways',
  'kneeExtension',
  'kneeFlexion',
  'calfRaise',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'fly',
  'shoulderRaise',
  'curl',
  'armExtension',
  'brace',
  'trunkFlexion',
  'rotation',
  'carry',
  'jump',
  'cardio',
  'mobility',
  'stretch',
] as const;

export const MEASURES = ['reps', 'time', 'distance'] as const;
/** What a set's weight means: the load, nothing, extra to the body's, or help. */
export const LOADS = ['weighted', 'bodyweight', 'added', 'assisted'] as const;

/** What a log needs in order to be read without the exercise itself. */
export const exerciseFacts = {
  name: requiredText(100),
  measure: choice(MEASURES),
  load: choice(LOADS),
};

export const exerciseRemark = text(300);

export const exerciseSchema = record({
  id: rowId,
  ...exerciseFacts,
  nicknames: list(requiredText(100), 20),
  muscleGroups: list(choice(MUSCLES), MUSCLES.length),
  secondaryMuscles: list(choice(MUSCLES), MUSCLES.length),
  equipment: choice(EQUIPMENT),
  level: choice(LEVELS),
  pattern: choice(PATTERNS).nullable(),
  setup: exerciseRemark,
  cues: list(requiredText(300), 10),
  /** The fault that coaches most often correct. */
  mistake: exerciseRemark,
  /** Alternatives, which are always exercises of the library. */
  easierIds: list(rowId, 5),
  harderIds: list(rowId, 5),
  videoKey: videoSource.nullable(),
  posterKey: text(200).nullable(),
});

export type Exercise = Infer<typeof exerciseSchema>;
export type Muscle = (typeof MUSCLES)[number];
export type Pattern = (typeof PATTERNS)[number];
export type ExerciseKind = Pick<Exercise, 'measure' | 'load'>;

/**
 * A coach's account holds their own, and under a bundled exercise's id, their version of it.
 * Starting a program copies its exercises into the client's scope.
 */
export const exercises = defineEntity({
  schema: exerciseSchema,
  scopes: ['library', 'account', 'client'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: [
      'name',
      'measure',
      'load',
      'nicknames',
      'muscleGroups',
      'secondaryMuscles',
      'equipment',
      'setup',
      'cues',
      'mistake',
      'easierIds',
      'harderIds',
      'videoKey',
    ],
    delete: true,
  },
  media: ['videoKey', 'posterKey'],
});
