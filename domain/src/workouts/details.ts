import {
  day,
  type Infer,
  record,
  type RecordSchema,
  stringWhere,
  timeOfDay,
} from '../contract/fields.ts';
import { title } from '../programs/program.ts';
import { message } from '../strings/message.ts';
import type { Day } from '../time/day.ts';
import { addMs, MINUTE_MS, msBetween } from '../time/instant.ts';
import { instantAt, timeIn } from '../time/zone.ts';
import type { WorkoutLog } from './log.ts';

const MAX_MINUTES = 1440;

const typedMinutes = stringWhere(
  (typed) => /^[1-9]\d*$/.test(typed.trim()) && Number(typed) <= MAX_MINUTES,
  message('workouts.details.minutesRange', { max: MAX_MINUTES }),
);

const fields = { title: title.trim(), date: day, time: timeOfDay, minutes: typedMinutes };

type Details = Infer<RecordSchema<typeof fields>>;

/** A log's name and times, as a person corrects them. */
export function detailsForm(today: Day): RecordSchema<typeof fields> {
  return record({
    ...fields,
    date: day.test('past', message('workouts.details.future'), (date) => date <= today),
  });
}

export function detailsOf(log: WorkoutLog, timezone: string): Details {
  const minutes = Math.max(1, Math.round(msBetween(log.startedAt, log.endedAt) / MINUTE_MS));
  return {
    title: log.title,
    date: log.date,
    time: timeIn(timezone, log.startedAt),
    minutes: String(minutes),
  };
}

/** The edit that the details come to. Times that were left alone keep their seconds. */
export function detailsEdit(
  log: WorkoutLog,
  details: Details,
  timezone: string,
): Partial<WorkoutLog> {
  const { date, time, minutes } = details;
  const before = detailsOf(log, timezone);
  if (date === before.date && time === before.time && minutes === before.minutes)
    return { title: details.title };
  const startedAt = instantAt(timezone, date, time);
  return {
    title: details.title,
    date,
    startedAt,
    endedAt: addMs(startedAt, Number(minutes) * MINUTE_MS),
  };
}
