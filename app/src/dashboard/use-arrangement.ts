import { defineDraft } from '@coached/client/store/drafts';
import { type ClientOrder, sortClients } from '@coached/domain/dashboard/order';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { useDraft } from '../sync/use-client.ts';
import { useCommand } from '../sync/use-command.ts';
import { useTags } from './use-tags.ts';

interface Choices {
  order: ClientOrder;
  isReversed: boolean;
  tag?: string;
}

const BY_NAME: Choices = { order: 'client', isReversed: false };
const kept = defineDraft<Choices>('client arrangement');

export interface Arrangement extends Choices {
  apply(clients: readonly DashboardClient[]): DashboardClient[];
  change(choices: Partial<Choices>): void;
}

/** The order and the tag by which this device lists clients, on every screen that does. */
export function useArrangement(): Arrangement {
  const run = useCommand();
  const tags = useTags();
  const choices = useDraft(kept) ?? BY_NAME;
  const tag = tags.all.find((each) => each === choices.tag);
  return {
    ...choices,
    tag,
    apply: (clients) =>
      sortClients(
        clients.filter(({ id }) => !tag || tags.of(id).includes(tag)),
        choices.order,
        choices.isReversed,
      ),
    change: (changed) => run((command) => command.setDraft(kept, { ...choices, ...changed })),
  };
}
