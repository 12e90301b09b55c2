import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../ui/elements';
import { useScreenFocus } from '../ui/focus';
import { FormScroll } from '../ui/keyboard';
import { Stack } from '../ui/layout.tsx';
import { Logo } from '../ui/logo.tsx';
import { Text } from '../ui/text.tsx';

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', padding: 24, gap: 20 },
});

interface Props {
  title?: string;
  text?: string;
  children: ReactNode;
}

/** The frame of the screens that come before the app itself. */
export function Doorway({ title, text, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FormScroll
      role="main"
      contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Box ref={useScreenFocus(title)} style={styles.column}>
        <Logo />
        {title !== undefined && (
          <Stack gap={4}>
            <Text variant="title" level={1}>
              {title}
            </Text>
            <Text color="muted">{text}</Text>
          </Stack>
        )}
        {children}
      </Box>
    </FormScroll>
  );
}
