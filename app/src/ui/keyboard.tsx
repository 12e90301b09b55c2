import { type ComponentRef, type ReactNode, type Ref, useRef } from 'react';
import {
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type TextInputProps,
  type ViewProps,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for the hint or error under a focused field. */
const UNDER_FIELD = 48;

/** An iPhone's number pad has no key that puts it away. */
const DISMISSAL = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const;

export type Scroller = ComponentRef<typeof KeyboardAwareScrollView>;
export type FormScrollProps = ScrollViewProps & { ref?: Ref<Scroller> };

/** Scrolls the focused field, and the line under it, clear of the keyboard. */
export function FormScroll(props: FormScrollProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={UNDER_FIELD} {...DISMISSAL} {...props} />;
}

/** Lets a list's last rows be scrolled out from under the keyboard. */
export const LIST_SCROLLING: Pick<FlatListProps<never>, 'renderScrollComponent'> = {
  renderScrollComponent: (props) => <FormScroll {...props} />,
};

/** For inside `AboveKeyboard`. When the keyboard shrinks it, the focused field stays in sight. */
export function ShrinkingScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);

  function showFocused(room: number): void {
    const content = scroll.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) =>
      scroll.current?.scrollTo({ y: Math.max(0, top + height + UNDER_FIELD - room) }),
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroll}
      onLayout={({ nativeEvent }) => showFocused(nativeEvent.layout.height)}
    />
  );
}

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

export const SELECTS_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** A touch keyboard's Enter puts the keyboard away. */
export const STAYS_ON_ENTER: TextInputProps = {};

/** A touch keyboard's Enter breaks the line. */
export function onEnter(_submit: () => void): TextInputProps {
  return {};
}
