import { choice, day, list, nothing, record, uuid } from '../contract/fields.ts';
import { type Claim, defineRoute } from '../contract/route.ts';
import { clientScope } from '../sync/scope.ts';
import type { Day } from '../time/day.ts';

export const MAX_ASSIGNED_AT_ONCE = 200;
export const TEMPLATE_KINDS = ['habit', 'checkIn'] as const;
export const ASSIGNMENT_KINDS = ['program', ...TEMPLATE_KINDS] as const;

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
export type Assignment = { sourceId: string; title: string; startDate: Day } & (
  | { kind: TemplateKind }
  | { kind: 'program'; weekdays: number[]; time: string; firstWeek?: number }
);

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
