import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  type AccessibilityProps,
  type Role,
  type TextProps,
  View,
  type ViewProps,
} from 'react-native';

type Shared = Pick<
  ViewProps,
  Extract<keyof AccessibilityProps, `aria-${string}`> | 'role' | 'id' | 'tabIndex'
> & {
  children?: ReactNode;
};

export type BoxProps = Shared &
  Pick<ViewProps, 'style' | 'accessible'> & { ref?: Ref<ComponentRef<typeof View>> };

export type SpanProps = Shared &
  Pick<
    TextProps,
    'style' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
  >;

export interface TouchableProps
  extends Omit<BoxProps, 'accessible'>, Pick<ViewProps, 'accessibilityState'> {
  role: Role;
  onPress: () => void;
  disabled?: boolean;
  hitSlop?: number;
}
