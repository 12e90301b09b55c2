import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  correctPendingClient,
  getPendingClient,
  mailInvite,
  revokeInvite,
} from '@coached/domain/coaching/pending';
import {
  acceptInvite,
  createInvite,
  endCoachLink,
  previewInvite,
} from '@coached/domain/coaching/routes';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { assignMealPlan } from '@coached/domain/nutrition/routes';
import { assignProgram } from '@coached/domain/programs/routes';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { DAY_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { dailyBreakfast, ownTemplate } from '../../harness/nutrition.ts';
import { coachAndClient, newEmail, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { giveTemplate, sampleHabitTemplate, saveForm } from '../../harness/templates.ts';
import { FOUNDATIONS, timetableFor } from '../../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;

test('what is assigned to a pending client starts on the day that they join', async () => {
  const coach = await newPerson(server, 'coach');
  const { id, code } = await coach.api.call(createInvite, { name: 'Robin' });
  const to = { clientIds: [], inviteIds: [id] };
  const [kept, deleted] = [sampleHabitTemplate(), sampleHabitTemplate()];
  for (const template of [deleted, kept]) {
    await coach.write(coach.account, createRow('habitTemplates', template));
    await giveTemplate(coach, 'habit', template.id, to);
  }
  await coach.write(coach.account, deleteRow('habitTemplates', deleted.id));
  await giveTemplate(coach, 'checkIn', (await saveForm(coach)).formId, to);
  const templateId = await ownTemplate(server, coach, dailyBreakfast('banana'));
  await coach.api.call(assignMealPlan, {
    templateId,
    planId: randomUUID(),
    startDate: coach.today(),
    ...to,
  });
  const program = {
    programId: FOUNDATIONS,
    enrollmentId: randomUUID(),
    timetable: timetableFor(FOUNDATIONS, coach.today()),
    pauseCurrent: false,
    ...to,
  };
  await coach.api.call(assignProgram, program);
  const other = await newPerson(server, 'coach');
  assert.equal((await refusalOf(other.api.call(assignProgram, program))).code, 'no-access');

  server.clock.advance(3 * DAY_MS);
  const { api, scope } = await newPerson(server, 'client');
  await api.call(acceptInvite, { code });

  const dates = (await readRows(db, scope, 'scheduledWorkouts'))
    .map(({ date }) => String(date))
    .toSorted();
  assert.deepEqual([dates.length, ...dates.slice(0, 2)], [24, '2027-03-05', '2027-03-08']);
  assert.deepEqual(
    (await readRows(db, scope, 'habits')).map((habit) => [habit.id, habit.schedules[0].from]),
    [[kept.id, '2027-03-04']],
  );
  assert.equal((await readRows(db, scope, 'checkIns')).length, 1);
  assert.partialDeepStrictEqual(await readRows(db, scope, 'mealPlans'), [
    { templateId, startDate: '2027-03-04', assignedBy: coach.userId },
  ]);
  assert.deepEqual((await coach.api.call(getDashboard, {})).pending, []);
});

test("correcting a pending client's name keeps their link, and correcting their address replaces it", async () => {
  const { api } = await newPerson(server, 'coach');
  const {
    id: inviteId,
    code,
    email,
  } = await api.call(createInvite, { name: 'Robn', email: newEmail() });

  await api.call(correctPendingClient, { inviteId, name: 'Robin', email });
  assert.partialDeepStrictEqual((await api.call(getDashboard, {})).pending, [
    { name: 'Robin', code },
  ]);

  await api.call(correctPendingClient, { inviteId, name: 'Robin', email: 'Robin@example.test' });
  assert.equal((await api.call(getPendingClient, { inviteId })).invite.email, 'robin@example.test');
  assert.equal((await refusalOf(api.call(previewInvite, { code }))).code, 'bad-invite');
});

test('a pending client outlasts their invite, which mailing renews and revoking ends', async () => {
  const { api } = await newPerson(server, 'coach');
  const address = newEmail();
  const { id: inviteId, code } = await api.call(createInvite, { name: 'Robin', email: address });
  server.clock.advance(8 * DAY_MS);
  assert.equal((await refusalOf(api.call(previewInvite, { code }))).code, 'bad-invite');
  assert.partialDeepStrictEqual((await api.call(getDashboard, {})).pending, [{ name: 'Robin' }]);

  await api.call(mailInvite, { inviteId });
  assert.ok((await server.mailbox.take(address)).text.includes(`${server.url}/join/${code}`));
  await api.call(previewInvite, { code });

  await api.call(revokeInvite, { inviteId });
  assert.equal((await refusalOf(api.call(previewInvite, { code }))).code, 'bad-invite');
});

test('assigning a habit again updates it, and the days before keep their schedule', async () => {
  const { coach, client } = await coachAndClient(server);
  const template = sampleHabitTemplate();
  const give = () => giveTemplate(coach, 'habit', template.id, { clientIds: [client.userId] });
  await coach.write(coach.account, createRow('habitTemplates', template));
  await give();
  server.clock.advance(DAY_MS);
  await coach.write(
    coach.account,
    editRow('habitTemplates', template.id, { weekdays: [1], reminderTime: '07:00' }),
  );
  await give();
  assert.deepEqual(
    (await readRows(db, client.scope, 'habits')).map((habit) => [
      habit.reminderTime,
      habit.schedules.map((each) => each.weekdays.length),
    ]),
    [['07:00', [7, 1]]],
  );
});

test('an intake goes once answered, a weekly form when coaching ends, and their answers stay', async () => {
  const { coach, client } = await coachAndClient(server);
  for (const everyWeeks of [0, 1]) {
    const { formId, answer } = await saveForm(coach, everyWeeks);
    await giveTemplate(coach, 'checkIn', formId, { clientIds: [client.userId] });
    await client.write(client.scope, createRow('checkInAnswers', answer));
  }
  const asked = async () =>
    (await readRows(db, client.scope, 'checkIns')).map(({ everyWeeks }) => everyWeeks);
  assert.deepEqual(await asked(), [1]);
  await client.api.call(endCoachLink, { clientId: client.userId });
  assert.deepEqual(await asked(), []);
  assert.equal((await readRows(db, client.scope, 'checkInAnswers')).length, 2);
});
