import { WATCH_VERSION, type WatchPlan } from '@coached/domain/devices/watch/messages';
import { type Clock, type Instant, secondsBetween } from '@coached/domain/time/instant';
import { formatClock } from '@coached/domain/units/clock';
import { compact, escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { mountButtons, type Panel } from '../../page.ts';
import { currentSet, type Face, FACE_CONTROLS, habitsOn } from './face.ts';

const CASE =
  'color-scheme: dark; background: #000; color: #fff; width: 13rem; padding: 1rem 1.25rem; border: 6px solid #444; border-radius: 44px; text-align: center';

function draw(face: Face, now: Instant): string {
  const { plan, session, outbox, isInReach } = face;
  const word = (key: string): string => plan.words[key] ?? '';
  const line = (words: string): string => `<div>${escape(words)}</div>`;
  const button = (
    label: string,
    control: string,
    subject: string | number = '-',
    name = label,
  ): string =>
    `<button aria-label="${escape(name)}" formaction="/dev/watch/${escape(`${plan.account}/${control}/${subject}`)}">${escape(label)}</button>`;

  function training({
    workout,
    restEndsAt = now,
  }: NonNullable<Face['session']>): (string | false)[] {
    const set = currentSet(face);
    const finish = button(word('finish'), 'finish');
    if (!set) return [finish];
    return [
      restEndsAt > now && line(`${word('rest')} ${formatClock(secondsBetween(now, restEndsAt))}`),
      `<b>${line(workout.exercises[set.exercise]?.name ?? '')}</b>`,
      line(set.label),
      ...set.dials.map(
        ({ field, value, symbol }) =>
          `<div>${button('−', 'down', field, `Fewer ${symbol}`)} ${escape(`${value} ${symbol}`)} ${button('+', 'up', field, `More ${symbol}`)}</div>`,
      ),
      button(word('log'), 'log'),
      finish,
    ];
  }

  function today(): (string | false)[] {
    const workout = plan.days[0]?.workout;
    return [
      `<b>${line(workout?.title ?? word('restDay'))}</b>`,
      workout !== undefined &&
        (workout.state === 'finished' ? line(word('finished')) : button(word('start'), 'start')),
      `<p>${escape(word('steps'))} ${face.steps?.toLocaleString('en') ?? '—'}</p>`,
      `<p>${escape(word('habits'))}</p>`,
      ...habitsOn(face).map(({ id, title, done }) =>
        button(`${done ? '✓' : '○'} ${title}`, 'habit', id),
      ),
    ];
  }

  const screen = compact([
    ...(session ? training(session) : today()),
    outbox.length > 0 && `<small>${line(word('waiting'))}</small>`,
  ]);
  return `<form method="post"><div style="${CASE}">${screen.join(' ')}</div>
    <p>${button('Walk 8,500 steps today', 'steps', 8500)} ${button(isInReach ? 'Leave the phone' : 'Return to the phone', 'reach')}</p></form>`;
}

/** One watch for each client who has the app open. */
export function mountWatchPanel(http: FastifyInstance, clock: Clock): Panel {
  const faces = new Map<string, Face>();

  http.post<{ Body: WatchPlan }>('/dev/watch', ({ body: plan }, reply) => {
    const face = faces.get(plan.account) ?? { plan, outbox: [], isInReach: true };
    faces.set(plan.account, face);
    if (!face.isInReach) return reply.status(204).send();
    face.plan = plan;
    face.outbox = face.outbox.filter(({ id }) => !plan.stored.includes(id));
    return reply.send({ version: WATCH_VERSION, events: face.outbox });
  });
  mountButtons(
    http,
    '/dev/watch/:account/:control/:subject',
    ({ account = '', control = '', subject = '' }) => {
      const face = faces.get(account);
      if (face) FACE_CONTROLS[control]?.(face, subject, clock());
    },
  );

  return {
    title: 'Apple Watch',
    html: () =>
      Array.from(faces.values(), (face) => draw(face, clock())).join('') ||
      '<p>Open the app as a client in another tab, and then reload this page.</p>',
  };
}
