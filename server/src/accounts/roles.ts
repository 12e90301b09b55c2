import type { Role } from '@coached/domain/accounts/profile';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { editRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { union } from 'es-toolkit';
import type { Database } from '../database/schema.ts';
import { commitChanges } from '../sync/commit.ts';
import type { Writer } from '../sync/writer.ts';
import { profileOf } from './users.ts';

export async function requireRole(db: Database, userId: string, role: Role): Promise<void> {
  const { roles } = await profileOf(db, userId);
  if (!roles.includes(role)) throw new Refusal(noAccess);
}

export async function grantRole(writer: Writer, userId: string, role: Role): Promise<void> {
  const { roles } = await profileOf(writer.db, userId);
  const edit = editRow('profiles', userId, { roles: union(roles, [role]) });
  await commitChanges(writer, clientScope(userId), [edit]);
}
