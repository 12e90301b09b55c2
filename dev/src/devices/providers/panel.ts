import { randomUUID } from 'node:crypto';
import type { Day } from '@coached/domain/time/day';
import { compact, escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { mountButtons, type Panel } from '../../page.ts';
import type { Wearer } from '../authority.ts';
import { inventDay } from '../days.ts';
import type { ProviderStandIn } from '../stand-in.ts';
import type { ProviderStandIns } from './start.ts';

type Control = (standIn: ProviderStandIn, wearer: Wearer, today: Day) => unknown;

const CONTROLS: Record<string, Control> = {
  'Add data for today'(standIn, wearer, today) {
    wearer.days.set(today, inventDay(today, randomUUID()));
    return standIn.notify(wearer, today);
  },
  'Delete today'(standIn, wearer, today) {
    wearer.days.delete(today);
    return standIn.notify(wearer, today);
  },
  'Expire the access token': (standIn, wearer) => standIn.expire(wearer),
  'Revoke access': (standIn, wearer) => standIn.revoke(wearer),
  'Start or end an outage': (_, wearer) => (wearer.trouble = wearer.trouble ? undefined : 'outage'),
};

function article(provider: string, { id, name, scopes, trouble, days, refreshes }: Wearer): string {
  const buttons = Object.keys(CONTROLS).map(
    (control) =>
      `<button formaction="/dev/providers/${provider}/${id}/${encodeURIComponent(control)}">${control}</button>`,
  );
  const state = compact([
    scopes ? 'Access granted' : 'No access',
    trouble,
    `${days.size} days`,
    `${refreshes} refreshes`,
  ]);
  return `<article><h3>${provider}: ${escape(name)}</h3><p>${state.join(' · ')}</p><form method="post">${buttons.join(' ')}</form></article>`;
}

export function mountProviderPanel(
  http: FastifyInstance,
  { byName }: ProviderStandIns,
  today: () => Day,
): Panel {
  mountButtons(
    http,
    '/dev/providers/:provider/:id/:control',
    ({ provider = '', id = '', control = '' }) => {
      const standIn = byName.get(provider);
      const wearer = standIn?.wearers.get(id);
      return standIn && wearer && CONTROLS[control]?.(standIn, wearer, today());
    },
  );
  return {
    title: 'Garmin, Fitbit, Withings and MyFitnessPal',
    html: () =>
      [...byName]
        .flatMap(([name, { wearers }]) =>
          Array.from(wearers.values(), (wearer) => article(name, wearer)),
        )
        .join('') +
      '<p>Connect more in the app, under <a href="/settings/devices">Settings → Devices</a>. They forget their accounts when the server restarts.</p>',
  };
}
