import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BoxProps, SpanProps, TouchableProps } from './elements-props.ts';

// View, Text and Pressable each run a dozen hooks, for gestures and measuring that these never need.
// Their base styles are in page.css. Props that mean something only on a phone are dropped.

export function Box({ accessible: _accessible, ...props }: BoxProps): ReactNode {
  return createElement('div', { ...props, 'data-box': '' });
}

export function Span({
  numberOfLines: lines,
  selectable: _selectable,
  allowFontScaling: _allowFontScaling,

  maxFontSizeMultiplier: _maxFontSizeMultiplier,
  ...props
}: SpanProps): ReactNode {
  if (!lines || lines === 1)
    return createElement('span', { ...props, 'data-span': lines ? 'one-line' : '' });
  const style = [props.style, { WebkitLineClamp: lines }];
  return createElement('span', { ...props, style, 'data-span': 'some-lines' });
}

export function Touchable({
  onPress,

  disabled,
  hitSlop: _hitSlop,
  accessibilityState: _accessibilityState,
  ...props
}: TouchableProps): ReactNode {
  return createElement('div', {
    tabIndex: disabled ? -1 : 0,
    ...props,
    'data-box': 'touchable',
    'aria-disabled': disabled,

    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress();
    },
    // A browser turns these keys into a click only on a button.
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const isOwn = event.target === event.currentTarget && props.role !== 'button';
      if (!isOwn || (event.key !== ' ' && event.key !== 'Enter')) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  });
}
