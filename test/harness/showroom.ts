import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { loadDemo } from '@coached/dev/demo/demo';
import { commit } from '@coached/dev/demo/step';
import { createInvite } from '@coached/domain/coaching/routes';
import { createRow } from '@coached/domain/sync/change';
import type { EntityName } from '@coached/domain/sync/entities';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addDays } from '@coached/domain/time/day';
import { startSession } from '@coached/server/accounts/sessions';
import type { Tables } from '@coached/server/database/schema';
import { sql } from 'kysely';
import { accountRows } from './nutrition.ts';
import { apiOf, newPerson } from './people.ts';
import type { TestServer } from './server.ts';
import { previewFile, STRONG_CSV } from './transfer.ts';

export type Showroom = Awaited<ReturnType<typeof buildShowroom>>;

/** Loads the demo, and gives its people's sessions and a row for each screen that shows one. */
export async function buildShowroom(server: TestServer, timezone: string) {
  const { services } = server;
  const { db } = services;
  const {
    coachId,
    members: [ana],
  } = await loadDemo(services, timezone);
  assert.ok(ana);
  const signIn = async (userId: string) => ({
    userId,
    email: 'demo@example.test',
    token: await startSession(services, userId),
  });
  const coach = await signIn(coachId);
  const client = await signIn(ana.id);
  const newcomer = await newPerson(server, 'client', { onboarded: false, timezone });
  const loner = await newPerson(server, 'client', { timezone });

  const { recipes: recipe } = accountRows(randomUUID());
  await commit(services, accountScope(client.userId), [createRow('recipes', recipe)]);

  const rows = (table: keyof Tables, match: Record<string, unknown> = {}) =>
    db
      .selectFrom(sql.table(table).$castTo<{ id: string }>().as('row'))
      .select('id')
      .where((eb) => eb.and(match))
      .orderBy('id')
      .execute();
  const own = (table: EntityName, match = {}) =>
    rows(table, { scope: clientScope(client.userId), ...match });
  const idOf = async (found: Promise<{ id: string }[]>, nth = 0) =>
    (await found).at(nth)?.id ?? assert.fail('The demo has no such row');

  return {
    serverUrl: server.url,
    clockOffsetMs: Date.parse(server.clock()) - Date.now(),
    yesterday: addDays(ana.today, -1),
    accounts: {
      coach,
      client,
      newcomer: await signIn(newcomer.userId),
      loner: await signIn(loner.userId),
    },
    invite: await apiOf(server, coach).call(createInvite, { name: 'Ida Holm' }),
    ids: {
      answer: await idOf(own('checkInAnswers'), -1),
      checkIn: await idOf(own('checkIns')),
      community: await idOf(rows('communities')),
      enrollment: await idOf(own('enrollments', { state: 'active' })),
      form: await idOf(rows('checkInForms')),
      habit: await idOf(own('habits')),
      habitTemplate: await idOf(rows('habitTemplates')),
      import: (await previewFile(server, { api: apiOf(server, client) }, STRONG_CSV)).id,
      log: await idOf(own('workoutLogs', { title: 'Squat and bench' }), -1),
      photo: await idOf(own('progressPhotos')),
      laterPhoto: await idOf(own('progressPhotos'), -1),
      planned: await idOf(own('scheduledWorkouts', { date: ana.today })),
      post: await idOf(rows('posts', { authorId: client.userId })),
      recipe: recipe.id,
      thread: await idOf(rows('coachLinks', { clientId: client.userId })),
    },
  };
}
