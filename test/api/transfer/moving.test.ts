import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '@coached/dev/demo/demo';
import { assignTemplate } from '@coached/domain/coaching/assignment';
import { acceptInvite } from '@coached/domain/coaching/routes';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { createRow } from '@coached/domain/sync/change';
import { accountScope } from '@coached/domain/sync/scope';
import { addDays, dayIn, toDay } from '@coached/domain/time/day';
import { DAY_MS } from '@coached/domain/time/instant';
import { undoImport } from '@coached/domain/transfer/routes';
import { profileOf } from '@coached/server/accounts/users';
import { pendingClientsOf } from '@coached/server/coaching/invites';
import { readRows } from '@coached/server/sync/read';
import { mapValues, omitBy, sortBy, uniq } from 'es-toolkit';
import { assignMeals, ownTemplate } from '../../harness/nutrition.ts';
import { coachAndClient, middayZone, newPerson, signedInAs } from '../../harness/people.ts';
import { eventually } from '../../harness/providers.ts';
import { startServer } from '../../harness/server.ts';
import { serverForFile } from '../../harness/suite.ts';
import { enroll } from '../../harness/training.ts';
import { exportOf, importFile, previewFile, unzip } from '../../harness/transfer.ts';

const server = await serverForFile({ withProviders: { timezone: 'UTC' } });
const { services } = server;
const { db } = services;
const demo = await loadDemo(services, 'UTC');

/**
 * A whole export, but for what belongs to its server: the `other` folders, the ids of people, and
 * the tie to a coach. A picture is encoded again on arrival, so a file counts by its name.
 */
async function contentsOf(zip: Buffer) {
  const files = omitBy(await unzip(zip), (_, name) => name.includes('/other/'));
  const rowsIn = (name: string) => JSON.parse(String(files[`records/${name}.json`] ?? '[]'));
  const [{ id: userId, coachId, threadId }] = rowsIn('client/profiles');
  const people = [{ id: userId, name: 'me' }, ...rowsIn('account/clients')];
  const tie = `(${coachId ?? 'nobody'}|${threadId ?? 'nobody'})[\\w/-]*`;

  return mapValues(
    files,
    (content, file) =>
      file.startsWith('media/') ||
      people
        .reduce((text, { id, name }) => text.replaceAll(id, name), String(content))
        .replaceAll(new RegExp(`(?<=:)"${tie}"`, 'g'), 'null')
        .replaceAll(new RegExp(tie, 'g'), '')
        .replace(/"exportedAt": ".+"/, ''),
  );
}

test('an export, imported on another server and exported again, holds the same, and can be undone', async () => {
  await using elsewhere = await startServer({ now: server.clock() });
  const coach = await signedInAs(server, demo.coachId);
  const [{ id: inviteId }] = await pendingClientsOf(db, coach.userId);
  const [{ id: templateId }] = await readRows(db, accountScope(coach.userId), 'habitTemplates');
  await coach.api.call(assignTemplate, {
    kind: 'habit',
    templateId,
    startDate: toDay('2027-04-01'),
    clientIds: [],
    inviteIds: [inviteId],
  });

  for (const person of [coach, await signedInAs(server, demo.members[0].id)]) {
    const zip = await exportOf(server, person);
    const arrival = await newPerson(elsewhere, person === coach ? 'coach' : 'client');
    const { id, state } = await importFile(elsewhere, arrival, zip);
    assert.equal(state, 'done');
    assert.deepEqual((await previewFile(elsewhere, arrival, zip)).preview?.tallies, []);

    const held = async () => contentsOf(await exportOf(elsewhere, arrival));
    const [sent, arrived] = [await contentsOf(zip), await held()];
    assert.deepEqual(Object.keys(arrived), Object.keys(sent));
    for (const name of Object.keys(sent))
      assert.deepEqual({ [name]: arrived[name] }, { [name]: sent[name] });

    await arrival.api.call(undoImport, { id });
    assert.deepEqual(
      Object.keys(await held()).filter((name) => name.startsWith('records')),
      ['records/client/profiles.json'],
    );
  }
});

async function exportOfCoachWithNote() {
  const { coach, client } = await coachAndClient(server);
  await coach.write(
    coach.account,
    createRow('clientNotes', {
      id: 'note',
      clientId: client.userId,
      date: coach.today(),
      text: 'Knee',
    }),
  );
  return exportOf(server, coach);
}

test("a coach's export makes a coach, whose notes reach each client who joins again", async () => {
  const arrival = await newPerson(server, 'client');
  await importFile(server, arrival, await exportOfCoachWithNote());
  const { clients, pending } = await arrival.api.call(getDashboard, {});
  assert.deepEqual([clients, pending.map(({ name }) => name)], [[], ['Robin Client']]);

  const robin = await newPerson(server, 'client');
  await robin.api.call(acceptInvite, { code: pending[0].code });
  await eventually(async () =>
    assert.partialDeepStrictEqual(await readRows(db, arrival.account, 'clientNotes'), [
      { clientId: robin.userId, text: 'Knee' },
    ]),
  );
});

test("an export makes no coach of someone whom the operator's list leaves out", async () => {
  await using elsewhere = await startServer({
    now: server.clock(),
    environment: { COACH_EMAILS: '@gym.test' },
  });
  const arrival = await newPerson(elsewhere, 'client');
  const { state, preview } = await importFile(elsewhere, arrival, await exportOfCoachWithNote());

  assert.deepEqual(
    [state, preview?.skipped.map(({ reason }) => reason)],
    ['done', ['notCoach', 'otherPerson']],
  );
  assert.deepEqual((await profileOf(elsewhere.services.db, arrival.userId)).roles, ['client']);
  assert.deepEqual(await pendingClientsOf(elsewhere.services.db, arrival.userId), []);
});

test("where both sides have plans running, the export's program is paused and its meal plan ends", async () => {
  async function following() {
    const person = await newPerson(server, 'client');
    await enroll(person);
    await assignMeals(person, await ownTemplate(server, person), person);
    return person;
  }
  const [zip, firstDay] = [
    await exportOf(server, await following()),
    dayIn(middayZone(server.clock()), server.clock()),
  ];
  server.clock.advance(2 * DAY_MS);
  const arrival = await following();

  assert.equal((await importFile(server, arrival, zip)).state, 'done');

  const programs = sortBy(await readRows(db, arrival.scope, 'enrollments'), ['startDate']);
  assert.deepEqual(
    programs.map(({ state }) => state),
    ['paused', 'active'],
  );
  const coming = (await readRows(db, arrival.scope, 'scheduledWorkouts')).filter(
    ({ date }) => date && date >= arrival.today(),
  );
  assert.deepEqual(uniq(coming.map(({ enrollmentId }) => enrollmentId)), [programs[1].id]);
  assert.deepEqual(
    sortBy(await readRows(db, arrival.scope, 'mealPlans'), ['startDate']).map(
      ({ endDate }) => endDate,
    ),
    [addDays(firstDay, 1), null],
  );
});
