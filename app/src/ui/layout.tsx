import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface LayoutProps extends ViewProps {
  gap?: 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;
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
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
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
