import { commit } from '@coached/dev/demo/step';
import { bareExercise } from '@coached/domain/exercises/own';
import { createRow } from '@coached/domain/sync/change';
import { addDays } from '@coached/domain/time/day';
import { pick } from 'es-toolkit';
import { enroll, OWN_EXERCISE, sampleDay, sampleProgram } from '../../harness/training.ts';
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

function tailor({ command, device, athlete, random }: Turn) {
  const workout = random.pick(device.rows(athlete.scope, 'scheduledWorkouts'));
  if (!workout) return;
  const from = athlete.today();
  const before = pick(workout, ['title', 'notes', 'items']);
  command.act(athlete.scope, 'tailorWorkout', {
    workoutId: workout.id,
    from,
    before,
    after: { ...before, items: before.items.toReversed() },
  });
  command.act(athlete.scope, 'swapInPlan', {
    enrollmentId: workout.enrollmentId,
    from,
    swap: { fromId: 'back-squat', toId: 'leg-press' },
  });
}

const builtDay = sampleDay('built');

function build({ command, coach: { account }, random }: Turn) {
  const after = builtDay.items.map((item) => ({ ...item, sets: random.integer(1, 9) }));
  command.act(account, 'reviseItems', {
    programId: 'built',
    dayId: builtDay.id,
    before: builtDay.items,
    after,
  });
  command.create(account, 'exercises', bareExercise({ ...OWN_EXERCISE, id: 'lift' }));
  command.edit(account, 'exercises', 'lift', { name: `Lift ${random.integer(1, 9)}` });
}

export const feature: SimulatedFeature = {
  async prepare({ server, athlete, coach }) {
    await enroll(athlete);
    await commit(server.services, coach.account, [
      createRow('programs', { ...sampleProgram(), id: 'built' }),
      createRow('programDays', builtDay),
    ]);
  },
  coachMoves: [pause, replan, tailor, build],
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
