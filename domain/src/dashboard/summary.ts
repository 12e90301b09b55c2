import { pick, round, sumBy } from 'es-toolkit';
import {
  choice,
  count,
  day,
  decimal,
  type Infer,
  integer,
  list,
  opaque,
  record,
  type RecordSchema,
} from '../contract/fields.ts';
import { isDueOn } from '../habits/schedule.ts';
import { nutritionDay } from '../nutrition/day.ts';
import { planOn, targetsOn } from '../nutrition/plan.ts';
import { ADHERENCE_DAYS, adherencePercent, DAY_MARKS, dayMark } from '../programs/adherence.ts';
import { title, weeks } from '../programs/program.ts';
import { seriesOf, seriesSince } from '../progress/series.ts';
import { type Day, dayIn, weekdayOf } from '../time/day.ts';
import { type ClientFacts, WEEK_DAYS } from './facts.ts';
import { type Need, needsOf } from './needs.ts';

const percent = integer(0, 100).nullable();

export const summaryFields = {
  /** In the client's zone. */
  today: day,
  joinedOn: day,
  /** The program of the client's next workout. */
  plan: record({ title, week: weeks, weeks, startDate: day }).nullable(),
  /** The last 14 days, oldest first. */
  days: list(choice(DAY_MARKS), ADHERENCE_DAYS),
  adherencePercent: percent,
  lastWorkoutDate: day.nullable(),
  /** The client's messages that the coach has not read. */
  unread: count,
  /** These three are over the last 7 days. */
  habitsPercent: percent,
  foodDays: integer(0, WEEK_DAYS).nullable(),
  /** Energy eaten against its target, on the finished days that have both. */
  energyPercent: count.nullable(),
  /** Of the trend, over the last 28 days. */
  weightChangeKg: decimal(-400, 400).nullable(),
  needs: list(opaque<Need>(), Infinity),
};

export type ClientSummary = Infer<RecordSchema<typeof summaryFields>>;

function percentOf(part: number, whole: number): number | null {
  return whole > 0 ? Math.round((part / whole) * 100) : null;
}

/** Habits are counted as workouts are: today's joins in when it is done. */
function habitsPercent({ habits, doneChecks }: ClientFacts, week: readonly Day[]): number | null {
  const due = habits.flatMap((habit) =>
    week
      .filter((date) => isDueOn(habit, date))
      .map((date) => ({
        date,
        done: doneChecks.some((check) => check.habitId === habit.id && check.date === date),
      })),
  );
  return adherencePercent(due, week);
}

function nutrition(
  facts: ClientFacts,
  week: readonly Day[],
): Pick<ClientSummary, 'foodDays' | 'energyPercent'> {
  // A ticked meal holds its own numbers, so a day's total needs none of the plan's dishes.
  const diary = { ...facts, mealPlans: [], mealSwaps: [] };
  const logged = week
    .map((date) => nutritionDay(diary, date))
    .filter(({ total }) => total.kcal > 0);
  const judged = logged.flatMap(({ date, total }) => {
    const plan = date < facts.today && planOn(facts.mealPlans, date);
    return plan ? { kcal: total.kcal, targetKcal: targetsOn(plan, weekdayOf(date)).kcal } : [];
  });
  return {
    foodDays: logged.length > 0 || planOn(facts.mealPlans, facts.today) ? logged.length : null,
    energyPercent: percentOf(
      sumBy(judged, ({ kcal }) => kcal),
      sumBy(judged, ({ targetKcal }) => targetKcal),
    ),
  };
}

function weightChangeKg({ measurements, window }: ClientFacts): number | null {
  const { readings, trend = readings } = seriesSince(
    seriesOf(measurements, 'weightKg'),
    'weightKg',
    window[0] ?? '',
  );
  const [first, last] = [trend[0], trend.at(-1)];
  return first && last && first !== last ? round(last.value - first.value, 2) : null;
}

export function summarize(facts: ClientFacts): ClientSummary {
  const { planned, today, window } = facts;
  const [fortnight, week] = [window.slice(-ADHERENCE_DAYS), window.slice(-WEEK_DAYS)];
  return {
    ...pick(facts, ['today', 'plan', 'lastWorkoutDate']),
    joinedOn: dayIn(facts.timezone, facts.joinedAt),
    days: fortnight.map((date) => dayMark(planned, date, today)),
    adherencePercent: adherencePercent(planned, fortnight),
    unread: facts.thread.unread,
    habitsPercent: habitsPercent(facts, week),
    ...nutrition(facts, week),
    weightChangeKg: weightChangeKg(facts),
    needs: needsOf(facts),
  };
}
