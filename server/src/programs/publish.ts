import { claimsToCoach } from '@coached/domain/coaching/assignment';
import { Refusal } from '@coached/domain/contract/problem';
import { trainingDays } from '@coached/domain/programs/program';
import { republish, revisionOf } from '@coached/domain/programs/publish';
import { emptyProgram, type Follower } from '@coached/domain/programs/routes';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { addDays, dayIn } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import { completedIds } from '@coached/domain/workouts/log';
import { forEachAsync } from 'es-toolkit';
import { sql } from 'kysely';
import { todayOf } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow, readRows } from '../sync/read.ts';
import { writeAs, type Writer } from '../sync/writer.ts';
import { type ProgramSource, readProgram } from './source.ts';

const CLIENTS_AT_ONCE = 3;

/** Gives each coached client's plan of this program that still has workouts to come, or is paused. */
export async function followersOf(
  db: Database,
  coachId: string,
  programId: string,
  now: Instant,
): Promise<Follower[]> {
  // No zone is more than a day behind UTC, and the rule itself goes by the client's own day.
  const since = addDays(dayIn('UTC', now), -1);
  const { rows } = await sql<Follower>`
    select client.id as client_id, plan.id as enrollment_id, revision
    from profiles client join enrollments plan using (scope)
    where coach_id = ${coachId} and assigned_by = ${coachId} and program_id = ${programId} and exists (
      select from scheduled_workouts
      where scope = plan.scope and enrollment_id = plan.id
        and (date >= ${since} and state <> 'abandoned' or date is null and state = 'paused')
    )`.execute(db);
  return rows;
}

async function updatePlan(
  writer: Writer,
  { clientId, enrollmentId }: Follower,
  source: ProgramSource,
  revision: string,
): Promise<void> {
  const { db, now } = writer;
  const scope = clientScope(clientId);
  const enrollment = await readRow(db, scope, 'enrollments', enrollmentId);
  if (!enrollment) return;
  const workouts = await readRows(db, scope, 'scheduledWorkouts', {
    field: 'enrollmentId',
    anyOf: [enrollmentId],
  });
  const logs = await readRows(db, scope, 'workoutLogs', {
    field: 'scheduledWorkoutId',
    anyOf: workouts.map(({ id }) => id),
  });
  const today = await todayOf(db, clientId, now);
  await commitChanges(writer, scope, [
    ...source.exercises.map((exercise) => createRow('exercises', exercise)),
    ...republish({ enrollment, workouts, doneIds: completedIds(logs), today }, source, revision),
  ]);
}

export async function publish(
  services: Services,
  coachId: string,
  programId: string,
): Promise<void> {
  const source = await readProgram(services.db, coachId, programId);
  if (trainingDays(source.program, source.days).length === 0) throw new Refusal(emptyProgram);
  const revision = revisionOf(source.program, source.days);
  const behind = (await followersOf(services.db, coachId, programId, services.clock())).filter(
    (each) => each.revision !== revision,
  );
  // Each client in a transaction of their own, so that nobody's logging waits long. A repeat passes over those who are done.
  await forEachAsync(
    behind,
    async (follower) => {
      const claims = claimsToCoach({ clientIds: [follower.clientId] });
      await writeAs(services, { userId: coachId, claims }, (writer) =>
        updatePlan(writer, follower, source, revision),
      );
    },
    { concurrency: CLIENTS_AT_ONCE },
  );
}
