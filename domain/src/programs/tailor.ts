import { isEqual, omit, omitBy } from 'es-toolkit';
import { day, type Infer, record, rowId } from '../contract/fields.ts';
import { defineAction } from '../sync/action.ts';
import { changedFields, editRow } from '../sync/change.ts';
import { type Enrollment, swap } from './enrollment.ts';
import { editedParts, mergeItems } from './merge.ts';
import { comingWorkouts, enrollmentIdOf, PLAN_TABLES } from './plan.ts';
import type { Prescription } from './prescription.ts';
import { dayContent } from './program.ts';

const tailorable = record(dayContent).pick(['title', 'notes', 'items']);

export type Tailorable = Infer<typeof tailorable>;

/** Not the field's own name, whose stamp publishing moves too. */
function tailoredPart(field: string): string {
  return `tailored ${field}`;
}

export const tailorWorkout = defineAction({
  summary: "Change one client's coming workout. Publishing its program then leaves it alone",
  input: record({ workoutId: rowId, from: day, before: tailorable, after: tailorable }),
  by: ['coach'],
  reads: PLAN_TABLES,
  subject: ({ workoutId }) => enrollmentIdOf(workoutId),
  contests: ({ workoutId: id, before, after }) => ({
    entity: 'scheduledWorkouts',
    id,
    parts: [
      ...Object.keys(changedFields(before, after)).map(tailoredPart),
      ...editedParts(before.items, after.items),
    ],
  }),
  run: (plan, { workoutId, from, before, after }, lost = []) =>
    comingWorkouts(plan, from)
      .filter(({ id }) => id === workoutId)
      .map(({ items }) =>
        editRow('scheduledWorkouts', workoutId, {
          ...omitBy(changedFields(before, after), (_, field) => lost.includes(tailoredPart(field))),
          items: mergeItems(items, before.items, after.items, lost),
          tailored: true,
        }),
      ),
});

/** A load belongs to its exercise, so it does not survive a swap. */
export function withSwaps(
  items: readonly Prescription[],
  swaps: Enrollment['swaps'],
): Prescription[] {
  return items.map((item) => {
    const exerciseId = swaps.reduce(
      (id, { fromId, toId }) => (id === fromId ? toId : id),
      item.exerciseId,
    );
    if (exerciseId === item.exerciseId) return item;
    return {
      ...omit(item, ['weightKg']),
      ...(item.perSet && { perSet: item.perSet.map((target) => omit(target, ['weightKg'])) }),
      exerciseId,
    };
  });
}

export const swapInPlan = defineAction({
  summary: "Swap an exercise in all of a client's coming workouts of one program",
  input: record({ enrollmentId: rowId, from: day, swap }),
  by: ['coach'],
  reads: PLAN_TABLES,
  subject: ({ enrollmentId }) => enrollmentId,
  run(plan, { enrollmentId, from, swap: made }) {
    const swaps = plan.enrollments.find(({ id }) => id === enrollmentId)?.swaps;
    if (!swaps) return [];
    const affected = comingWorkouts(plan, from).filter(
      (each) =>
        each.enrollmentId === enrollmentId &&
        each.items.some(({ exerciseId }) => exerciseId === made.fromId),
    );
    return [
      editRow('enrollments', enrollmentId, {
        swaps: isEqual(swaps.at(-1), made) ? swaps : [...swaps, made],
      }),
      ...affected.map(({ id, items }) =>
        editRow('scheduledWorkouts', id, { items: withSwaps(items, [made]) }),
      ),
    ];
  },
});
