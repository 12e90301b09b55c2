import { intersection, isEqual, isUndefined, keyBy, omit, omitBy, pick, sortBy } from 'es-toolkit';
import { record, rowId } from '../contract/fields.ts';
import { faultIn } from '../contract/validate.ts';
import { defineAction } from '../sync/action.ts';
import { editRow } from '../sync/change.ts';
import { prescription, type Prescription } from './prescription.ts';
import { dayContent } from './program.ts';

/** Makes to `current` the changes that led from `before` to `after`, and no others. */
export function withDifference<Fields extends Record<string, unknown>>(
  current: Fields,
  before: Partial<NoInfer<Fields>>,
  after: Partial<NoInfer<Fields>>,
): Fields {
  const changed = Object.keys({ ...before, ...after }).filter(
    (field) => !isEqual(before[field], after[field]),
  );
  // Only optional fields can be missing from `after`.
  return omitBy({ ...omit(current, changed), ...pick(after, changed) }, isUndefined) as Fields;
}

function idsOf(items: readonly Prescription[]): string[] {
  return items.map(({ id }) => id);
}

/** The same for a day's exercises, so that two devices compete only for one field of one exercise. */
export function mergeItems(
  current: readonly Prescription[],
  before: readonly Prescription[],
  after: readonly Prescription[],
): Prescription[] {
  const [was, now] = [keyBy(before, ({ id }) => id), keyBy(after, ({ id }) => id)];
  const merged = current.flatMap((item) => {
    const [from, to] = [was[item.id], now[item.id]];
    if (!from || !to) return from ? [] : item;
    const both = withDifference(item, from, to);
    return faultIn(prescription, both) ? to : both;
  });

  const order = idsOf(after);
  const isReordered = !isEqual(
    intersection(order, idsOf(before)),
    intersection(idsOf(before), order),
  );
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
  run: ({ programDays: days }, { dayId, before, after }) =>
    days
      .filter(({ id }) => id === dayId)
      .map(({ items }) =>
        editRow('programDays', dayId, { items: mergeItems(items, before, after) }),
      ),
});
