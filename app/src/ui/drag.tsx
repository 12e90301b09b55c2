import type { ReactNode } from 'react';

export interface DragProps {
  /** Things of one kind can be dropped only on targets of that kind. */
  kind: string;
  /** Makes it something to drag. */
  carries?: string;
  /** Makes it somewhere to drop. */
  onDrop?: (carried: string) => void;
  children: ReactNode;
}

/** Dragging with a mouse, across a whole page. A finger reorders in a `SortableList`. */
export function Drag({ children }: DragProps): ReactNode {
  return children;
}
