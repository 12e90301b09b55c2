import type { ExerciseRecord, PersonalBest } from '../achievements/record.ts';
import type { CheckInAnswer } from '../checkins/answer.ts';
import type { HabitCheck } from '../habits/check.ts';
import type { MealPlan } from '../nutrition/plan.ts';
import { ADHERENCE_DAYS, type PlannedDay } from '../programs/adherence.ts';
import type { Tables } from '../sync/action.ts';
import type { Day } from '../time/day.ts';
import type { Instant } from '../time/instant.ts';

/** Habits, meals and bests are summed up over this many days. */
export const WEEK_DAYS = 7;
/** Nothing older than this calls for the coach, and weight change is over this time. */
export const LOOK_BACK_DAYS = 2 * ADHERENCE_DAYS;

/** The recent rows from which a client's line of the dashboard follows. */
export interface ClientFacts extends Tables<
  'habits' | 'mealTicks' | 'foodEntries' | 'nutritionEntries' | 'measurements'
> {
  /** The days looked back on, in the client's zone, oldest first. */
  window: readonly Day[];
  today: Day;
  timezone: string;
  joinedAt: Instant;
  /** In order of date. */
  planned: (PlannedDay & { date: Day })[];
  /** The program of the client's next workout. */
  plan: { title: string; week: number; weeks: number; startDate: Day } | null;
  lastPlannedDate: Day | null;
  lastWorkoutDate: Day | null;
  doneChecks: Pick<HabitCheck, 'habitId' | 'date'>[];
  mealPlans: Pick<MealPlan, 'startDate' | 'endDate' | 'targets' | 'restTargets' | 'trainingDays'>[];
  /** These three are newest first. */
  bests: (Pick<PersonalBest, 'kind' | 'value' | 'exerciseId' | 'workoutLogId'> & {
    name: string;
  })[];
  shortLifts: Pick<ExerciseRecord, 'id' | 'name' | 'missStreak'>[];
  answers: Pick<CheckInAnswer, 'id' | 'title' | 'date'>[];
  thread: {
    unread: number;
    /** What the client last wrote. */
    asked: string | null;
    /** When the client last wrote, when they last sent a video, and when the coach last wrote. */
    askedAt: Instant | null;
    filmedAt: Instant | null;
    answeredAt: Instant | null;
    /** What the coach has commented on. */
    topicIds: string[];
  };
}
