import { email as emailAddress } from '@coached/domain/contract/fields';
import { Refusal } from '@coached/domain/contract/problem';
import { faultIn } from '@coached/domain/contract/validate';
import {
  MAX_ROSTER_CLIENTS,
  MAX_TEXT_BYTES,
  rosterTooLong,
  textTooLarge,
} from '@coached/domain/transfer/limits';
import { unknownFile } from '@coached/domain/transfer/problems';
import type { ImportAnswers, RosterColumns } from '@coached/domain/transfer/questions';
import { mapValues } from 'es-toolkit';
import { sql } from 'kysely';
import { issueInvite } from '../../coaching/invites.ts';
import type { Database } from '../../database/schema.ts';
import type { Writer } from '../../sync/writer.ts';
import { clipped } from '../files/clipped.ts';
import { headOf } from '../files/decoded.ts';
import type { FilePart } from '../files/parts.ts';
import type { Placed, SkippedRow } from '../findings/place.ts';
import { columnNamed } from '../sheets/header.ts';
import { delimiterOf, readLines } from '../sheets/lines.ts';
import { type Planned, previewOf, type Undoing } from './plan.ts';

const ADDRESS = /^[^\s,;|@]+@[^\s,;|@]+$/;
const LONGEST_NAME = 60;
const MOST_COLUMNS = 200;

const HEADINGS = {
  name: /^((client|full|first|given|fore)?name|clientfirstname|client|first)$/,
  lastName: /^((clientlast|last|family|sur)name|last)$/,
  email: /^(client)?email(address)?$/,
};

export interface RosterPlan {
  kind: 'roster';
  clients: { name: string; email: string | null }[];
}

function indexOf(cells: readonly string[], pattern: RegExp): number | null {
  const index = cells.findIndex((cell) => pattern.test(cell));
  return index === -1 ? null : index;
}

function likelyColumns(cells: readonly string[]): RosterColumns {
  const names = cells.map((cell) => columnNamed(cell).name);
  const headed = mapValues(HEADINGS, (pattern) => indexOf(names, pattern));
  return { ...headed, email: headed.email ?? indexOf(cells, ADDRESS) };
}

function beginsRoster(cells: string[]): boolean {
  return Object.values(likelyColumns(cells)).some((index) => index !== null);
}

/** The addresses of a coach's clients and pending clients, and the names of those without one. */
async function knownClients(db: Database, coachId: string): Promise<Set<string>> {
  const { rows } = await sql<{ key: string }>`
    select lower(coalesce(email, name)) as key from invites where coach_id = ${coachId}
    and (used_at is null or code in (select invite_code from coach_links where coach_id = ${coachId} and ended_at is null))
    union
    select email from users join coach_links on client_id = users.id
    where coach_id = ${coachId} and ended_at is null`.execute(db);
  return new Set(rows.map(({ key }) => key));
}

async function readTable(
  part: FilePart,
): Promise<{ headings: string[]; likely: RosterColumns; rows: Placed<string[]>[] }> {
  const delimiter = delimiterOf(await headOf(part), beginsRoster);
  if (!delimiter) throw new Refusal(unknownFile);
  if (part.bytes > MAX_TEXT_BYTES) throw new Refusal(textTooLarge);
  const all: Placed<string[]>[] = [];
  await readLines(part, delimiter, (value, line) => {
    if (all.push({ value, place: { line } }) > 2 * MAX_ROSTER_CLIENTS)
      throw new Refusal(rosterTooLong);
  });

  const start = all.findIndex(({ value }) => beginsRoster(value));
  const first = all[start]?.value ?? [];
  const isHeader = indexOf(first, ADDRESS) === null;
  // Headings in words of the coach's own stand just above the first address. With none, a row stands in.
  const headings = first
    .slice(0, MOST_COLUMNS)
    .map((cell, index) => clipped((!isHeader && all[start - 1]?.value[index]) || cell, 40));
  const rows = all.slice(isHeader ? start + 1 : start);
  if (rows.length > MAX_ROSTER_CLIENTS) throw new Refusal(rosterTooLong);
  return { headings, likely: likelyColumns(first), rows };
}

export async function planRoster(
  db: Database,
  coachId: string,
  part: FilePart,
  answers: ImportAnswers,
): Promise<Planned<RosterPlan>> {
  const { headings, likely, rows } = await readTable(part);
  const columns = answers.columns ?? likely;
  const known = await knownClients(db, coachId);
  const clients: RosterPlan['clients'] = [];
  const skipped: SkippedRow[] = [];

  for (const { value: cells, place } of rows) {
    const given = mapValues(columns, (index) => cells[index ?? -1] ?? '');
    const address = given.email.toLowerCase() || null;
    const name = clipped(`${given.name} ${given.lastName}`.trim() || given.email, LONGEST_NAME);
    const key = address ?? name.toLowerCase();
    if (!name) skipped.push({ ...place, reason: 'noName' });
    else if (address && faultIn(emailAddress, address)) skipped.push({ ...place, reason: 'email' });
    else if (known.has(key)) skipped.push({ ...place, reason: 'duplicate' });
    else clients.push({ name, email: address });
    known.add(key);
  }
  return {
    plan: { kind: 'roster', clients },
    preview: previewOf({
      counts: { clients: clients.length },
      skipped,
      roster: { headings, columns, clients },
    }),
  };
}

export async function storeRoster(
  { db, now }: Writer,
  coachId: string,
  { clients }: RosterPlan,
): Promise<Undoing> {
  const inviteIds: string[] = [];
  for (const client of clients) inviteIds.push((await issueInvite(db, coachId, now, client)).id);
  return { inviteIds };
}
