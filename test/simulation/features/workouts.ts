import assert from 'node:assert/strict';
import { foldLogs } from '@coached/domain/achievements/fold';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { sortBy } from 'es-toolkit';
import { squatLog } from '../../harness/training.ts';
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

export const feature: SimulatedFeature = {
  athleteMoves: [finish, finish, correct],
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
