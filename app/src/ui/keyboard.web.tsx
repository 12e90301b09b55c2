import type { KeyboardEvent, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser keeps the focused field in sight by itself.
export { ScrollView as ShrinkingScroll, View as AboveKeyboard } from 'react-native';

/** Safari scrolls a region by its arrow keys only if something in it can take the focus. */
export const SCROLLS_BY_KEYBOARD = { tabIndex: 0 } as const;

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

export function onEnter(submit: () => void): { onKeyPress(event: KeyboardEvent): void } {
  return {
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      submit();
    },
  };
}
