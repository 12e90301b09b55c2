import { memoize } from 'es-toolkit';
import { profiles } from '../accounts/profile.ts';
import { badges } from '../achievements/badge.ts';
import { exerciseRecords, personalBests } from '../achievements/record.ts';
import { dailyActivities } from '../activity/activity.ts';
import { savedReplies, scheduledMessages } from '../chat/coach-tools.ts';
import { messages } from '../chat/message.ts';
import { checkInAnswers } from '../checkins/answer.ts';
import { checkIns } from '../checkins/check-in.ts';
import { checkInForms, checkInQuestions } from '../checkins/form.ts';
import { keysOf } from '../contract/keys.ts';
import { clientNotes, clientTags, dismissals } from '../dashboard/private.ts';
import { connections } from '../devices/connection.ts';
import { exercises } from '../exercises/exercise.ts';
import { habitChecks } from '../habits/check.ts';
import { habits } from '../habits/habit.ts';
import { habitRecords } from '../habits/streak.ts';
import { habitTemplates } from '../habits/template.ts';
import { notificationSettings } from '../notifications/settings.ts';
import {
  foodEntries,
  mealSwaps,
  mealTicks,
  nutritionEntries,
  savedMeals,
} from '../nutrition/diary.ts';
import { foods } from '../nutrition/food.ts';
import { mealPlans, mealTemplates, templateMeals } from '../nutrition/plan.ts';
import { nutritionProfiles } from '../nutrition/profile.ts';
import { recipes } from '../nutrition/recipe.ts';
import { enrollments, scheduledWorkouts } from '../programs/enrollment.ts';
import { programDays, programs } from '../programs/program.ts';
import { measurements } from '../progress/measurement.ts';
import { progressPhotos } from '../progress/photo.ts';
import { reminderSettings } from '../reminders/setting.ts';
import { workoutLogs } from '../workouts/log.ts';
import { exerciseNotes, trainingMaxes } from '../workouts/per-exercise.ts';
import { routines } from '../workouts/routine.ts';
import { trainingSettings } from '../workouts/settings.ts';
import type { Entity } from './entity.ts';
import type { ScopeKind } from './scope.ts';

/** Every synced entity, under its table's name. A parent comes before the rows that name it. */
const entities = {
  profiles,
  nutritionProfiles,
  foods,
  recipes,
  savedMeals,
  mealTemplates,
  templateMeals,
  mealPlans,
  mealTicks,
  mealSwaps,
  foodEntries,
  nutritionEntries,
  exercises,
  programs,
  programDays,
  enrollments,
  scheduledWorkouts,
  workoutLogs,
  routines,
  trainingMaxes,
  exerciseNotes,
  trainingSettings,
  exerciseRecords,
  personalBests,
  badges,
  measurements,
  progressPhotos,
  habits,
  habitChecks,
  habitRecords,
  habitTemplates,
  checkInForms,
  checkInQuestions,
  checkIns,
  checkInAnswers,
  clientTags,
  clientNotes,
  dismissals,
  dailyActivities,
  connections,
  reminderSettings,
  notificationSettings,
  messages,
  savedReplies,
  scheduledMessages,
};

type Entities = typeof entities;

export type EntityName = keyof Entities;
export type Row<Name extends EntityName> = Entities[Name]['schema']['__outputType'];
export type Edit<Name extends EntityName> = Partial<
  Pick<Row<Name>, NonNullable<Entities[Name]['writes']>['edit'][number] & keyof Row<Name>>
>;

export const ENTITY_NAMES = keysOf(entities);

/** A declaration as the sync machinery sees it, which treats all rows alike. */
export function entityOf(name: EntityName): Entity {
  // Only widens the row type.
  return entities[name] as unknown as Entity;
}

export const parentOf = memoize(
  (name: EntityName): { entity: EntityName; field: string } | undefined => {
    const { parent } = entityOf(name);
    const entity = ENTITY_NAMES.find((candidate) => entities[candidate] === parent?.entity);
    return parent && entity && { entity, field: parent.field };
  },
);

export const entitiesIn = memoize((kind: ScopeKind): readonly EntityName[] =>
  ENTITY_NAMES.filter((name) => entityOf(name).scopes.includes(kind)),
);
