import { noop } from 'es-toolkit';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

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

interface Props {
  rows: SortableRow[];
  onSort: (sorted: SortableRow[], to: number) => void;
}

/** Its libraries are large, so import it lazily. It needs a parent with a set height. */
export function SortableList({ rows, onSort }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={rows}
        keyExtractor={({ id }) => id}
        containerStyle={{ flex: 1 }}
        onDragEnd={({ data, from, to }) => from !== to && onSort(data, to)}
        renderItem={({ item, drag, isActive }) => (
          <Row gap={0} style={[styles.row, isActive && styles.lifted]}>
            {!item.isHeading && (
              <Touchable
                role="button"
                aria-label={t('app.drag', { name: item.title })}
                style={styles.handle}
                onPressIn={drag}
                onPress={noop}
              >
                <Icon glyph={GripVertical} color="muted" />
              </Touchable>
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
