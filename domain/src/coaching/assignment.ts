import {
  choice,
  count,
  day,
  type Infer,
  integer,
  list,
  nothing,
  record,
  rowId,
  text,
  timeOfDay,
  uuid,
  weekdays,
} from '../contract/fields.ts';
import { type Claim, defineRoute } from '../contract/route.ts';
import { MAX_WEEKS } from '../programs/program.ts';
import { clientScope } from '../sync/scope.ts';

const MAX_ASSIGNED_AT_ONCE = 200;
export const TEMPLATE_KINDS = ['habit', 'checkIn'] as const;
export const ASSIGNMENT_KINDS = ['program', 'mealPlan', ...TEMPLATE_KINDS] as const;

export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export const recipientFields = {
  clientIds: list(uuid, MAX_ASSIGNED_AT_ONCE),
  /** Pending clients. */
  inviteIds: list(uuid, MAX_ASSIGNED_AT_ONCE).optional(),
};

export function claimsToCoach({ clientIds }: { clientIds: string[] }): Claim[] {
  return clientIds.map((id) => ({ scope: clientScope(id), as: ['coach'] }));
}

/** One of a coach's programs or templates, and when it is to start for a client. */
export const heldAssignment = record({
  kind: choice(ASSIGNMENT_KINDS),
  sourceId: rowId,
  title: text(200),
  startDate: day,
  /** These three are a program's. */
  weekdays: weekdays.optional(),
  time: timeOfDay.optional(),
  firstWeek: integer(1, MAX_WEEKS).optional(),
});

export type Assignment = Infer<typeof heldAssignment>;

export const startForm = record({ startDate: day });

export const assignTemplate = defineRoute({
  summary: 'Assign a habit or a check-in to clients. Those who have it get it as it now is',
  method: 'POST',
  path: '/api/templates/:templateId/assignments',
  input: record({
    kind: choice(TEMPLATE_KINDS),
    templateId: uuid,
    startDate: day,
    ...recipientFields,
  }),
  output: nothing,
  access: { role: 'coach', claims: claimsToCoach },
});

const ownTemplate = record({ kind: choice(TEMPLATE_KINDS), templateId: uuid });

export const countTemplateCopies = defineRoute({
  summary: "Count the coach's clients who have a habit or a check-in, and those who lack its edits",
  method: 'GET',
  path: '/api/templates/:templateId/copies',
  input: ownTemplate,
  output: record({ clients: count, behind: count }),
  access: { role: 'coach' },
});

export const publishTemplate = defineRoute({
  summary: "Bring a habit's or a check-in's edits to the coach's clients who have it",
  method: 'POST',
  path: '/api/templates/:templateId/publications',
  input: ownTemplate,
  output: nothing,
  access: { role: 'coach' },
});
