import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './elements';
import { LIST_SCROLLING } from './keyboard';
import { Stack } from './layout.tsx';
import { makeStyles, RADIUS } from './theme.ts';
import { useScrollToCurrent } from './use-scroll-to-current.ts';

const useStyles = makeStyles((colors) => ({
  spaced: { marginBottom: 12 },
  joined: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: 12,
  },
}));

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Says what to do next. */
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  /** Items stand apart, rather than as rows of one card. */
  spaced?: boolean;
  /** About how many items fill the screen. */
  firstScreenItems?: number;
  /** The item that is open beside the list, which scrolls to it. */
  currentId?: string;
  onEndReached?: () => void;
}

function Content<Value>({
  item,
  renderItem,
}: {
  item: Value;
  renderItem: (item: Value) => ReactNode;
}): ReactNode {
  return renderItem(item);
}

// On the web, a list renders all its rows again each time that it adds some. `memo` forgets generics.
const Drawn = memo(Content) as typeof Content;

/** A list that can grow: only the rows in sight are drawn. It needs a parent with a set height. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  header,
  footer,
  spaced,
  firstScreenItems = spaced ? 5 : 11,
  currentId,
  onEndReached,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      {...useScrollToCurrent(items, currentId)}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Box
          style={
            spaced
              ? styles.spaced
              : [
                  styles.joined,
                  index === 0 && styles.first,
                  index === items.length - 1 && styles.last,
                ]
          }
        >
          <Drawn item={item} renderItem={renderItem} />
        </Box>
      )}
      ListEmptyComponent={empty ?? undefined}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : undefined}
      ListFooterComponent={<Stack>{footer}</Stack>}
      contentContainerStyle={{ paddingBottom: 12 + useSafeAreaInsets().bottom }}
      initialNumToRender={firstScreenItems}
      windowSize={5}
      {...LIST_SCROLLING}
      onEndReached={onEndReached}
    />
  );
}
