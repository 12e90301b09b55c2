import { isEqual, uniq } from 'es-toolkit';
import type { Feature } from '../feature.ts';
import { readRows } from '../sync/read.ts';
import { tickFromActivity, tickToday } from './self-ticking.ts';
import { updateStreak } from './streaks.ts';

export const habits: Feature = {
  effects: {
    async habits(writer, scope, changes) {
      for (const { before, after } of changes) {
        if (before && after && !isEqual(before.schedules, after.schedules))
          await updateStreak(writer, scope, after);
        if (after?.goal) await tickToday(writer, scope, after);
      }
    },

    async habitChecks(writer, scope, changes) {
      // Checks are deleted only with their habit.
      const checks = changes.flatMap(({ after }) => after ?? []);
      const anyOf = uniq(checks.map(({ habitId }) => habitId));
      for (const habit of await readRows(writer.db, scope, 'habits', { field: 'id', anyOf })) {
        await updateStreak(
          writer,
          scope,
          habit,
          checks.filter(({ habitId }) => habitId === habit.id),
        );
      }
    },

    async dailyActivities(writer, scope, changes) {
      const activity = changes.flatMap(({ after }) => after ?? []);
      await tickFromActivity(writer, scope, await readRows(writer.db, scope, 'habits'), activity);
    },
  },
};
