import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  ref?: Ref<ComponentRef<typeof View>>;
  style?: ViewProps['style'];
}

/** Anything that can be tapped. It shows that it was, and must say what kind of control it is. */
export function Touchable({ style, onPress, ...props }: Props): ReactNode {
  // On the web only buttons answer to the space bar, but people expect it of check boxes too.
  const onKeyDown: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || props.role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      onPress={() => onPress()}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
