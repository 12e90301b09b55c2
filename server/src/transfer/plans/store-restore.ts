import { type Profile, profiles } from '@coached/domain/accounts/profile';
import { type Change, deleteRow, editRow } from '@coached/domain/sync/change';
import type { EntityName } from '@coached/domain/sync/entities';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { dayIn } from '@coached/domain/time/day';
import { pick, sortBy, union } from 'es-toolkit';
import { profileOf } from '../../accounts/users.ts';
import { settlePrivateRows } from '../../dashboard/private-rows.ts';
import { commitChanges } from '../../sync/commit.ts';
import type { Writer } from '../../sync/writer.ts';
import { OWN_SCOPES, type OwnKind } from '../archive/layout.ts';
import type { Undoing } from './plan.ts';
import { storeClients } from './restore-clients.ts';
import type { ArchivePlan } from './restore.ts';
import { programsGivingWay } from './running-plans.ts';

/** Steps must not tick habits afresh, nor logs earn badges afresh. */
const RESTORED_FIRST = new Set<EntityName>(['dailyActivities', 'badges']);

/** Gives the change that puts it back. That leaves the roles, since clients may have joined by then. */
async function restoreProfile(writer: Writer, before: Profile, exported: Profile): Promise<Change> {
  const editable = profiles.writes?.edit ?? [];
  const roles = union(exported.roles, before.roles);
  await commitChanges(writer, clientScope(before.id), [
    editRow('profiles', before.id, { ...pick(exported, editable), roles }),
  ]);
  return editRow('profiles', before.id, pick(before, editable));
}

/** The effects of a coach's content reach their clients' rows, which an import must not. */
export function withoutEffects(writer: Writer): Writer {
  return { ...writer, effects: {} };
}

export async function storeRestore(
  writer: Writer,
  userId: string,
  plan: ArchivePlan,
): Promise<Undoing> {
  const home = clientScope(userId);
  const profile = await profileOf(writer.db, userId);
  const undoing: Record<OwnKind, Change[]> = { account: [], client: [] };
  if (plan.profile) undoing.client.push(await restoreProfile(writer, profile, plan.profile));
  await storeClients(writer, userId, plan.clients);

  const givingWay = await programsGivingWay(
    writer.db,
    home,
    plan.tables,
    dayIn(profile.timezone, writer.now),
  );
  await commitChanges(writer, home, givingWay.own);

  for (const { kind, entity, rows } of sortBy(plan.tables, [
    (table) => !RESTORED_FIRST.has(table.entity),
  ])) {
    const creates = rows.map(({ value }): Change => ({
      kind: 'create',
      entity,
      id: value.id,
      row: value,
    }));
    await commitChanges(
      kind === 'account' ? withoutEffects(writer) : writer,
      OWN_SCOPES[kind](userId),
      [...creates, ...givingWay.imported.filter((change) => change.entity === entity)],
    );
    for (const { id } of creates) undoing[kind].push(deleteRow(entity, id));
  }
  // A client may have gone since the preview.
  await settlePrivateRows(writer, accountScope(userId));
  return { ...undoing, inviteIds: plan.clients.map(({ id }) => id) };
}
