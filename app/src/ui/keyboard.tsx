import type { ComponentRef, ReactNode, Ref } from 'react';
import type { ScrollViewProps, TextInputProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** A phone's scrolling views need nothing for it. */
export const SCROLLS_BY_KEYBOARD: Pick<ViewProps, 'tabIndex'> = {};

export type Scroller = ComponentRef<typeof KeyboardAwareScrollView>;
export type FormScrollProps = ScrollViewProps & { ref?: Ref<Scroller> };

/** Scrolls the focused field, and the line under it, clear of the keyboard. */
export function FormScroll(props: FormScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled" {...props} />
  );
}

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

export const SELECTS_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** A touch keyboard's Enter breaks the line. */
export function onEnter(_submit: () => void): TextInputProps {
  return {};
}
