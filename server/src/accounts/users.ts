import type { Profile, Role } from '@coached/domain/accounts/profile';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { createRow } from '@coached/domain/sync/change';
import { clientScope, ownScopes } from '@coached/domain/sync/scope';
import { type Day, dayIn } from '@coached/domain/time/day';
import { type Instant, toInstant } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import type { Database } from '../database/schema.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow } from '../sync/read.ts';
import { type WriterServices, writeScopes } from '../sync/writer.ts';

export interface NewUser {
  email: string;
  role: Role;
  timezone: string;
}

/** The first profile is only defaults, so any answer beats it, whatever a device's clock says. */
const BEFORE_ANY_EDIT = toInstant(0);

function firstProfile(id: string, { email, role, timezone }: NewUser): Profile {
  return {
    id,
    displayName: email.replace(/@.*/, '').slice(0, 30),
    pictureKey: null,
    roles: [role],
    units: 'metric',
    goal: null,
    level: null,
    timezone,
    firstWeekday: 1,
    coachId: null,
    threadId: null,
    onboarded: false,
  };
}

export function createUser(services: WriterServices, user: NewUser): Promise<string> {
  return services.db.transaction().execute(async (db) => {
    const id = newId();
    await db
      .insertInto('users')
      .values({ id, email: user.email, createdAt: services.clock() })
      .execute();
    const scopes = ownScopes(id).map((scope) => ({ id: scope, ownerId: id }));
    await db.insertInto('scopes').values(scopes).execute();
    const profile = createRow('profiles', firstProfile(id, user));
    await writeScopes({ ...services, db }, [clientScope(id)], (writer) =>
      commitChanges(writer, clientScope(id), [profile], BEFORE_ANY_EDIT),
    );
    return id;
  });
}

export async function findUserId(db: Database, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

export async function emailOf(db: Database, userId: string): Promise<string> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return email;
}

export async function profileOf(db: Database, userId: string): Promise<Profile> {
  const profile = await readRow(db, clientScope(userId), 'profiles', userId);
  if (!profile) throw new Refusal(noAccess);
  return profile;
}

export async function todayOf(db: Database, userId: string, now: Instant): Promise<Day> {
  return dayIn((await profileOf(db, userId)).timezone, now);
}
