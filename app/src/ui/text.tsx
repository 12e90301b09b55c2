import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Span } from './elements';
import type { SpanProps } from './elements-props.ts';
import { type Color, FONT_FAMILY, makeStyles } from './theme.ts';

const variants = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

const styles = StyleSheet.create({
  // A name in Arabic or Hebrew would otherwise stand at the far end of its row.
  base: { fontFamily: FONT_FAMILY, flexShrink: 1, textAlign: 'left' },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});

const useInks = makeStyles((colors) => mapValues(colors, (color) => ({ color })));

interface Props extends SpanProps {
  variant?: keyof typeof variants;
  color?: Color;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Digits of equal width, for numbers that change or line up. */
  figures?: boolean;
  centered?: boolean;
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  level,
  figures,
  centered,
  grow,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Span
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.base,
        variants[variant],
        figures && styles.figures,
        centered && styles.centered,
        grow && styles.grow,
        useInks()[color],
        style,
      ]}
    />
  );
}

export function Caption(props: Props): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}
