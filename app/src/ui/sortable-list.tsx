import { lazy, type ReactNode, Suspense } from 'react';
import type { SortableProps } from './draggable-rows.tsx';
import { Loading } from './empty.tsx';

// Its libraries are large, and few screens need them.
const DraggableRows = lazy(async () => ({
  default: (await import('./draggable-rows.tsx')).DraggableRows,
}));

/** A list that a finger reorders. It needs a parent with a set height. */
export function SortableList(props: SortableProps): ReactNode {
  return (
    <Suspense fallback={<Loading />}>
      <DraggableRows {...props} />
    </Suspense>
  );
}
