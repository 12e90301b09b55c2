import assert from 'node:assert/strict';
import { test } from 'node:test';
import { roundOn } from '@coached/domain/checkins/check-in';
import { countTemplateCopies, publishTemplate } from '@coached/domain/coaching/assignment';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { createRow, editRow } from '@coached/domain/sync/change';
import { DAY_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { coachAndClient } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import { giveTemplate, sampleHabitTemplate, saveForm } from '../../harness/templates.ts';

const server = await serverForFile();
const { db } = server.services;

test("publishing a habit brings the coach's edits, and leaves the client's own reminder time", async () => {
  const { coach, client } = await coachAndClient(server);
  const template = sampleHabitTemplate();
  const which = { kind: 'habit', templateId: template.id } as const;
  const behind = async () => (await coach.api.call(countTemplateCopies, which)).behind;
  await coach.write(coach.account, createRow('habitTemplates', template));
  await giveTemplate(coach, 'habit', template.id, { clientIds: [client.userId] });
  server.clock.advance(DAY_MS);

  await client.write(client.scope, editRow('habits', template.id, { reminderTime: '06:00' }));
  assert.equal(await behind(), 0);
  await coach.write(
    coach.account,
    editRow('habitTemplates', template.id, { title: 'Walk', weekdays: [1] }),
  );
  assert.equal(await behind(), 1);
  await coach.api.call(publishTemplate, which);

  const [{ title, reminderTime, schedules }] = await readRows(db, client.scope, 'habits');
  assert.deepEqual(
    [title, reminderTime, schedules.map(({ weekdays }) => weekdays.length), await behind()],
    ['Walk', '06:00', [7, 1], 0],
  );

  await client.api.call(endCoachLink, { clientId: client.userId });
  assert.deepEqual(await coach.api.call(countTemplateCopies, which), { clients: 0, behind: 0 });
});

test('publishing a check-in brings its questions, and an answered round stays answered', async () => {
  const { coach, client } = await coachAndClient(server);
  const { formId, answer } = await saveForm(coach);
  const which = { kind: 'checkIn', templateId: formId } as const;
  await giveTemplate(coach, 'checkIn', formId, { clientIds: [client.userId] });
  await client.write(client.scope, createRow('checkInAnswers', answer));
  assert.deepEqual(await coach.api.call(countTemplateCopies, which), { clients: 1, behind: 0 });
  server.clock.advance(3 * DAY_MS);

  await coach.write(coach.account, editRow('checkInQuestions', `${formId}:q`, { label: 'Mood' }));
  await coach.api.call(publishTemplate, which);

  const [checkIn] = await readRows(db, client.scope, 'checkIns');
  assert.deepEqual(
    [checkIn.questions[0].label, roundOn(checkIn, client.today())?.id],
    ['Mood', answer.id],
  );
});
