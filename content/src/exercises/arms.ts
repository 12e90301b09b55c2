import type { ExerciseEntry } from './entry.ts';

export const arms = {
  'lateral-raise': {
    name: 'Lateral raise',
    nicknames: ['side raise', 'db lateral'],
    equipment: 'dumbbell',
    load: 'weighted',
    measure: 'reps',
    level: 'beginner',
    muscleGroups: ['shoulders'],
    secondaryMuscles: ['upperBack'],
    cues: [
      'Stand with a slight, fixed bend in your elbows.',
      'Lift out to the sides until your elbows reach shoulder height.',
      'Lower slowly; do not swing.',
    ],
    hasClip: true,
  },
  'dumbbell-curl': {
    name: 'Dumbbell curl',
    nicknames: ['biceps curl', 'db curl'],
    equipment: 'dumbbell',
    load: 'weighted',
    measure: 'reps',
    level: 'beginner',
    muscleGroups: ['biceps'],
    secondaryMuscles: ['forearms'],
    cues: [
      'Stand with your palms forward and elbows at your sides.',
      'Curl up without letting your elbows drift forward.',
      'Lower until your arms are straight.',
    ],
  },
  'triceps-pushdown': {
    name: 'Triceps pushdown',
    nicknames: ['cable pressdown'],
    equipment: 'cable',
    load: 'weighted',
    measure: 'reps',
    level: 'beginner',
    muscleGroups: ['triceps'],
    secondaryMuscles: [],
    cues: [
      'Pin your elbows to your sides.',
      'Push down until your arms are straight.',
      'Let your hands rise to chest height, and no further.',
    ],
  },
} satisfies Record<string, ExerciseEntry>;
