import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../ui/banner.tsx';
import { Box } from '../ui/elements';

const styles = StyleSheet.create({ notice: { margin: 8 } });

/** A banner at the foot of the app, about something other than the screen in view. */
export function Notice(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <Box style={styles.notice}>
      <Banner isNews {...props} />
    </Box>
  );
}
