import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from './elements-props.ts';

export { Text as Span, View as Box } from 'react-native';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** Anything that can be tapped. It shows that it was, and must say what kind of control it is. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
