import type { TableFormat } from '../sheets/format.ts';
import { bodyTable } from './body.ts';
import { fitbitTables } from './fitbit.ts';
import { fitNotesBody, fitNotesWorkouts } from './fitnotes.ts';
import { garminActivities } from './garmin.ts';
import { hevyWorkouts } from './hevy.ts';
import { myFitnessPalExercise, myFitnessPalMeals } from './myfitnesspal.ts';
import { strongWorkouts } from './strong.ts';
import { withingsSleep, withingsSteps } from './withings.ts';

/** The more particular come first. */
export const TABLE_FORMATS: TableFormat[] = [
  strongWorkouts,
  hevyWorkouts,
  fitNotesWorkouts,
  fitNotesBody,
  myFitnessPalMeals,
  myFitnessPalExercise,
  garminActivities,
  ...fitbitTables,
  withingsSteps,
  withingsSleep,
  bodyTable,
];
