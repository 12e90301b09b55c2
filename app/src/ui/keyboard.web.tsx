import type { KeyboardEvent, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { SCROLLS_BY_KEYBOARD } from './tab-order';

// A browser keeps the focused field in sight by itself.
export { ScrollView as ShrinkingScroll, View as AboveKeyboard } from 'react-native';

export const LIST_SCROLLING = {
  ...SCROLLS_BY_KEYBOARD,
  keyboardShouldPersistTaps: 'handled',
} as const;

export function FormScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView {...SCROLLS_BY_KEYBOARD} {...props} />;
}

/** `selectTextOnFocus` selects only after a timer, and so swallows the first keys on a busy page. */
export const SELECTS_ON_FOCUS = {
  onFocus({ target }: { target: HTMLInputElement }): void {
    const { value } = target;
    target.select();
    // Safari puts the caret in after the focus event.
    setTimeout(() => target.value === value && target.matches(':focus') && target.select());
  },
};

/** By itself Enter leaves a field, which is of use only to put a touch keyboard away. */
export const STAYS_ON_ENTER = matchMedia('(pointer: coarse)').matches
  ? {}
  : { blurOnSubmit: false };

export function onEnter(submit: () => void): { onKeyPress(event: KeyboardEvent): void } {
  return {
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      submit();
    },
  };
}
