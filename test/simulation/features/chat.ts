import { newMessage } from '@coached/domain/chat/message';
import { USUAL_NOTIFICATIONS } from '@coached/domain/notifications/settings';
import { threadScope } from '@coached/domain/sync/scope';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { SimulatedFeature, Turn } from '../move.ts';

function threadOn({ device, athlete }: Turn) {
  const [profile] = device.rows(athlete.scope, 'profiles');
  return profile?.threadId ? threadScope(profile.threadId) : undefined;
}

function converse(turn: Turn) {
  const { command, device, random } = turn;
  const scope = threadOn(turn);
  if (!scope) return;
  const row = newMessage(device.userId, `m${random.integer(1, 6)}`, {
    text: String(random.integer(1, 99)),
  });
  if (random.chance(0.7)) command.create(scope, 'messages', row);
  else command.delete(scope, 'messages', row.id);
  const ids = [turn.athlete, turn.coach].map(({ userId }) => `${userId}:m${random.integer(1, 6)}`);
  command.act(scope, 'readMessages', { readerId: device.userId, ids, readAt: device.now() });
}

export const feature: SimulatedFeature = {
  athleteMoves: [converse],
  coachMoves: [
    converse,
    ({ command, coach: { account }, athlete, server, random }) => {
      const id = `r${random.integer(1, 2)}`;
      const text = String(random.integer(1, 99));
      command.amend(account, 'notificationSettings', USUAL_NOTIFICATIONS, {
        showsText: random.chance(0.5),
      });
      command.create(account, 'savedReplies', { id, text });
      if (random.chance(0.3)) command.delete(account, 'scheduledMessages', id);
      else
        command.create(account, 'scheduledMessages', {
          id,
          text,
          clientIds: [athlete.userId],
          sendAt: addMs(server.clock(), 30 * DAY_MS),
        });
    },
  ],
};
