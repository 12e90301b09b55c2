import type { ReactNode } from 'react';
import { Box } from './elements';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, useIsWide } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: {
    width: '34%',
    maxWidth: 380,
    paddingTop: 32,
    paddingHorizontal: 16,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
}));

interface Props {
  listTitle: string;
  list: ReactNode;
  children: ReactNode;
}

/** A detail screen, with the list that it came from beside it where there is room. */
export function Split({ listTitle, list, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.split}>
      {useIsWide() && (
        <Stack role="navigation" aria-label={listTitle} style={styles.list}>
          <Text variant="heading">{listTitle}</Text>
          {list}
        </Stack>
      )}
      {children}
    </Box>
  );
}
