import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ComponentRef, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { announce } from './announce';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  row: { minHeight: TARGET, borderRadius: RADIUS.control, backgroundColor: colors.card },
  lifted: { backgroundColor: colors.accentSoft },
  // Otherwise a browser takes a finger's drag for scrolling.
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
}));

export interface SortableRow {
  id: string;
  title: string;
  /** It cannot be dragged, though others can be dragged past it. */
  isHeading?: boolean;
}

export interface SortableProps {
  rows: SortableRow[];
  onSort: (sorted: SortableRow[], to: number) => void;
}

function takeFocus(handle: ComponentRef<typeof View> | null): void {
  handle?.focus();
}

export function DraggableRows({ rows, onSort }: SortableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [moved, setMoved] = useState<{ among: string; to: number }>();
  const order = rows.map(({ id }) => id).join();
  // A row may come back under another id, so the focus follows it by its place.
  const followed = moved && moved.among !== order ? rows[moved.to] : undefined;

  function step(row: SortableRow, key: string): void {
    if (key !== 'ArrowUp' && key !== 'ArrowDown') return;
    const from = rows.findIndex(({ id }) => id === row.id);
    const to = from + (key === 'ArrowUp' ? -1 : 1);
    const passed = rows[to];
    if (!passed || (to === 0 && passed.isHeading)) return;
    setMoved({ among: order, to });
    onSort(rows.with(from, passed).with(to, row), to);
    announce(t(`app.moved.${key}`, { name: passed.title }));
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={rows}
        keyExtractor={({ id }) => id}
        containerStyle={{ flex: 1 }}
        onDragBegin={() => setMoved(undefined)}
        onDragEnd={({ data, from, to }) => from !== to && onSort(data, to)}
        renderItem={({ item, drag, isActive }) => (
          <Row gap={0} style={[styles.row, isActive && styles.lifted]}>
            {!item.isHeading && (
              <Pressable
                role="button"
                aria-label={t('app.drag', { name: item.title })}
                style={styles.handle}
                onPressIn={drag}

                ref={item.id === followed?.id ? takeFocus : undefined}
                onKeyUp={({ nativeEvent }) => step(item, nativeEvent.key)}
                accessibilityActions={[
                  { name: 'ArrowUp', label: t('app.moveUp', { name: item.title }) },
                  { name: 'ArrowDown', label: t('app.moveDown', { name: item.title }) },
                ]}
                onAccessibilityAction={({ nativeEvent }) => step(item, nativeEvent.actionName)}
              >
                <Icon glyph={GripVertical} color="muted" />
              </Pressable>
            )}
            <Text
              variant={item.isHeading ? 'label' : 'body'}
              color={item.isHeading ? 'accent' : 'text'}
              numberOfLines={1}
            >
              {item.title}
            </Text>
          </Row>
        )}
      />
    </GestureHandlerRootView>
  );
}
