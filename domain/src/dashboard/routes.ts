import { displayName } from '../accounts/profile.ts';
import { invite } from '../coaching/routes.ts';
import { type Infer, list, nothing, record, uuid } from '../contract/fields.ts';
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

const roster = record({ clients: list(client, Infinity), pending: list(invite, Infinity) });

export type Roster = Infer<typeof roster>;

export const getDashboard = defineRoute({
  summary: "List the coach's clients with how each is doing, and those who have yet to join",
  method: 'GET',
  path: '/api/dashboard',
  input: nothing,
  output: roster,
  access: { role: 'coach' },
});
