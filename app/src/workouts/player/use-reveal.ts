import { noop } from 'es-toolkit';
import { type ComponentRef, createContext, type RefObject, useCallback, useRef } from 'react';
import { type ScrollViewProps, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Scroller } from '../../ui/keyboard';

/** About what the rest bar covers. */
const BAR_HEIGHT = 110;

type Reveal = (view: ComponentRef<typeof View> | null) => void;

export const RevealContext = createContext<Reveal>(noop);

/** Gives a function that scrolls a view out from under the rest bar, and the props that it needs. */
export function useReveal(
  scroll: RefObject<Scroller | null>,
): [Reveal, Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>] {
  const offset = useRef(0);
  const edge = useWindowDimensions().height - useSafeAreaInsets().bottom - BAR_HEIGHT;
  const reveal = useCallback<Reveal>(
    (view) =>
      view?.measureInWindow((_left, top, _width, height) => {
        const hidden = top + height - edge;
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden, animated: false });
      }),
    [edge, scroll],
  );
  return [
    reveal,
    {
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
  ];
}
