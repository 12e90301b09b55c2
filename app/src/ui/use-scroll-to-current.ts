import { type Ref, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** Time for a list to measure the rows that it has just drawn. */
const MEASURING_MS = 100;
const WHOLLY = { itemVisiblePercentThreshold: 100 };

/** Gives the props with which a list scrolls to an item when that becomes the current one. */
export function useScrollToCurrent<Item extends { id: string }>(
  items: readonly Item[],
  currentId: string | undefined,
): Partial<FlatListProps<Item>> & { ref: Ref<FlatList<Item>> } {
  const list = useRef<FlatList<Item>>(null);
  const inSight = useRef<string[]>([]);
  const [misses, setMisses] = useState(0);
  const index = currentId === undefined ? -1 : items.findIndex(({ id }) => id === currentId);
  const listedId = items[index]?.id;

  const scroll = useEffectEvent((id: string) => {
    if (!inSight.current.includes(id))
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (listedId === undefined) return undefined;
    const timer = setTimeout(() => scroll(listedId), MEASURING_MS);
    return () => clearTimeout(timer);
  }, [listedId, misses]);

  return {
    ref: list,
    viewabilityConfig: WHOLLY,
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: { key: string }[] }) => {
        inSight.current = viewableItems.map(({ key }) => key);
      },
      [],
    ),
    // Rows differ in height, so a far one is reached by drawing those before it.
    onScrollToIndexFailed({ averageItemLength }) {
      list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setMisses((count) => count + 1);
    },
  };
}
