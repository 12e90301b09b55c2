import { orderBy } from 'es-toolkit';
import { plain } from '../strings/plain.ts';
import type { DashboardClient } from './routes.ts';

export const CLIENT_ORDERS = [
  'client',
  'program',
  'adherence',
  'lastWorkout',
  'habits',
  'nutrition',
  'weight',
  'unread',
] as const;

export type ClientOrder = (typeof CLIENT_ORDERS)[number];

/** Each puts first those who most need a look. */
const RANKS: Record<ClientOrder, (client: DashboardClient) => string | number | null> = {
  client: ({ displayName }) => plain(displayName),
  program: ({ plan }) => (plan ? plan.weeks - plan.week : -1),
  adherence: (client) => client.adherencePercent,
  lastWorkout: (client) => client.lastWorkoutDate,
  habits: (client) => client.habitsPercent,
  nutrition: (client) => client.foodDays,
  weight: (client) => client.weightChangeKg,
  unread: (client) => -client.unread,
};

/** Clients with no figure come last, either way round. */
export function sortClients(
  clients: readonly DashboardClient[],
  order: ClientOrder,
  isReversed: boolean,
): DashboardClient[] {
  const rank = RANKS[order];
  return orderBy(
    clients,
    [(client) => rank(client) === null, rank],
    ['asc', isReversed ? 'desc' : 'asc'],
  );
}
