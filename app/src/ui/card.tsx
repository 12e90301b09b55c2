import type { ReactNode } from 'react';
import { type LayoutProps, Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, RADIUS } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  padded: { padding: 16 },
  flush: { overflow: 'hidden', gap: 0 },
}));

interface Props extends LayoutProps {
  title?: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
  /** Lets the content reach the card's edges. */
  flush?: boolean;
}

export function Card({ title, aside, flush, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]}>
      {title !== undefined && (
        <Row style={flush && [styles.padded, { paddingBottom: 4 }]}>
          <Text variant="label" level={2} grow>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Stack>
  );
}
