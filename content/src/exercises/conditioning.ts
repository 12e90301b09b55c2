import type { ExerciseEntry } from './entry.ts';

export const conditioning = {
  run: {
    name: 'Run',
    nicknames: ['running', 'jog'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'distance',
    level: 'beginner',
    muscleGroups: ['quads', 'calves'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    cues: [
      'Walk briskly for five minutes first.',
      'Run at a pace at which you could talk, unless the plan says otherwise.',
      'Take short, quick steps and keep your shoulders loose.',
    ],
  },
  'mountain-climber': {
    name: 'Mountain climber',
    nicknames: ['climbers'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'time',
    level: 'beginner',
    muscleGroups: ['abs', 'hipFlexors'],
    secondaryMuscles: ['shoulders', 'quads'],
    cues: [
      'Start at the top of a push-up.',
      'Drive one knee at a time towards your chest.',
      'Keep your hips level with your shoulders.',
    ],
  },
  'hip-flexor-stretch': {
    name: 'Kneeling hip flexor stretch',
    nicknames: ['lunge stretch'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'time',
    level: 'beginner',
    muscleGroups: ['hipFlexors'],
    secondaryMuscles: ['quads'],
    cues: [
      'Kneel on one knee with the other foot in front.',
      'Tuck your tailbone under, then ease your hips forward.',
      'Hold for the full time on each side.',
    ],
  },
} satisfies Record<string, ExerciseEntry>;
