import { randomUUID } from 'node:crypto';
import { library } from '@coached/content/library';
import { at, commit } from '@coached/dev/demo/step';
import { NEW_PROGRAM, type ProgramDay } from '@coached/domain/programs/program';
import { assignProgram, startProgram } from '@coached/domain/programs/routes';
import { defaultWeekdays } from '@coached/domain/programs/schedule';
import type { ActionInput } from '@coached/domain/sync/actions';
import { createRow } from '@coached/domain/sync/change';
import { addDays, type Day, toDay } from '@coached/domain/time/day';
import { addMs, HOUR_MS, toInstant } from '@coached/domain/time/instant';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { enrollClients } from '@coached/server/programs/enrollments';
import { writeScopes } from '@coached/server/sync/writer';
import type { Host, TestPerson } from './people.ts';

/** Three days a week. Its first workout is "Squat and bench", which begins with 3 × 8 back squats. */
export const FOUNDATIONS = 'foundations-of-strength';

export function timetableFor(programId: string, startDate: Day) {
  const days = library.programDays?.filter((day) => day.programId === programId) ?? [];
  return { startDate, weekdays: defaultWeekdays(days, startDate), time: '18:00' };
}

export async function enroll(
  person: TestPerson,
  programId = FOUNDATIONS,
  startDate = person.today(),
) {
  const enrollmentId = randomUUID();
  const timetable = timetableFor(programId, startDate);
  await person.api.call(startProgram, { programId, enrollmentId, timetable, pauseCurrent: true });
  return enrollmentId;
}

/** An hour's workout of back squats, from sets of kilograms and reps. */
export function squatLog(
  startedAt: string,
  sets: [number, number][],
  rest: Partial<WorkoutLog> = {},
): WorkoutLog {
  return {
    id: randomUUID(),
    date: toDay(startedAt.slice(0, 10)),
    startedAt: toInstant(startedAt),
    endedAt: addMs(toInstant(startedAt), HOUR_MS),
    title: 'Squats',
    source: 'manual',
    scheduledWorkoutId: null,
    note: '',
    origin: null,
    effort: null,
    exercises: [
      {
        id: 'item-1',
        exerciseId: 'back-squat',
        name: 'Back squat',
        measure: 'reps',
        load: 'weighted',
        sets: sets.map(([weightKg, reps], index) => ({
          id: `item-1:${index + 1}`,
          weightKg,
          reps,
        })),
      },
    ],
    ...rest,
  };
}

export async function saveLog(person: TestPerson, log: WorkoutLog) {
  await person.write(person.scope, createRow('workoutLogs', log));
  return log;
}

/** Has the coach write a program of one workout, and assign it for today. */
export async function assignDay(
  coach: TestPerson,
  client: TestPerson,
  content: Partial<ProgramDay>,
) {
  const program = sampleProgram();
  const day = sampleDay(program.id, content);
  await coach.write(coach.account, createRow('programs', program));
  await coach.write(coach.account, createRow('programDays', day));
  const startDate = client.today();
  await coach.api.call(assignProgram, {
    programId: program.id,
    enrollmentId: randomUUID(),
    clientIds: [client.userId],
    timetable: { startDate, weekdays: defaultWeekdays([day], startDate), time: '18:00' },
    pauseCurrent: true,
  });
}

/** A program of the coach's, which they assigned on a day that may be past. */
export async function assignedSince(
  { services }: Host,
  coach: TestPerson,
  client: TestPerson,
  startDate: Day,
  contents: Partial<ProgramDay>[],
) {
  const program = { ...sampleProgram(), weeks: contents.at(-1)?.week ?? 1 };
  const days = contents.map((content) => sampleDay(program.id, content));
  await commit(services, coach.account, [
    createRow('programs', program),
    ...days.map((day) => createRow('programDays', day)),
  ]);
  const enrollmentId = randomUUID();
  await writeScopes(at(services, toInstant(addDays(startDate, -1))), [client.scope], (writer) =>
    enrollClients(writer, {
      programId: program.id,
      enrollmentId,
      actorId: coach.userId,
      clientIds: [client.userId],
      timetable: { startDate, weekdays: defaultWeekdays(days, startDate), time: '18:00' },
      pauseCurrent: true,
    }),
  );
  return { program, enrollmentId };
}

export const OWN_EXERCISE = {
  id: 'own-1',
  name: 'Belt squat',
  measure: 'reps',
  load: 'weighted',
  equipment: 'machine',
  muscleGroups: [],
} satisfies ActionInput<'saveOwnExercise'>;

export function sampleProgram() {
  return { ...NEW_PROGRAM, id: randomUUID(), title: 'Own program' };
}

export function sampleDay(programId: string, rest: Partial<ProgramDay> = {}): ProgramDay {
  const items = [
    { id: 'item-1', exerciseId: 'back-squat', sets: 3, targetReps: 5, restSeconds: 90 },
  ];
  return {
    id: randomUUID(),
    programId,
    week: 1,
    day: 1,
    title: 'Squats',
    notes: '',
    followAlong: false,
    videoKey: null,
    items,
    ...rest,
  };
}
