import {
  difference,
  intersection,
  isEqual,
  isUndefined,
  keyBy,
  omit,
  omitBy,
  pick,
  sortBy,
} from 'es-toolkit';
import { record, rowId } from '../contract/fields.ts';
import { faultIn } from '../contract/validate.ts';
import { defineAction } from '../sync/action.ts';
import { editRow } from '../sync/change.ts';
import { prescription, type Prescription } from './prescription.ts';
import { dayContent } from './program.ts';

function differingFields(
  before: Record<string, unknown>,
  after: Record<string, unknown>,
): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (field) => !isEqual(before[field], after[field]),
  );
}

/** Makes to `current` the changes that led from `before` to `after`, and no others. */
export function withDifference<Fields extends Record<string, unknown>>(
  current: Fields,
  before: Partial<NoInfer<Fields>>,
  after: Partial<NoInfer<Fields>>,
): Fields {
  const changed = differingFields(before, after);
  // Only optional fields can be missing from `after`.
  return omitBy({ ...omit(current, changed), ...pick(after, changed) }, isUndefined) as Fields;
}

function idsOf(items: readonly Prescription[]): string[] {
  return items.map(({ id }) => id);
}

const ORDER = 'order of items';

function partOf(itemId: string, field: string): string {
  return `${field} of ${itemId}`;
}

/** What an edit of a day's exercises competes for: their order, and single fields of each. */
export function editedParts(
  before: readonly Prescription[],
  after: readonly Prescription[],
): string[] {
  const was = keyBy(before, ({ id }) => id);
  const fields = after.flatMap((item) =>
    differingFields(was[item.id] ?? item, item).map((field) => partOf(item.id, field)),
  );
  const [from, to] = [idsOf(before), idsOf(after)];
  return isEqual(intersection(to, from), intersection(from, to)) ? fields : [...fields, ORDER];
}

/** `withDifference` for a day's exercises. It leaves alone the parts that were `lost` to a later edit. */
export function mergeItems(
  current: readonly Prescription[],
  before: readonly Prescription[],
  after: readonly Prescription[],
  lost: readonly string[] = [],
): Prescription[] {
  const [was, now] = [keyBy(before, ({ id }) => id), keyBy(after, ({ id }) => id)];
  const merged = current.flatMap((item) => {
    const [from, to] = [was[item.id], now[item.id]];
    if (!from || !to) return from ? [] : item;
    const isLost = (field: string): boolean => lost.includes(partOf(item.id, field));
    const won = (fields: Prescription): Partial<Prescription> =>
      omitBy(fields, (_, field) => isLost(field));
    const both = withDifference(item, won(from), won(to));
    if (!faultIn(prescription, both)) return both;
    return differingFields(from, to).some(isLost) ? item : to;
  });

  const order = idsOf(after);
  const isReordered = difference(editedParts(before, after), lost).includes(ORDER);
  for (const [index, item] of after.entries()) {
    if (!idsOf(before).includes(item.id) && !idsOf(merged).includes(item.id))
      merged.splice(index, 0, item);
  }
  return isReordered
    ? sortBy(merged, [({ id }) => (order.includes(id) ? order.indexOf(id) : Infinity)])
    : merged;
}

export const reviseItems = defineAction({
  summary: "Change the exercises of a program's day, keeping what other devices changed meanwhile",
  input: record({
    programId: rowId,
    dayId: rowId,
    before: dayContent.items,
    after: dayContent.items,
  }),
  by: ['owner'],
  scopes: ['account'],
  reads: ['programDays'],
  rowIds: ({ dayId }) => [dayId],
  subject: ({ programId }) => programId,
  contests: ({ dayId: id, before, after }) => ({
    entity: 'programDays',
    id,
    parts: editedParts(before, after),
  }),
  run: ({ programDays: days }, { dayId, before, after }, lost) =>
    days
      .filter(({ id }) => id === dayId)
      .map(({ items }) =>
        editRow('programDays', dayId, { items: mergeItems(items, before, after, lost) }),
      ),
});
