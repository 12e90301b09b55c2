import { randomUUID } from 'node:crypto';
import { loadDemo } from '@coached/dev/demo/demo';
import { commit } from '@coached/dev/demo/step';
import { createInvite } from '@coached/domain/coaching/routes';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { startSession } from '@coached/server/accounts/sessions';
import { accountRows } from '../harness/nutrition.ts';
import { apiOf, newPerson } from '../harness/people.ts';
import type { TestServer } from '../harness/server.ts';
import { previewFile, STRONG_CSV } from '../harness/transfer.ts';

export type World = Awaited<ReturnType<typeof buildWorld>>;

/** Loads the demo, and gives its people's sessions and a row for each screen that shows one. */
export async function buildWorld(server: TestServer, timezone: string) {
  const { services } = server;
  const { db } = services;
  const { coachId, members } = await loadDemo(services, timezone);
  const signIn = async (userId: string) => ({
    userId,
    email: 'demo@example.test',
    token: await startSession(services, userId),
  });
  const coach = await signIn(coachId);
  const client = await signIn(members[0].id);
  const newcomer = await newPerson(server, 'client', { onboarded: false, timezone });
  const loner = await newPerson(server, 'client', { timezone });

  const { recipes: recipe } = accountRows(randomUUID());
  await commit(services, accountScope(client.userId), [createRow('recipes', recipe)]);

  const rows = (table, match = {}) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(match))
      .orderBy('id')
      .execute();
  const own = (table, match = {}) => rows(table, { scope: clientScope(client.userId), ...match });
  const idOf = async (found, nth = 0) => (await found).at(nth).id;

  return {
    serverUrl: server.url,
    clockOffsetMs: Date.parse(server.clock()) - Date.now(),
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
      planned: await idOf(own('scheduledWorkouts', { date: members[0].today })),
      post: await idOf(rows('posts', { authorId: client.userId })),
      recipe: recipe.id,
      thread: await idOf(rows('coachLinks', { clientId: client.userId })),
    },
  };
}
