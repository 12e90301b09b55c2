import assert from 'node:assert/strict';
import { foldLogs } from '@coached/domain/achievements/fold';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { DEFAULT_SETTINGS } from '@coached/domain/workouts/settings';
import { readRows } from '@coached/server/sync/read';
import { sortBy } from 'es-toolkit';
import { OWN_EXERCISE, squatLog } from '../../harness/training.ts';
import type { SimulatedFeature, Turn } from '../move.ts';

function randomLog({ server, device, random }: Turn) {
  const startedAt = addMs(server.clock(), random.chance(0.6) ? 0 : -random.integer(1, 60) * DAY_MS);
  return squatLog(startedAt, [[random.integer(40, 140), random.integer(1, 15)]], {
    id: device.newId(),
  });
}

function finish(turn: Turn) {
  turn.command.create(turn.athlete.scope, 'workoutLogs', randomLog(turn));
}

function correct(turn: Turn) {
  const { command, device, athlete, random } = turn;
  const log = random.pick(device.rows(athlete.scope, 'workoutLogs'));
  const fields = random.chance(0.5)
    ? { exercises: randomLog(turn).exercises }
    : { note: `Note ${random.integer(1, 9999)}` };
  if (log && random.chance(0.3)) command.delete(athlete.scope, 'workoutLogs', log.id);
  else if (log) command.edit(athlete.scope, 'workoutLogs', log.id, fields);
}

function setMax({ command, athlete, random }: Turn) {
  command.create(athlete.scope, 'trainingMaxes', {
    id: 'back-squat',
    weightKg: random.integer(60, 200),
  });
}

function customise(turn: Turn) {
  const { command, random } = turn;
  const { scope, account, userId } = turn.athlete;
  const words = `Pin ${random.integer(1, 99)}`;
  setMax(turn);
  command.create(scope, 'exerciseNotes', { id: 'back-squat', note: words });
  command.create(account, 'trainingSettings', { ...DEFAULT_SETTINGS, id: userId });
  command.edit(account, 'trainingSettings', userId, { logsRpe: random.chance(0.5) });
  command.create(scope, 'routines', { id: `r${random.integer(1, 3)}`, title: words, items: [] });
  command.edit(scope, 'routines', `r${random.integer(1, 3)}`, { title: `${words}!` });
  command.delete(scope, 'routines', `r${random.integer(1, 3)}`);
  command.act(scope, 'saveOwnExercise', { ...OWN_EXERCISE, name: words });
  command.act(scope, 'deleteOwnExercise', { id: `own-${random.integer(1, 3)}` });
}

export const feature: SimulatedFeature = {
  coachMoves: [setMax],
  athleteMoves: [finish, finish, correct, customise],
  async check({
    server: {
      services: { db },
    },
    athlete: { scope },
  }) {
    const { records, newBests } = foldLogs([], await readRows(db, scope, 'workoutLogs'));
    assert.deepEqual(
      sortBy(await readRows(db, scope, 'exerciseRecords'), ['id']),
      sortBy(records, ['id']),
    );
    assert.deepEqual(
      sortBy(await readRows(db, scope, 'personalBests'), ['id']),
      sortBy(newBests, ['id']),
    );
  },
};
