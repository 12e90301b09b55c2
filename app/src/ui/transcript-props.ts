import type { ReactNode } from 'react';

export interface TranscriptProps<Item> {
  label: string;
  /** Oldest first. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Each new object scrolls to its item once that is there, or with no id, to the end. */
  target: { id?: string };
  onInSight: (ids: string[]) => void;
  onStartReached: () => void;
}
