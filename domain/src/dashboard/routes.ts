import { displayName } from '../accounts/profile.ts';
import {
  choice,
  count,
  day,
  type Infer,
  integer,
  list,
  nothing,
  record,
  uuid,
} from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';
import { uploadKey } from '../media/key.ts';
import { ADHERENCE_DAYS, DAY_MARKS } from '../programs/adherence.ts';
import { title, weeks } from '../programs/program.ts';

const client = record({
  id: uuid,
  displayName,
  pictureKey: uploadKey.nullable(),
  /** In the client's zone. */
  today: day,
  /** The program of the client's next workout. */
  plan: record({ title, week: weeks, weeks, startDate: day }).nullable(),
  /** The last 14 days, oldest first. */
  days: list(choice(DAY_MARKS), ADHERENCE_DAYS),
  adherencePercent: integer(0, 100).nullable(),
  lastWorkoutDate: day.nullable(),
  /** The client's messages that the coach has not read. */
  unread: count,
});

export type DashboardClient = Infer<typeof client>;

export const getDashboard = defineRoute({
  summary: "List the coach's clients, with their adherence",
  method: 'GET',
  path: '/api/dashboard',
  input: nothing,
  output: record({ clients: list(client, Infinity) }),
  access: { role: 'coach' },
});
