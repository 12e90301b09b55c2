import { createRow } from '@coached/domain/sync/change';
import { accountScope } from '@coached/domain/sync/scope';
import { WEEKDAYS } from '@coached/domain/time/day';
import { issueInvite } from '@coached/server/coaching/invites';
import { readRows } from '@coached/server/sync/read';
import { v7 as newId } from 'uuid';
import { commit, type Demo } from '../demo/step.ts';

/** The coach's own things: tags, a note, habits to assign, and a client who has yet to join. */
export async function furnishDesk({ services, coachId, members }: Demo): Promise<void> {
  const account = accountScope(coachId);
  if ((await readRows(services.db, account, 'clientTags')).length > 0) return;
  const daily = { weekdays: [...WEEKDAYS], reminderTime: null, goal: null };
  await commit(services, account, [
    ...members.map(({ id }, index) =>
      createRow('clientTags', {
        id: newId(),
        clientId: id,
        tag: index % 3 === 0 ? 'In person' : 'Online',
      }),
    ),
    ...members.slice(0, 1).map(({ id: clientId, joinedOn: date }) =>
      createRow('clientNotes', {
        id: newId(),
        clientId,
        date,
        text: 'Works nights every third week. Old ankle sprain: no jumping.',
      }),
    ),
    createRow('habitTemplates', { ...daily, id: newId(), title: 'Drink 2 litres of water' }),
    createRow('habitTemplates', {
      ...daily,
      id: newId(),
      title: 'Sleep 7 hours',
      goal: { metric: 'sleepMinutes', atLeast: 420 },
    }),
    createRow('habitTemplates', {
      ...daily,
      id: newId(),
      title: 'Stretch for 10 minutes',
      weekdays: [2, 4, 6],
      reminderTime: '20:00',
    }),
  ]);
  await issueInvite(services.db, coachId, services.clock(), {
    name: 'Marta Nowak',
    email: 'marta.nowak@example.test',
  });
}
