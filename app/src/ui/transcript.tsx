import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { Box } from './elements';
import type { TranscriptProps } from './transcript-props.ts';

const IN_SIGHT = { viewAreaCoveragePercentThreshold: 4 };
const HOLD_STILL = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** A list that starts at its end, and holds still while items are added out of sight. */
export function Transcript<Item extends { id: string }>({
  label,
  items,
  renderItem,
  target,
  onInSight,
  onStartReached,
}: TranscriptProps<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const newestFirst = useMemo(() => [...items].reverse(), [items]);
  const index = target.id ? newestFirst.findIndex(({ id }) => id === target.id) : 0;
  const hasTarget = index in newestFirst;
  const scroll = useEffectEvent(() =>
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
  );
  useEffect(() => (hasTarget ? scroll() : undefined), [target, hasTarget]);
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Box>{renderItem(item)}</Box>}
      maintainVisibleContentPosition={HOLD_STILL}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={IN_SIGHT}
      onViewableItemsChanged={({ viewableItems }) => onInSight(viewableItems.map(({ key }) => key))}
      onEndReached={onStartReached}
      onScrollToIndexFailed={(wanted) => {
        // An item has no known place until it has been drawn, so the list first goes near it.
        const item = newestFirst[wanted.index];
        list.current?.scrollToOffset({
          offset: wanted.index * wanted.averageItemLength,
          animated: false,
        });
        if (item)
          setTimeout(
            () => list.current?.scrollToItem({ item, viewPosition: 0.5, animated: false }),
            100,
          );
      }}
    />
  );
}
