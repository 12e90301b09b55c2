import { addDays } from '@coached/domain/time/day';
import { enroll, sampleDay, sampleProgram } from '../../harness/training.ts';
import type { SimulatedFeature, Turn } from '../move.ts';

function pause({ command, device, athlete, random }: Turn) {
  const [enrollment] = device.rows(athlete.scope, 'enrollments');
  const from = addDays(athlete.today(), random.integer(0, 50));
  if (enrollment)
    command.act(athlete.scope, 'pauseEnrollment', { enrollmentId: enrollment.id, from });
}

function replan({ command, device, athlete, random }: Turn) {
  const { scope } = athlete;
  const workout = random.pick(device.rows(scope, 'scheduledWorkouts'));
  if (!workout) return;
  const { id: workoutId, enrollmentId, time } = workout;
  const from = addDays(athlete.today(), random.integer(0, 20));
  const date = addDays(from, random.integer(0, 10));
  command.act(scope, 'replanEnrollment', {
    enrollmentId,
    from,
    startDate: date,
    weekdays: [2, 4, 6],
    time,
  });
  command.act(scope, 'moveWorkout', { workoutId, from, date, time });
  command.act(scope, 'skipWorkout', { workoutId, skipped: random.chance(0.5) });
  command.act(scope, 'endEnrollment', {
    enrollmentId,
    from: addDays(from, 30),
    state: 'completed',
  });
}

export const feature: SimulatedFeature = {
  prepare: ({ athlete }) => enroll(athlete),
  coachMoves: [pause, replan],
  athleteMoves: [
    replan,
    pause,
    ({ command, device, athlete, random }) => {
      const program = random.pick(device.rows(athlete.account, 'programs'));
      if (!program || random.chance(0.2))
        command.create(athlete.account, 'programs', { ...sampleProgram(), id: device.newId() });
      else if (random.chance(0.25)) command.delete(athlete.account, 'programs', program.id);
      else command.edit(athlete.account, 'programs', program.id, { weeks: random.integer(1, 52) });
    },
    ({ command, device, athlete, random }) => {
      const program = random.pick(device.rows(athlete.account, 'programs'));
      if (program)
        command.create(
          athlete.account,
          'programDays',
          sampleDay(program.id, { id: device.newId() }),
        );
    },
    ({ command, device, athlete, random }) => {
      const day = random.pick(device.rows(athlete.account, 'programDays'));
      if (day && random.chance(0.3)) command.delete(athlete.account, 'programDays', day.id);
      else if (day)
        command.edit(athlete.account, 'programDays', day.id, { day: random.integer(1, 7) });
    },
  ],
};
