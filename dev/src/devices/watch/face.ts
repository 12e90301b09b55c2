import { randomUUID } from 'node:crypto';
import type {
  WatchDay,
  WatchEvent,
  WatchPlan,
  WatchSet,
  WatchWorkout,
} from '@coached/domain/devices/watch/messages';
import { addMs, type Instant, SECOND_MS } from '@coached/domain/time/instant';
import { clamp, pick, round } from 'es-toolkit';

/** A stand-in watch, which keeps what is done on it until the phone has stored it. */
export interface Face {
  plan: WatchPlan;
  outbox: WatchEvent[];
  isInReach: boolean;
  steps?: number;
  session?: { workout: WatchWorkout; startedAt: Instant; restEndsAt?: Instant };
}

export function currentSet({ session }: Face): WatchSet | undefined {
  return session?.workout.sets.find(({ done }) => !done);
}

export function habitsOn({ plan, outbox }: Face): WatchDay['habits'] {
  return (plan.days[0]?.habits ?? []).map((each) => ({
    ...each,
    ...outbox.findLast(({ habit }) => habit?.id === each.id)?.habit,
  }));
}

function note(face: Face, at: Instant, part: Partial<WatchEvent>): void {
  const { account, days } = face.plan;
  if (days[0]) face.outbox.push({ id: randomUUID(), account, date: days[0].date, at, ...part });
}

function turn(face: Face, field: string, clicks: number): void {
  const dial = currentSet(face)?.dials.find((each) => each.field === field);
  if (dial) dial.value = clamp(round(dial.value + clicks * dial.step, 2), 0, dial.max);
}

export const FACE_CONTROLS: Record<string, (face: Face, subject: string, now: Instant) => void> = {
  up: (face, field) => turn(face, field, 1),
  down: (face, field) => turn(face, field, -1),
  steps(face, count, now) {
    face.steps = Number(count);
    note(face, now, { steps: face.steps });
  },
  reach(face) {
    face.isInReach = !face.isInReach;
  },
  habit(face, id, now) {
    note(face, now, { habit: { id, done: !habitsOn(face).find((each) => each.id === id)?.done } });
  },
  start(face, _, startedAt) {
    const workout = face.plan.days[0]?.workout;
    face.session = workout && { workout, startedAt };
  },
  log(face, _, now) {
    const [{ session }, set] = [face, currentSet(face)];
    if (!session || !set) return;
    const { workout, startedAt } = session;
    const values = set.dials.map((dial) => pick(dial, ['field', 'value', 'unit']));
    const { facts = '' } = workout.exercises[set.exercise] ?? {};
    note(face, now, {
      set: {
        ...pick(workout, ['key', 'title']),
        startedAt,
        id: set.id,
        facts,
        isExtra: false,
        values,
      },
    });
    set.done = true;
    session.restEndsAt = addMs(now, set.restSeconds * SECOND_MS);
  },
  finish(face, _, now) {
    if (face.session) note(face, now, { finish: { key: face.session.workout.key } });
    face.session = undefined;
  },
};
