import assert from 'node:assert/strict';
import { test } from 'node:test';
import { library } from '@coached/content/library';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { loadLibrary } from '@coached/server/library/load';
import { readRow, readRows } from '@coached/server/sync/read';
import { newPerson } from '../../harness/people.ts';
import { startServer } from '../../harness/server.ts';
import {
  enroll,
  FOUNDATIONS,
  sampleDay,
  sampleProgram,
  saveLog,
  squatLog,
} from '../../harness/training.ts';

test("new content changes the library, and leaves a client's plan and logs and a coach's copy alone", async () => {
  await using server = await startServer();
  const { db } = server.services;
  const [client, coach] = [await newPerson(server, 'client'), await newPerson(server, 'coach')];
  await enroll(client);
  await saveLog(client, squatLog('2026-01-05T10:00:00.000Z', [[60, 5]]));
  const [account, copy] = [accountScope(coach.userId), sampleProgram()];
  await coach.write(account, createRow('programs', copy));
  await coach.write(account, createRow('programDays', sampleDay(copy.id)));
  const theirs = () =>
    Promise.all([
      readRows(db, client.scope, 'scheduledWorkouts'),
      readRows(db, client.scope, 'exercises'),
      readRows(db, client.scope, 'workoutLogs'),
      readRows(db, account, 'programDays'),
    ]);
  const before = await theirs();

  await loadLibrary(server.services, {
    ...library,
    exercises: library.exercises?.map((each) => ({ ...each, name: `New ${each.name}` })),
    programDays: library.programDays?.filter(({ programId }) => programId !== FOUNDATIONS),
  });

  assert.equal((await readRow(db, LIBRARY, 'exercises', 'back-squat'))?.name, 'New Back squat');
  assert.equal(await readRow(db, LIBRARY, 'programDays', `${FOUNDATIONS}-w1-d1`), undefined);
  assert.ok(before.every((rows) => rows.length > 0));
  assert.deepEqual(await theirs(), before);
});
