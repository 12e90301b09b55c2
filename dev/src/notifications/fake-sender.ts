import { EventEmitter, once } from 'node:events';
import type { Outcome, Push, PushSender } from '@coached/server/notifications/sender';

export interface FakePushSender extends PushSender {
  pushes: Push[];
  /** What the next pushes to an address are answered with, in place of being taken. */
  answers: Map<string, Outcome[]>;
  /** Waits until the pushes recorded meet a condition. */
  until(holds: (pushes: Push[]) => boolean): Promise<void>;
}

/** Records pushes, and sends nothing anywhere. */
export function createFakePushSender(): FakePushSender {
  const pushes: Push[] = [];
  const answers = new Map<string, Outcome[]>();
  const events = new EventEmitter();
  return {
    pushes,
    answers,
    async send(push) {
      const answer = answers.get(push.to)?.shift();
      if (answer) return answer;
      pushes.push(push);
      events.emit('push');
      return { state: 'sent' };
    },
    async until(holds) {
      while (!holds(pushes)) await once(events, 'push');
    },
  };
}
