import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../ui/banner.tsx';

const styles = StyleSheet.create({ notice: { margin: 8 } });

/** A banner at the foot of the app, about something other than the screen in view. */
export function Notice(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <View style={styles.notice}>
      <Banner isNews {...props} />
    </View>
  );
}
