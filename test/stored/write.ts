import { randomUUID } from 'node:crypto';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openSqliteStorage } from '@coached/client/storage/sqlite';
import { dropScope } from '@coached/client/sync/rows';
import { startWorkout } from '@coached/client/workouts/player';
import { commit } from '@coached/dev/demo/step';
import { dailyActivity } from '@coached/domain/activity/activity';
import { acceptInvite, createInvite } from '@coached/domain/coaching/routes';
import { createRow } from '@coached/domain/sync/change';
import { entitiesIn } from '@coached/domain/sync/entities';
import { LIBRARY } from '@coached/domain/sync/scope';
import { toDay } from '@coached/domain/time/day';
import { attemptAsync } from 'es-toolkit';
import { execa } from 'execa';
import project from '../../package.json' with { type: 'json' };
import { allCases, newCast } from '../api/access/cast.ts';
import { say, threadOf } from '../harness/chat.ts';
import { newDisk, openDevice } from '../harness/device.ts';
import { sampleHabit, saveHabit } from '../harness/habits.ts';
import { savePhoto } from '../harness/progress.ts';
import { MONDAY_NOON, startServer } from '../harness/server.ts';
import { giveTemplate, saveForm } from '../harness/templates.ts';
import { sampleDay, saveLog, squatLog } from '../harness/training.ts';
import { exportOf } from '../harness/transfer.ts';

// Writes what this version stores, for stored.test.ts to open in every later one. It needs pg_dump.
const folder = join(import.meta.dirname, 'versions', project.version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });

await using server = await startServer({ now: MONDAY_NOON });
const { db, settings } = server.services;
const cast = await newCast(server);
const { owner, coach } = cast;

// The access cases call every route, which leaves a few rows in nearly every table.
for (const {
  route,
  allowed: [caller],
  input,
  recasts,
} of allCases) {
  if (caller && !recasts && route.method !== 'DELETE' && route !== acceptInvite)
    await attemptAsync(async () => cast[caller].api.call(route, await input(cast, caller)));
}

// What those calls leave empty.
const today = owner.today();
const about = { id: randomUUID(), clientId: owner.userId };
await commit(server.services, coach.account, [
  createRow('clientTags', { ...about, tag: 'Online' }),
  createRow('clientNotes', { ...about, date: today, text: 'Knee' }),
  createRow('dismissals', { ...about, kind: 'missed', mark: '' }),
]);
await commit(server.services, owner.scope, [
  createRow('dailyActivities', dailyActivity('garmin', today, { steps: 8000, sleepMinutes: 450 })),
  createRow('nutritionEntries', {
    id: `myfitnesspal:${today}`,
    date: today,
    source: 'myfitnesspal',
    kcal: 2000,
    proteinG: 120,
    carbsG: 220,
    fatG: 70,
  }),
]);
const invite = await coach.api.call(createInvite, { name: 'Ida Holm' });
await giveTemplate(coach, 'checkIn', (await saveForm(coach)).formId, {
  clientIds: [owner.userId],
  inviteIds: [invite.id],
});

// The rows whose figures the test has worked out by hand.
await saveLog(owner, squatLog('2027-02-22', [[100, 5]], { id: 'first' }));
await saveLog(
  owner,
  squatLog(
    '2027-02-24',
    [
      [105, 6],
      [110, 1],
    ],
    { id: 'second', note: 'Knie tut weh 🦵' },
  ),
);
const days = ['2027-02-26', '2027-02-27', '2027-02-28'].map(toDay);
await saveHabit(server, owner, sampleHabit(days[0], { title: 'Walk' }), days);
await savePhoto(server, owner, { id: 'photo' });
await say(coach, (await threadOf(server, owner)).scope, 'Well lifted');

const disk = newDisk();
const storage = await openSqliteStorage(disk);
const phone = await openDevice(server, owner, { storage });
await phone.sync();
await phone.command((command) =>
  command.create(owner.scope, 'workoutLogs', squatLog('2027-02-26', [[120, 3]], { id: 'unsent' })),
);
await startWorkout(phone, sampleDay('none', { title: 'Under way' }), owner.today());

// Bundled content is left out of both stores, since it is large and comes back by itself.
await storage.write(async () => dropScope(LIBRARY));
await disk.run('vacuum into ?', [join(folder, 'device.sqlite')]);
await writeFile(join(folder, 'export.zip'), await exportOf(server, owner));
for (const entity of entitiesIn('library').toReversed())
  await db.deleteFrom(entity).where('scope', '=', LIBRARY).execute();

const { stdout } =
  await execa`pg_dump --inserts --no-owner --no-privileges --exclude-schema=graphile_worker ${server.databaseUrl}`;
// Comments, and what only psql or only the newest PostgreSQL understands.
const dump = stdout
  .replaceAll(/^(--.*|\\(un)?restrict .*|SET transaction_timeout.*)\n+/gm, '')
  .replaceAll(/;\n\n+/g, ';\n');
await writeFile(join(folder, 'database.sql'), dump);
await cp(settings.mediaFolder, join(folder, 'media'), { recursive: true });
console.log(`Wrote ${folder}`);
