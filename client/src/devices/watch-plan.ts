import {
  WATCH_VERSION,
  type WatchPlan,
  type WatchWorkout,
} from '@coached/domain/devices/watch/messages';
import { offerWorkout } from '@coached/domain/devices/watch/offer';
import { isDueOn } from '@coached/domain/habits/schedule';
import { message, type Say } from '@coached/domain/strings/message';
import { clientScope } from '@coached/domain/sync/scope';
import { type Day, dayIn, daysFrom } from '@coached/domain/time/day';
import type { RunningWorkout } from '@coached/domain/workouts/running/workout';
import { sortBy } from 'es-toolkit';
import type { Client } from '../client.ts';
import { prepareWorkout, runningWorkout } from '../workouts/player.ts';
import { logOfWorkout, storedEvents } from './watch-events.ts';

const ACKNOWLEDGED_EVENTS = 100;
const WORDS = [
  'today',
  'start',
  'resume',
  'log',
  'skip',
  'rest',
  'addSet',
  'finish',
  'finished',
  'restDay',
  'steps',
  'habits',
  'waiting',
] as const;

function workoutOn(
  client: Client,
  date: Day,
  isToday: boolean,
  offer: (workout: RunningWorkout) => Omit<WatchWorkout, 'state'>,
): WatchWorkout | undefined {
  const running = client.draft(runningWorkout);
  if (running && isToday) return { ...offer(running), state: 'onPhone' };

  const due = client
    .rows(clientScope(client.userId), 'scheduledWorkouts')
    .filter((each) => each.date === date && !each.skipped);
  const [planned] = sortBy(due, [({ id }) => logOfWorkout(client, id) !== undefined, 'time']);
  if (!planned) return undefined;
  const workout = prepareWorkout(client, { ...planned, scheduledWorkoutId: planned.id }, date);
  return { ...offer(workout), state: logOfWorkout(client, planned.id) ? 'finished' : 'open' };
}

/** Today and tomorrow, so that the watch can start a day with the phone out of reach. */
export function watchPlan(client: Client, say: Say): WatchPlan {
  const scope = clientScope(client.userId);
  const days = client.rows(scope, 'profiles').flatMap(({ timezone, units }) =>
    daysFrom(dayIn(timezone, client.now()), 2).map((date, nth) => ({
      date,
      workout: workoutOn(client, date, nth === 0, (workout) => offerWorkout(workout, units, say)),
      habits: sortBy(client.rows(scope, 'habits'), ['id'])
        .filter((habit) => isDueOn(habit, date))
        .map(({ id, title }) => ({
          id,
          title,
          done: client
            .rows(scope, 'habitChecks')
            .some((check) => check.habitId === id && check.date === date && check.done),
        })),
    })),
  );
  return {
    version: WATCH_VERSION,
    account: client.userId,
    stored: client.draft(storedEvents)?.slice(-ACKNOWLEDGED_EVENTS) ?? [],
    words: Object.fromEntries(
      WORDS.map((word) => [word, say(message(`devices.watch.words.${word}`))]),
    ),
    days,
  };
}
