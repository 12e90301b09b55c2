import { chunk, range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import { Row } from './layout.tsx';
import { List } from './list.tsx';
import { Text } from './text.tsx';

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cell: { flex: 1 },
  title: { marginTop: 4, marginBottom: 12 },
});

export interface GridSection<Item> {
  title: string;
  items: readonly Item[];
}

interface Props<Item> {
  /** One with no items is left out. */
  sections: readonly GridSection<Item>[];
  columns: number;
  renderItem: (item: Item) => ReactNode;
  header: ReactNode;
  empty: ReactElement;
  currentId?: string;
}

/** Tiles of equal width under headings. As in a `List`, only the rows in sight are drawn. */
export function Grid<Item extends { id: string }>({
  sections,
  columns,
  renderItem,
  currentId,
  ...props
}: Props<Item>): ReactNode {
  const rows = sections.flatMap(({ title, items }, section) =>
    chunk(items, columns).map((cells, row) => ({
      id: `${section}:${row}`,
      title: row === 0 && title,
      cells,
    })),
  );
  return (
    <List
      {...props}
      spaced
      items={rows}
      currentId={rows.find(({ cells }) => cells.some(({ id }) => id === currentId))?.id}
      firstScreenItems={columns > 1 ? 2 : undefined}
      renderItem={({ title, cells }) => (
        <>
          {title !== false && (
            <Text variant="strong" level={2} style={styles.title}>
              {title}
            </Text>
          )}
          <Row gap={12} style={styles.row}>
            {range(columns).map((column) => (
              <Box key={cells[column]?.id ?? column} style={styles.cell}>
                {cells[column] && renderItem(cells[column])}
              </Box>
            ))}
          </Row>
        </>
      )}
    />
  );
}
