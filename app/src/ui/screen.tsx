import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './elements';
import { useScreenFocus } from './focus';
import { FormScroll, type FormScrollProps } from './keyboard';
import { Row, Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { makeStyles, useIsWide } from './theme.ts';

const WIDTHS = { form: 560, column: 760, full: 1400 };

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingTop: 12, paddingBottom: 12 },
  roomy: { paddingTop: 24 },
  leading: { marginLeft: -12, marginRight: -4 },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    paddingTop: 12,
  },
}));

export interface ScreenProps {
  title: string;
  /** A line above the title. */
  eyebrow?: string;
  /** A line below the title. */
  subtitle?: ReactNode;
  /** The way back. On a phone, a screen that has one gets a smaller title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** The content fills the screen and scrolls itself, as a List does. */
  fill?: boolean;
  children: ReactNode;
}

function useColumn(width: keyof typeof WIDTHS): ViewStyle {
  return {
    width: '100%',
    maxWidth: WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: useIsWide() ? 24 : 16,
  };
}

/** The bar at the foot of a screen. */
export function Footer({
  width = 'column',
  children,
}: Pick<ScreenProps, 'width' | 'children'>): ReactNode {
  return (
    <Box style={[useStyles().footer, { paddingBottom: 12 + useSafeAreaInsets().bottom }]}>
      <Stack style={useColumn(width)}>{children}</Stack>
    </Box>
  );
}

export function Screen({
  title,
  eyebrow,
  subtitle,
  leading,
  actions,
  toolbar,
  footer,
  width = 'column',
  fill,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const column = useColumn(width);
  return (
    <Box
      ref={useScreenFocus(title)}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Stack style={[column, styles.header, isWide && styles.roomy]}>
        <Row>
          {leading !== undefined && <Box style={styles.leading}>{leading}</Box>}
          <Stack gap={0} grow>
            {eyebrow !== undefined && <Caption>{eyebrow}</Caption>}
            <Text variant={leading && !isWide ? 'heading' : 'title'} level={1} numberOfLines={2}>
              {title}
            </Text>
            {typeof subtitle === 'string' ? <Caption>{subtitle}</Caption> : subtitle}
          </Stack>
          {actions}
        </Row>
        {toolbar}
      </Stack>
      {fill ? (
        <Stack grow style={column}>
          {children}
        </Stack>
      ) : (
        <FormScroll>
          <Stack style={[column, { paddingBottom: 24 + (footer ? 0 : bottom) }]}>{children}</Stack>
        </FormScroll>
      )}
      {Boolean(footer) && <Footer width={width}>{footer}</Footer>}
    </Box>
  );
}

/** Scrolling content for one section of a screen that is set to `fill`. */
export function Section({ children, ...props }: FormScrollProps): ReactNode {
  return (
    <FormScroll {...props}>
      <Stack style={{ paddingBottom: 24 + useSafeAreaInsets().bottom }}>{children}</Stack>
    </FormScroll>
  );
}
