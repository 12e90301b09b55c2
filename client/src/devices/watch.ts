import type { WatchPlan } from '@coached/domain/devices/watch/messages';
import type { Say } from '@coached/domain/strings/message';
import { isEqual, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Client } from '../client.ts';
import { takePost } from './watch-events.ts';
import { watchPlan } from './watch-plan.ts';

const AT_MOST_EVERY_MS = 500;

/** WatchConnectivity. Messages are JSON, and may come late, twice or never. */
export interface WatchLink {
  isInstalled(): Promise<boolean>;
  /** Takes the place of any plan that has not arrived. */
  send(plan: string): void;
  onPost(listener: (post: string) => void): () => void;
}

/** Keeps the watch's plan up to date and stores what it logs, until the function it gives is called. */
export function serveWatch(client: Client, link: WatchLink, say: Say): () => void {
  const inTurn = pLimit(1);
  let sent: WatchPlan | undefined;
  const update = throttle(
    () => {
      const plan = watchPlan(client, say);
      if (!isEqual(plan, sent)) link.send(JSON.stringify(plan));
      sent = plan;
    },
    AT_MOST_EVERY_MS,
    { edges: ['trailing'] },
  );

  const stops = [
    client.subscribe(update),
    // After a failure the watch still has its events, and posts them again.
    link.onPost((post) => void inTurn(() => takePost(client, post)).catch(() => {})),
    update.cancel,
  ];
  update();
  return () => {
    for (const stop of stops) stop();
    // Nobody's plan stays on the watch once they have signed out.
    if (sent) link.send(JSON.stringify({ ...sent, days: [] }));
  };
}
