import { Refusal } from '@coached/domain/contract/problem';
import { validate } from '@coached/domain/contract/validate';
import { sendReport } from '@coached/domain/devices/health/report';
import {
  WATCH_VERSION,
  watchEvent,
  type WatchEvent,
  type WatchPost,
} from '@coached/domain/devices/watch/messages';
import { workoutKey } from '@coached/domain/devices/watch/offer';
import {
  logWithSet,
  watchLog,
  workoutWithSet,
  wristSet,
  type WristSet,
} from '@coached/domain/devices/watch/sets';
import { habitCheck } from '@coached/domain/habits/check';
import { clientScope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { exerciseToCorrect } from '@coached/domain/workouts/running/checks';
import { endAfter, toLog } from '@coached/domain/workouts/running/logging';
import { progressOf } from '@coached/domain/workouts/running/workout';
import { pick, sortBy, without } from 'es-toolkit';
import type { Client } from '../client.ts';
import { defineDraft } from '../store/drafts.ts';
import type { Command, Work } from '../sync/command.ts';
import { runningWorkout } from '../workouts/player.ts';

/** A post holds at most 100 events, and one that comes again is moved to the end. */
const REMEMBERED_EVENTS = 1000;

/** The ids of the watch's events that are stored, the latest heard last. */
export const storedEvents = defineDraft<string[]>('watch-events');

export function logOfWorkout(client: Client, key: string): WorkoutLog | undefined {
  return client
    .rows(clientScope(client.userId), 'workoutLogs')
    .find((log) => workoutKey(log) === key);
}

async function takeSet(client: Client, command: Command, wrist: WristSet): Promise<void> {
  const scope = clientScope(client.userId);
  const running = await command.readDraft(runningWorkout);
  if (running && workoutKey(running) === wrist.key)
    return command.setDraft(runningWorkout, workoutWithSet(running, wrist));
  const log = logOfWorkout(client, wrist.key);
  if (!log) return command.create(scope, 'workoutLogs', watchLog(client.newId(), wrist));
  const fuller = logWithSet(log, wrist);
  if (fuller !== log)
    command.edit(scope, 'workoutLogs', log.id, pick(fuller, ['exercises', 'endedAt']));
}

async function takeFinish(
  client: Client,
  command: Command,
  key: string,
  at: Instant,
): Promise<void> {
  const scope = clientScope(client.userId);
  const running = await command.readDraft(runningWorkout);
  const log = logOfWorkout(client, key);
  if (log?.source === 'watch')
    command.edit(scope, 'workoutLogs', log.id, { endedAt: endAfter(log.endedAt, at) });
  // With nothing done, or a set to correct, the workout is left for the lifter to finish on the phone.
  if (
    !running ||
    workoutKey(running) !== key ||
    progressOf(running).done === 0 ||
    exerciseToCorrect(running)
  )
    return;
  command.create(scope, 'workoutLogs', toLog(running, at));
  command.setDraft(runningWorkout, undefined);
}

/** The work and the note that it was done are one transaction, so it is done exactly once. */
function storeOnce(client: Client, id: string, work: Work): Promise<void> {
  return client.command(async (command) => {
    const ids = (await command.readDraft(storedEvents)) ?? [];
    if (!ids.includes(id)) await work(command);
    command.setDraft(storedEvents, [...without(ids, id), id].slice(-REMEMBERED_EVENTS));
  });
}

async function takeEvent(client: Client, event: WatchEvent): Promise<void> {
  const { id, date, at, set, finish, habit, steps } = validate(watchEvent, event);
  const scope = clientScope(client.userId);
  if (steps !== undefined && !client.draft(storedEvents)?.includes(id))
    await client.api.call(sendReport, {
      source: 'appleWatch',
      connects: false,
      kinds: ['steps'],
      dailyActivities: [{ date, steps }],
    });
  if (set) await client.loadShelf(scope, 'workoutLogs', date);
  await storeOnce(client, id, async (command) => {
    if (set) await takeSet(client, command, wristSet(event, set));
    if (finish) await takeFinish(client, command, finish.key, at);
    if (habit) command.create(scope, 'habitChecks', habitCheck(habit.id, date, habit.done));
  });
}

/** Whatever is not stored now stays on the watch, which sends it again. */
export async function takePost(client: Client, json: string): Promise<void> {
  const { version, events }: WatchPost = JSON.parse(json);
  if (version !== WATCH_VERSION) return;
  // Steps come last, since they alone wait for the server.
  const own = events.filter(({ account }) => account === client.userId);
  for (const event of sortBy(own, [({ steps }) => steps !== undefined])) {
    await takeEvent(client, event).catch((error: unknown) => {
      // One that breaks a rule never will be stored, and must not hold up the rest.
      if (error instanceof Refusal && error.problem.code === 'invalid-input')
        return storeOnce(client, event.id, () => {});
      throw error;
    });
  }
}
