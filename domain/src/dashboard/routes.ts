import { displayName } from '../accounts/profile.ts';
import { invite } from '../coaching/routes.ts';
import { type Infer, instant, list, nothing, record, uuid } from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';
import { uploadKey } from '../media/key.ts';
import { summaryFields } from './summary.ts';

const client = record({
  id: uuid,
  displayName,
  pictureKey: uploadKey.nullable(),
  ...summaryFields,
});

export type DashboardClient = Infer<typeof client>;

export const LISTED_DEPARTURES = 10;

const dashboard = record({
  clients: list(client, Infinity),
  pending: list(invite, Infinity),
  left: list(record({ displayName, endedAt: instant }), LISTED_DEPARTURES),
});

export type Dashboard = Infer<typeof dashboard>;
export type Roster = Omit<Dashboard, 'left'>;

export const getDashboard = defineRoute({
  summary:
    "List the coach's clients with how each is doing, those yet to join, and those who left this week",
  method: 'GET',
  path: '/api/dashboard',
  input: nothing,
  output: dashboard,
  access: { role: 'coach' },
});
