import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { validate } from '@coached/domain/contract/validate';
import { deleteRow } from '@coached/domain/sync/change';
import { getImport, listImports, undoImport } from '@coached/domain/transfer/routes';
import { setCount, workoutLogs } from '@coached/domain/workouts/log';
import { readRow, readRows } from '@coached/server/sync/read';
import { sortBy } from 'es-toolkit';
import { execaNode } from 'execa';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { confirmFile, importFile, previewFile, STRONG_CSV } from '../../harness/transfer.ts';

const server = await serverForFile();
const { db, settings } = server.services;
const KG = { weightUnit: 'kg' } as const;

test("an import sets last time and bests without counting as new ones, in the user's zone", async () => {
  const person = await newPerson(server, 'client', { timezone: 'America/New_York' });
  const asking = await previewFile(server, person, STRONG_CSV);
  assert.equal((await refusalOf(confirmFile(person, asking))).code, 'questions-open');

  const ready = await previewFile(server, person, STRONG_CSV, KG);
  assert.deepEqual(await readRows(db, person.scope, 'workoutLogs'), []);
  const garageRow = ready.preview.exercises.find(({ name }) => name === 'Garage Row');
  validate(
    getImport.output,
    await confirmFile(person, ready, [{ id: garageRow.id, exerciseId: 'barbell-row' }]),
  );

  const [log] = sortBy(await readRows(db, person.scope, 'workoutLogs'), ['date']);
  assert.partialDeepStrictEqual(validate(workoutLogs.schema, log), {
    startedAt: '2024-05-06T22:04:21.000Z',
    exercises: [{ exerciseId: 'bench-press' }, { exerciseId: 'barbell-row', name: 'Barbell row' }],
  });
  assert.partialDeepStrictEqual(await readRow(db, person.scope, 'exerciseRecords', 'bench-press'), {
    bests: [{ kind: 'maxWeight', value: 102.5 }],
    lastSets: [{ weightKg: 102.5, reps: 8 }],
    newBestCount: 0,
  });
  assert.deepEqual(
    (await readRows(db, person.scope, 'exercises')).map(({ name }) => name),
    ['Belt Squat Thing'],
  );
});

test('an overlapping file adds only what is new, and undoing it takes back only that', async () => {
  const person = await newPerson(server, 'client');
  const titles = async () =>
    (await readRows(db, person.scope, 'workoutLogs')).map(({ title }) => title).toSorted();
  const first = await importFile(server, person, STRONG_CSV, KG);
  const resaved = STRONG_CSV.replaceAll('2024-05-06 18:04:21', '2024/5/6 18:04');
  const second = await importFile(
    server,
    person,
    `${resaved}soon,Arms,5m,Curl,1,10,5,0,0,,,\n2024-06-01 10:00:00,Arms,5m,Curl,1,10,5,0,0,,,\n`,
    KG,
  );
  assert.partialDeepStrictEqual(second.preview.skipped, [
    { reason: 'date', lines: [8] },
    { reason: 'duplicate', lines: [2, 7] },
  ]);
  assert.deepEqual(await titles(), ['Arms', 'Chest, back', 'Legs']);

  await person.api.call(undoImport, { id: second.id });
  assert.deepEqual(await titles(), ['Chest, back', 'Legs']);
  await person.api.call(undoImport, { id: first.id });
  for (const entity of ['workoutLogs', 'exerciseRecords', 'exercises'] as const)
    assert.deepEqual(await readRows(db, person.scope, entity), []);
  await importFile(server, person, STRONG_CSV, KG);
  assert.deepEqual(await titles(), ['Chest, back', 'Legs']);
});

test('one workout is stored once, with commas, with semicolons and beside a bad row, which is named', async () => {
  const person = await newPerson(server, 'client');
  const row = (reps: string) =>
    `2024-05-06 18:00:00,Legs,47m,Squat (Barbell),1,60,${reps},0,0,,,\n`;
  const sheet = `${STRONG_CSV.split('\n')[0]}\n${row('8.0')}${row('7.0')}`;

  await importFile(server, person, sheet, KG);
  await importFile(server, person, sheet.replaceAll(',', ';'), KG);
  const { preview } = await importFile(server, person, sheet + row('many'), KG);

  assert.partialDeepStrictEqual(preview?.skipped, [{ reason: 'number', lines: [4] }]);
  assert.deepEqual((await readRows(db, person.scope, 'workoutLogs')).map(setCount), [2]);
});

test('a file restores a deleted weigh-in, and undoing a correction puts the old value back', async () => {
  const person = await newPerson(server, 'client');
  const weighIn = (kg: number) =>
    importFile(server, person, `Date,Weight (kg)\n2024-01-01,${kg}\n`);
  const weights = async () =>
    (await readRows(db, person.scope, 'measurements')).map(({ weightKg }) => weightKg);
  await weighIn(70);
  await person.write(person.scope, deleteRow('measurements', 'spreadsheet:2024-01-01'));
  await weighIn(70);
  const { id } = await weighIn(71);
  assert.deepEqual(await weights(), [71]);
  await person.api.call(undoImport, { id });
  assert.deepEqual(await weights(), [70]);
});

test("a coach's roster becomes pending clients, once each", async () => {
  const { coach, client } = await coachAndClient(server);
  const roster = `Vorname;Nachname;Post\nIda;Holm;IDA@example.test\nOtto;Berg;otto@\nRobin;Client;${client.email}\nUma;Rao;\n`;
  const answers = { columns: { name: 0, lastName: 1, email: 2 } };
  const pending = () =>
    db
      .selectFrom('invites')
      .select(['name', 'email'])
      .where('coachId', '=', coach.userId)
      .where('usedAt', 'is', null)
      .orderBy('name')
      .execute();

  assert.equal(
    (await previewFile(server, client, roster)).problem?.key,
    'transfer.problems.unknown',
  );
  const { id, preview } = await importFile(server, coach, roster, answers);
  assert.deepEqual(preview.skipped, [
    { reason: 'email', lines: [3] },
    { reason: 'duplicate', lines: [4] },
  ]);
  await importFile(server, coach, roster, answers);
  assert.deepEqual(await pending(), [
    { name: 'Ida Holm', email: 'ida@example.test' },
    { name: 'Uma Rao', email: null },
  ]);
  await coach.api.call(undoImport, { id });
  assert.deepEqual(await pending(), []);
});

test("an operator's import is the user's to see, and needs only the database and the media folder", async () => {
  const person = await newPerson(server, 'client');
  const path = join(settings.mediaFolder, 'strong.csv');
  await writeFile(path, STRONG_CSV);
  const env = { DATABASE_URL: settings.databaseUrl, MEDIA_FOLDER: settings.mediaFolder };
  const { stdout } = await execaNode(
    new URL('../../../server/src/admin.ts', import.meta.url),
    ['import', path, '--email', person.email, '--unit', 'lb'],
    { env },
  );
  assert.deepEqual(JSON.parse(stdout).imported, { workouts: 2, sets: 4 });
  assert.partialDeepStrictEqual(await person.api.call(listImports, {}), {
    imports: [{ name: 'strong.csv', state: 'done' }],
  });
});
