import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import type { BoxProps } from './elements-props.ts';

const gaps = StyleSheet.create({
  0: { gap: 0 },
  2: { gap: 2 },
  4: { gap: 4 },
  8: { gap: 8 },
  12: { gap: 12 },
  16: { gap: 16 },
  20: { gap: 20 },
  24: { gap: 24 },
  32: { gap: 32 },
});

export interface LayoutProps extends BoxProps {
  gap?: keyof typeof gaps;
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});

export function Stack({ gap = 12, grow, style, ...props }: LayoutProps): ReactNode {
  return <Box {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 8,
  wrap,
  top,
  style,
  ...props
}: LayoutProps & { wrap?: boolean; top?: boolean }): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}
